import type { Translation } from '../../translation';
import type { speech as source } from '../en/speech';

export const speech: Translation<typeof source> = {};
