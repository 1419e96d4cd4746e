import type { Translation } from '../../translation';
import type { train as source } from '../en/train';

export const train: Translation<typeof source> = {};
