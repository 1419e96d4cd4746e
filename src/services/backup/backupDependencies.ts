import type { Database } from '../../db/database';
import type { Services } from '../services';

export interface BackupDependencies {
  database: Database;
  services: Pick<Services, 'clock' | 'createId' | 'pictures'>;
}
