import type { BodyHistory } from '../../src/domain/body/bodyHistory';
import type { HeightEntry, Sex, ShapeEntry, WeightEntry } from '../../src/domain/body/bodyRecords';
import { SHAPE_BODY_FAT_PERCENTS } from '../../src/domain/body/shapes';

export const TODAY = '2026-10-20';

export function createWeight(date: string, kg: number, updatedAt = 0): WeightEntry {
  return { id: `weight-${date}-${updatedAt}`, date, kg, updatedAt };
}

export function createHeight(date: string, cm: number): HeightEntry {
  return { id: `height-${date}`, date, cm, updatedAt: 0 };
}

export function createShape(
  date: string,
  bodyFatPct: number,
  { sex = 'm', updatedAt = 0 }: { sex?: Sex; updatedAt?: number } = {},
): ShapeEntry {
  const shapeIndex = SHAPE_BODY_FAT_PERCENTS[sex].indexOf(bodyFatPct);
  return { id: `shape-${date}`, date, sex, shapeIndex, bodyFatPct, updatedAt };
}

/** Defaults to a man of 180 cm, 80 kg and 18 % body fat. */
export function createHistory(overrides: Partial<BodyHistory> = {}): BodyHistory {
  return {
    weights: [createWeight(TODAY, 80)],
    heights: [createHeight(TODAY, 180)],
    shapes: [createShape(TODAY, 18)],
    ...overrides,
  };
}
