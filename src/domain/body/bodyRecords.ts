import type { LocalDate } from '../localDate';

export const SEXES = ['m', 'f'] as const;

export type Sex = (typeof SEXES)[number];

export interface DatedEntry {
  id: string;
  date: LocalDate;
  /** Epoch milliseconds. */
  updatedAt: number;
}

export interface WeightEntry extends DatedEntry {
  kg: number;
}

export interface HeightEntry extends DatedEntry {
  cm: number;
}

export interface ShapeEntry extends DatedEntry {
  sex: Sex;
  /** 0 (leanest) to 7. */
  shapeIndex: number;
  bodyFatPct: number;
}
