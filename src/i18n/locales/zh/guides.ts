import type { Translation } from '../../translation';
import type { guides as source } from '../en/guides';

export const guides: Translation<typeof source> = {};
