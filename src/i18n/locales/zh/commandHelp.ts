import type { Translation } from '../../translation';
import type { commandHelp as source } from '../en/commandHelp';

export const commandHelp: Translation<typeof source> = {};
