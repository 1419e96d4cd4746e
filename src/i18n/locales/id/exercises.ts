import type { Translation } from '../../translation';
import type { exercises as source } from '../en/exercises';

export const exercises: Translation<typeof source> = {};
