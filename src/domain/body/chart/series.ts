import { toDayNumber, type LocalDate } from '../../localDate';
import { fromKilograms, type WeightUnit } from '../../units/weight';
import { findEntryInForce, findHeightInForce, type BodyHistory } from '../bodyHistory';
import { calculateBmi, calculateFfmi } from '../evaluateBody';

export const BODY_METRICS = ['weight', 'bodyFat', 'ffmi', 'bmi'] as const;

export type BodyMetric = (typeof BODY_METRICS)[number];

export interface ChartPoint {
  date: LocalDate;
  dayNumber: number;
  value: number;
}

/** Returns at most one point per date from `startDate` on, oldest first. */
export function buildSeries(
  history: BodyHistory,
  metric: BodyMetric,
  unit: WeightUnit,
  startDate: LocalDate,
): ChartPoint[] {
  // A height or shape entry changes the derived figures, but it is not a weighing.
  const entries =
    metric === 'weight'
      ? history.weights
      : [...history.weights, ...history.heights, ...history.shapes];
  const dates = new Set<LocalDate>();
  for (const { date } of entries) {
    if (date >= startDate) dates.add(date);
  }

  const points: ChartPoint[] = [];
  for (const date of [...dates].sort()) {
    const value = calculateMetric(history, metric, unit, date);
    if (value !== undefined) points.push({ date, dayNumber: toDayNumber(date), value });
  }
  return points;
}

function calculateMetric(
  history: BodyHistory,
  metric: BodyMetric,
  unit: WeightUnit,
  date: LocalDate,
): number | undefined {
  if (metric === 'bodyFat') return findEntryInForce(history.shapes, date)?.bodyFatPct;

  const weight = findEntryInForce(history.weights, date);
  if (!weight) return undefined;
  if (metric === 'weight') return fromKilograms(weight.kg, unit);

  const height = findHeightInForce(history.heights, date);
  if (!height) return undefined;
  if (metric === 'bmi') return calculateBmi(weight.kg, height.cm);

  const shape = findEntryInForce(history.shapes, date);
  return shape && calculateFfmi(weight.kg, height.cm, shape.bodyFatPct);
}

/**
 * Reduces `points` to about `maximumCount` for drawing. It keeps both ends, and the lowest and
 * highest point of each run, so that the line keeps its outline.
 */
export function downsampleSeries(points: ChartPoint[], maximumCount: number): ChartPoint[] {
  if (points.length <= maximumCount) return points;
  const bucketSize = Math.ceil((2 * points.length) / maximumCount);
  const keptIndices = new Set([0, points.length - 1]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const endIndex = Math.min(startIndex + bucketSize, points.length);
    let lowestIndex = startIndex;
    let highestIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      if (points[index].value < points[lowestIndex].value) lowestIndex = index;
      if (points[index].value > points[highestIndex].value) highestIndex = index;
    }
    keptIndices.add(lowestIndex).add(highestIndex);
  }
  return [...keptIndices].sort((first, second) => first - second).map((index) => points[index]);
}

/** `points` must be sorted and not empty. `dayNumber` may be fractional. */
export function findNearestPointIndex(points: readonly ChartPoint[], dayNumber: number): number {
  const nextIndex = points.findIndex((point) => point.dayNumber >= dayNumber);
  if (nextIndex === -1) return points.length - 1;
  if (nextIndex === 0) return 0;
  const midpoint = (points[nextIndex - 1].dayNumber + points[nextIndex].dayNumber) / 2;
  return dayNumber < midpoint ? nextIndex - 1 : nextIndex;
}
