import type { Translation } from '../../translation';
import type { backup as source } from '../en/backup';

export const backup: Translation<typeof source> = {};
