import type { TFunction } from 'i18next';
import type { SetRecord } from '../domain/history/workoutRecords';
import type { Language } from '../domain/language';
import { fromKilograms, type WeightUnit } from '../domain/units/weight';
import type { CountMode } from '../domain/workout/parameters';
import { formatClock, formatDecimal } from './formatNumber';

export interface SetFormatContext {
  t: TFunction;
  language: Language;
  unit: WeightUnit;
}

export function formatCount(count: number, countMode: CountMode, t: TFunction): string {
  return countMode === 'seconds'
    ? t('common.seconds', { value: count })
    : t('common.repCount', { count });
}

/** Shows "10 reps", "45 s", "10 each side" or "10 + 3". */
function formatSetCount(set: SetRecord, t: TFunction): string {
  const { countMode, repsDone, secondSideRepsDone } = set;
  if (secondSideRepsDone === null) return formatCount(repsDone, countMode, t);
  const formatSide = (count: number): string =>
    countMode === 'seconds'
      ? formatCount(count, countMode, t)
      : t('history.set.sideReps', { value: count });
  return secondSideRepsDone === repsDone
    ? t('common.eachSide', { value: formatSide(repsDone) })
    : `${formatSide(repsDone)} + ${formatSide(secondSideRepsDone)}`;
}

export function formatLoad(loadKg: number, { t, language, unit }: SetFormatContext): string {
  return `${formatDecimal(fromKilograms(loadKg, unit), language)} ${t(`common.units.${unit}`)}`;
}

/** Shows the count, with the load if there is one: "8 reps × 60 kg". */
export function formatSetResult(set: SetRecord, context: SetFormatContext): string {
  const count = formatSetCount(set, context.t);
  return set.loadKg === null ? count : `${count} × ${formatLoad(set.loadKg, context)}`;
}

/** Shows "2.5 s · work 0:25 · rest 1:03". */
export function formatSetTiming(set: SetRecord, { t, language }: SetFormatContext): string {
  const tempo = t('common.seconds', { value: formatDecimal(set.tempoSec, language) });
  return [
    ...(set.countMode === 'reps' ? [tempo] : []),
    t('history.set.work', { time: formatClock(set.workSec) }),
    ...(set.restSec > 0 ? [t('history.set.rest', { time: formatClock(set.restSec) })] : []),
  ].join(' · ');
}

/** Shows "45 s", "11 min" or "1 h 5 min". */
export function formatWorkoutDuration(durationSec: number, t: TFunction): string {
  if (durationSec < 60) return t('common.seconds', { value: durationSec });
  const minutes = Math.round(durationSec / 60);
  if (minutes < 60) return t('common.minutes', { value: minutes });
  return t('history.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}
