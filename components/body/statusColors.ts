import type { BandKey } from '../../src/domain/body/chart/bands';
import type { Verdict } from '../../src/domain/body/evaluateBody';
import type { ColorName } from '../../src/theme';

/** A verdict has the colour of the band with the same name. */
export const STATUS_COLORS: Record<BandKey | Verdict, ColorName> = {
  underweight: 'caution',
  healthy: 'success',
  overweight: 'caution',
  obese: 'danger',
  lowFat: 'primary',
  slightlyHighFat: 'caution',
  excessFat: 'danger',
  lowMuscle: 'caution',
  averageMuscle: 'textMuted',
  goodMuscle: 'success',
  muscular: 'primary',
};
