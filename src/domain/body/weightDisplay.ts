import { roundTo } from '../units/roundTo';
import { fromKilograms, type WeightUnit } from '../units/weight';

/**
 * Returns 2 for a weight that was entered in `unit` with two decimals, so that it reads back
 * unchanged, and 1 otherwise.
 */
export function getWeightDecimalCount(kg: number, unit: WeightUnit): number {
  const value = fromKilograms(kg, unit);
  // 100 kg is exactly 220.46 lb, although nobody typed that.
  const isConverted = unit === 'lb' && hasAtMostDecimals(kg, 2);
  return !isConverted && hasAtMostDecimals(value, 2) && !hasAtMostDecimals(value, 1) ? 2 : 1;
}

/** Subtracts the values as they are displayed in `unit`, and rounds the result to one decimal. */
export function calculateWeightDifference(
  earlierKg: number,
  laterKg: number,
  unit: WeightUnit,
): number {
  const toDisplayed = (kg: number): number =>
    roundTo(fromKilograms(kg, unit), getWeightDecimalCount(kg, unit));
  return roundTo(toDisplayed(laterKg) - toDisplayed(earlierKg), 1);
}

function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Math.abs(value - roundTo(value, decimalCount)) < 1e-9;
}
