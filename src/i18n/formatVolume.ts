import type { TFunction } from 'i18next';
import type { Exercise } from '../domain/exercises/exercise';

/** Shows an exercise's sets and count: "4 × 8", or "3 × 30 s each side". */
export function formatVolume(exercise: Exercise, t: TFunction): string {
  const { sets, reps, countMode, isUnilateral } = exercise;
  const count = countMode === 'seconds' ? t('common.seconds', { value: reps }) : String(reps);
  return `${sets} × ${isUnilateral ? t('common.eachSide', { value: count }) : count}`;
}
