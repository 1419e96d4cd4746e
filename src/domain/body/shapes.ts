import type { Sex } from './bodyRecords';

/** The estimated body fat of each shape picture, by `shapeIndex`. */
export const SHAPE_BODY_FAT_PERCENTS: Record<Sex, readonly number[]> = {
  m: [6, 10, 14, 18, 22, 27, 32, 38],
  f: [14, 18, 22, 26, 30, 35, 40, 45],
};
