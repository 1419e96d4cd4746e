import type { CollectionName } from './backupData';

export interface RecordLocation {
  collection: Exclude<CollectionName, 'settings'>;
  /** Zero-based index in the collection. */
  index: number;
  /** Null when the record has no readable id. */
  id: string | null;
}

export type FieldFault = 'missing' | 'outOfRange' | 'invalid';

type BackupProblem =
  | { type: 'tooLarge' | 'unreadable' | 'notJson' | 'damaged' | 'notUtf8' | 'otherApp' }
  | { type: 'newerVersion'; version: number }
  /** `record` is null for a top-level field, and `field` is empty when `record` is no object. */
  | { type: 'invalidField'; record: RecordLocation | null; field: string; fault: FieldFault }
  | { type: 'duplicateId'; record: RecordLocation }
  | { type: 'danglingReference'; record: RecordLocation; field: string; targetId: string };

/** A refused file. `problem` holds what the message for the user needs. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup refused: ${JSON.stringify(problem)}`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}
