import type { Goal } from '../guides/goal';
import type { LocalDate } from '../localDate';
import type { Range } from '../range';
import type { Settings } from '../settings';
import { roundTo } from '../units/roundTo';
import { calculateAgeYears, findEntryInForce, type BodyHistory } from './bodyHistory';
import type { HeightEntry, ShapeEntry, WeightEntry } from './bodyRecords';
import {
  ADULT_AGE_YEARS,
  calculateBmi,
  evaluateBody,
  getHealthyBodyFatBand,
  UNDERWEIGHT_BMI,
  type Verdict,
} from './evaluateBody';

export type BodyProfile = Pick<Settings, 'sex' | 'birthDate'>;

type VerdictReason =
  | 'lowBmi'
  | 'lowFatAndMuscle'
  | 'fatWithinBand'
  | 'fatBelowBand'
  | 'highFfmi'
  | 'fatAboveBand'
  | 'fatFarAboveBand';

interface VerdictAssessment {
  status: 'verdict';
  verdict: Verdict;
  reason: VerdictReason;
  healthyBand: Range;
  goal: Goal;
}

/** Why there is no verdict. */
export type PendingStatus =
  | 'missingWeight'
  | 'missingHeight'
  | 'missingShape'
  | 'outdatedShape'
  | 'otherSexShape'
  | 'missingBirthDate'
  | 'minor';

type Assessment = VerdictAssessment | { status: PendingStatus };

/** The latest entry of each kind, and what follows from them. */
export interface BodySummary {
  weight?: WeightEntry;
  height?: HeightEntry;
  shape?: ShapeEntry;
  /** On the date of the latest entry. Null without a birth date or without entries. */
  ageYears: number | null;
  bmi: number | null;
  ffmi: number | null;
  assessment: Assessment;
}

/** Beyond this weight change, the old body fat estimate would count gained fat as muscle. */
const MAXIMUM_WEIGHT_CHANGE_PERCENT = 5;

export function summarizeBody(history: BodyHistory, profile: BodyProfile): BodySummary {
  const weight = history.weights.at(-1);
  const height = history.heights.at(-1);
  const shape = history.shapes.at(-1);
  const latestDate = [weight, height, shape]
    .flatMap((entry) => entry?.date ?? [])
    .sort()
    .at(-1);
  const ageYears = getAgeYears(profile.birthDate, latestDate);
  const entries = { weight, height, shape, ageYears, bmi: null, ffmi: null };

  if (!weight) return { ...entries, assessment: { status: 'missingWeight' } };
  if (!height) return { ...entries, assessment: { status: 'missingHeight' } };
  if (!shape) {
    const bmi = roundTo(calculateBmi(weight.kg, height.cm), 1);
    return { ...entries, bmi, assessment: { status: 'missingShape' } };
  }

  const { bmi, ffmi, verdict } = evaluateBody({
    sex: shape.sex,
    ageYears,
    heightCm: height.cm,
    weightKg: weight.kg,
    bodyFatPercent: shape.bodyFatPct,
  });
  const figures = { ...entries, bmi, ffmi };

  if (isMinor(ageYears)) return { ...figures, assessment: { status: 'minor' } };
  if (profile.sex !== null && profile.sex !== shape.sex) {
    return { ...figures, assessment: { status: 'otherSexShape' } };
  }
  if (isShapeOutdated(history.weights, shape, weight)) {
    return { ...figures, assessment: { status: 'outdatedShape' } };
  }
  if (verdict === null) return { ...figures, assessment: { status: 'missingBirthDate' } };

  const healthyBand = getHealthyBodyFatBand(shape.sex, ageYears);
  const reason = getVerdictReason(verdict, bmi, shape.bodyFatPct < healthyBand.min);
  const goal = suggestGoal(verdict, bmi);
  return { ...figures, assessment: { status: 'verdict', verdict, reason, healthyBand, goal } };
}

export function isMinor(ageYears: number | null): boolean {
  return ageYears !== null && ageYears < ADULT_AGE_YEARS;
}

function getAgeYears(birthDate: LocalDate | null, date: LocalDate | undefined): number | null {
  return birthDate && date ? calculateAgeYears(birthDate, date) : null;
}

function isShapeOutdated(
  weights: readonly WeightEntry[],
  shape: ShapeEntry,
  latestWeight: WeightEntry,
): boolean {
  // Of several weights on the shape's date, use the one that was current when it was picked.
  const sameDateWeights = weights.filter((weight) => weight.date === shape.date);
  const baseline =
    sameDateWeights.filter((weight) => weight.updatedAt <= shape.updatedAt).at(-1) ??
    sameDateWeights.at(0) ??
    findEntryInForce(weights, shape.date) ??
    weights[0];
  const changePercent = (100 * Math.abs(latestWeight.kg - baseline.kg)) / baseline.kg;
  // Rounding keeps floating-point error from pushing exactly 5 % over the limit.
  return roundTo(changePercent, 6) > MAXIMUM_WEIGHT_CHANGE_PERCENT;
}

function getVerdictReason(verdict: Verdict, bmi: number, isFatBelowBand: boolean): VerdictReason {
  switch (verdict) {
    case 'underweight':
      return bmi < UNDERWEIGHT_BMI ? 'lowBmi' : 'lowFatAndMuscle';
    case 'healthy':
      return isFatBelowBand ? 'fatBelowBand' : 'fatWithinBand';
    case 'muscular':
      return 'highFfmi';
    case 'slightlyHighFat':
      return 'fatAboveBand';
    case 'excessFat':
      return 'fatFarAboveBand';
  }
}

function suggestGoal(verdict: Verdict, bmi: number): Goal {
  if (verdict === 'underweight') return 'gainWeight';
  const hasHighFat = verdict === 'slightlyHighFat' || verdict === 'excessFat';
  // Losing weight is never suggested to someone who is already underweight.
  return hasHighFat && bmi >= UNDERWEIGHT_BMI ? 'loseFat' : 'buildMuscle';
}
