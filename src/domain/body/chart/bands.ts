import { roundTo } from '../../units/roundTo';
import { fromKilograms, type WeightUnit } from '../../units/weight';
import type { Sex } from '../bodyRecords';
import {
  getHealthyBodyFatBand,
  MUSCULAR_FFMI,
  SLIGHTLY_HIGH_FAT_MARGIN,
  UNDERWEIGHT_BMI,
} from '../evaluateBody';
import { isMinor, type BodySummary } from '../summarizeBody';
import type { BodyMetric } from './series';

const BMI_BAND_KEYS = ['underweight', 'healthy', 'overweight', 'obese'] as const;
const BODY_FAT_BAND_KEYS = ['lowFat', 'healthy', 'slightlyHighFat', 'excessFat'] as const;
const FFMI_BAND_KEYS = ['lowMuscle', 'averageMuscle', 'goodMuscle', 'muscular'] as const;

export type BandKey =
  | (typeof BMI_BAND_KEYS)[number]
  | (typeof BODY_FAT_BAND_KEYS)[number]
  | (typeof FFMI_BAND_KEYS)[number];

/** A named range of a metric. The outermost limits are infinite. */
export interface Band {
  key: BandKey;
  min: number;
  max: number;
}

const BMI_LIMITS = [UNDERWEIGHT_BMI, 25, 30];

// The median FFMI of young adults is 18.9 for men and 15.4 for women
// (Schutz et al., Int J Obes 2002;26:953).
const FFMI_LIMITS: Record<Sex, number[]> = {
  m: [18, 20, MUSCULAR_FFMI],
  f: [15, 18, MUSCULAR_FFMI],
};

/** Returns the bands from lowest to highest. They are adult ranges, so a minor gets none. */
export function listBands(metric: BodyMetric, summary: BodySummary, unit: WeightUnit): Band[] {
  const { height, ageYears, assessment } = summary;
  // With an outdated shape, the FFMI bands would call gained fat muscle.
  const shape = assessment.status === 'outdatedShape' ? undefined : summary.shape;
  if (isMinor(ageYears)) return [];

  switch (metric) {
    case 'bmi':
      return createBands(BMI_BAND_KEYS, BMI_LIMITS);
    case 'weight': {
      if (!height) return [];
      const limitsKg = BMI_LIMITS.map((bmi) => bmi * (height.cm / 100) ** 2);
      const limits = limitsKg.map((kg) => roundTo(fromKilograms(kg, unit), 1));
      return createBands(BMI_BAND_KEYS, limits);
    }
    case 'bodyFat': {
      if (!shape) return [];
      const { min, max } = getHealthyBodyFatBand(shape.sex, ageYears);
      return createBands(BODY_FAT_BAND_KEYS, [min, max, max + SLIGHTLY_HIGH_FAT_MARGIN]);
    }
    case 'ffmi':
      return shape ? createBands(FFMI_BAND_KEYS, FFMI_LIMITS[shape.sex]) : [];
  }
}

/** Returns the band of `value` as it is displayed, with one decimal. */
export function findBand(
  metric: BodyMetric,
  bands: readonly Band[],
  value: number,
): Band | undefined {
  const displayedValue = roundTo(value, 1);
  // The verdict's body fat limits are inclusive. Every other limit starts the next band.
  const includesMax = ({ key }: Band): boolean => metric === 'bodyFat' && key !== 'lowFat';
  return bands.find(
    (band) => displayedValue < band.max || (displayedValue === band.max && includesMax(band)),
  );
}

function createBands(keys: readonly BandKey[], innerLimits: readonly number[]): Band[] {
  const limits = [-Infinity, ...innerLimits, Infinity];
  return keys.map((key, index) => ({ key, min: limits[index], max: limits[index + 1] }));
}
