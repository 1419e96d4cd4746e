import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {};
