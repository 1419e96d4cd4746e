import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';

/** The state of a workout screen that is loading, has failed or has no workout to show. */
export function WorkoutFallback({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.data === undefined) return <QueryFallback query={query} />;
  return <EmptyState icon="trash-outline" title={t('history.workout.missing')} />;
}
