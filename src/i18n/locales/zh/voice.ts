import type { Translation } from '../../translation';
import type { voice as source } from '../en/voice';

export const voice: Translation<typeof source> = {};
