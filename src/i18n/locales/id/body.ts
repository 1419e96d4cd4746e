import type { Translation } from '../../translation';
import type { body as source } from '../en/body';

export const body: Translation<typeof source> = {};
