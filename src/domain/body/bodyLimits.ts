import type { Range } from '../range';

export const WEIGHT_LIMITS_KG: Range = { min: 20, max: 400 };

export const HEIGHT_LIMITS_CM: Range = { min: 90, max: 250 };

export const SHAPE_INDEX_LIMITS: Range = { min: 0, max: 7 };

/** An earlier entry date is a typing error, and would flatten the all-time chart. */
export const EARLIEST_ENTRY_DATE = '1900-01-01';
