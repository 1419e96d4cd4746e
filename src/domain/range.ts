import { z } from 'zod';

/** Both limits are inclusive. */
export interface Range {
  min: number;
  max: number;
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function createRangeSchema(range: Range): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}
