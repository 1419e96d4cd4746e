import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkoutWithSets } from '../../src/domain/history/historyPage';
import { calculateTotals } from '../../src/domain/history/totals';
import { formatClock } from '../../src/i18n/formatNumber';
import { StatRow } from '../ui/StatRow';

interface WorkoutStatsProps {
  details: WorkoutWithSets;
  streakDayCount?: number;
}

export function WorkoutStats({ details, streakDayCount }: WorkoutStatsProps): ReactNode {
  const { t } = useTranslation();
  const { setCount, repCount, durationSec } = calculateTotals(details.workout, details.sets);
  const stats = [
    { label: t('history.stats.sets', { count: setCount }), value: String(setCount) },
    // A workout of timed sets has no reps.
    ...(repCount === 0
      ? []
      : [{ label: t('history.stats.reps', { count: repCount }), value: String(repCount) }]),
    { label: t('history.stats.time'), value: formatClock(durationSec) },
    ...(streakDayCount === undefined
      ? []
      : [{ label: t('history.stats.streak'), value: String(streakDayCount) }]),
  ];
  return <StatRow stats={stats} />;
}
