import type { TFunction } from 'i18next';
import { MAX_BACKUP_MEGABYTES } from '../domain/backup/backupData';
import { BackupError, type RecordLocation } from '../domain/backup/backupError';

/** Long enough for a UUID. */
const MAX_ID_LENGTH = 40;

function truncateId(id: string): string {
  return id.length > MAX_ID_LENGTH ? `${id.slice(0, MAX_ID_LENGTH)}…` : id;
}

function describeRecord(location: RecordLocation | null, t: TFunction): string {
  if (!location) return t('backup.records.file');
  const record = t(`backup.records.${location.collection}`, { number: location.index + 1 });
  if (location.id === null) return record;
  return t('backup.records.withId', { record, id: truncateId(location.id) });
}

/** Names the cause of a failed export or import, and the record at fault. */
export function describeBackupError(error: unknown, t: TFunction): string {
  if (!(error instanceof BackupError)) return t('backup.problems.unexpected');
  const { problem } = error;
  switch (problem.type) {
    case 'tooLarge':
      return t('backup.problems.tooLarge', { limit: MAX_BACKUP_MEGABYTES });
    case 'newerVersion':
      return t('backup.problems.newerVersion', { version: problem.version });
    case 'invalidField':
      return t(`backup.problems.${problem.field === '' ? 'invalidRecord' : problem.fault}`, {
        record: describeRecord(problem.record, t),
        field: problem.field,
      });
    case 'duplicateId':
      return t('backup.problems.duplicateId', { record: describeRecord(problem.record, t) });
    case 'danglingReference':
      return t('backup.problems.danglingReference', {
        record: describeRecord(problem.record, t),
        field: problem.field,
        targetId: truncateId(problem.targetId),
      });
    default:
      return t(`backup.problems.${problem.type}`);
  }
}
