import type { Translation } from '../../translation';
import type { history as source } from '../en/history';

export const history: Translation<typeof source> = {};
