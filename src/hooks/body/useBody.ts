import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadBodyHistory } from '../../db/repositories/bodyRepository';
import type { BodyHistory } from '../../domain/body/bodyHistory';
import { summarizeBody, type BodySummary } from '../../domain/body/summarizeBody';
import { useSetting } from '../useAppStores';
import { useDatabaseQuery } from '../useDatabaseQuery';

export interface Body {
  history: BodyHistory;
  summary: BodySummary;
}

/** `body` is null until `query` has data. */
export function useBody(): { body: Body | null; query: UseQueryResult<BodyHistory> } {
  const query = useDatabaseQuery(['body'], loadBodyHistory);
  const sex = useSetting('sex');
  const birthDate = useSetting('birthDate');
  const history = query.data;
  const body = useMemo(
    () => (history ? { history, summary: summarizeBody(history, { sex, birthDate }) } : null),
    [history, sex, birthDate],
  );
  return { body, query };
}
