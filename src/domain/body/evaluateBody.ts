import type { Range } from '../range';
import { roundTo } from '../units/roundTo';
import type { Sex } from './bodyRecords';

export type Verdict = 'underweight' | 'healthy' | 'muscular' | 'slightlyHighFat' | 'excessFat';

interface BodyMeasurements {
  sex: Sex;
  /** Null when the birth date is unknown. */
  ageYears: number | null;
  heightCm: number;
  weightKg: number;
  bodyFatPercent: number;
}

interface BodyEvaluation {
  /** Rounded to one decimal, as displayed. */
  bmi: number;
  /** Rounded to one decimal, as displayed. */
  ffmi: number;
  /** Null under 18, and when `ageYears` is null and the two age bands disagree. */
  verdict: Verdict | null;
}

export const ADULT_AGE_YEARS = 18;
export const UNDERWEIGHT_BMI = 18.5;
export const MUSCULAR_FFMI = 22;
/** Percentage points above the healthy band that count as slightly high. */
export const SLIGHTLY_HIGH_FAT_MARGIN = 5;

const OLDER_BAND_AGE_YEARS = 40;
const UNDERWEIGHT_FFMI = 18;
const FEMALE_BODY_FAT_OFFSET = 7;

export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** Returns the fat-free mass index, normalised to a height of 1.8 m. */
export function calculateFfmi(weightKg: number, heightCm: number, bodyFatPercent: number): number {
  const leanMassKg = weightKg * (1 - bodyFatPercent / 100);
  return calculateBmi(leanMassKg, heightCm) + 6.1 * (1.8 - heightCm / 100);
}

/** Returns the healthy body fat band in percent. A null `ageYears` gives the under-40 band. */
export function getHealthyBodyFatBand(sex: Sex, ageYears: number | null): Range {
  const isOlder = ageYears !== null && ageYears >= OLDER_BAND_AGE_YEARS;
  const maleBand = isOlder ? { min: 11, max: 22 } : { min: 8, max: 20 };
  const offset = sex === 'f' ? FEMALE_BODY_FAT_OFFSET : 0;
  return { min: maleBand.min + offset, max: maleBand.max + offset };
}

export function evaluateBody(measurements: BodyMeasurements): BodyEvaluation {
  const { sex, ageYears, heightCm, weightKg, bodyFatPercent } = measurements;
  // Limits are compared with the displayed values, so that the verdict agrees with the screen.
  const bmi = roundTo(calculateBmi(weightKg, heightCm), 1);
  const ffmi = roundTo(calculateFfmi(weightKg, heightCm, bodyFatPercent), 1);
  const figures = { bmi, ffmi, bodyFatPercent: roundTo(bodyFatPercent, 1) };

  if (ageYears !== null && ageYears < ADULT_AGE_YEARS) return { bmi, ffmi, verdict: null };

  const verdict = classifyBody(figures, getHealthyBodyFatBand(sex, ageYears));
  const isAgeDependent =
    ageYears === null &&
    verdict !== classifyBody(figures, getHealthyBodyFatBand(sex, OLDER_BAND_AGE_YEARS));
  return { bmi, ffmi, verdict: isAgeDependent ? null : verdict };
}

function classifyBody(
  { bmi, ffmi, bodyFatPercent }: { bmi: number; ffmi: number; bodyFatPercent: number },
  healthyBand: Range,
): Verdict {
  if (bodyFatPercent > healthyBand.max + SLIGHTLY_HIGH_FAT_MARGIN) return 'excessFat';
  if (bodyFatPercent > healthyBand.max) return 'slightlyHighFat';
  if (bmi < UNDERWEIGHT_BMI) return 'underweight';
  if (bodyFatPercent < healthyBand.min && ffmi < UNDERWEIGHT_FFMI) return 'underweight';
  return ffmi >= MUSCULAR_FFMI ? 'muscular' : 'healthy';
}
