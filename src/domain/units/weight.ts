export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const POUNDS_PER_KILOGRAM = 2.2046;

/** The result is stored unrounded, so that `value` reads back unchanged in its own unit. */
export function toKilograms(value: number, unit: WeightUnit): number {
  return unit === 'kg' ? value : value / POUNDS_PER_KILOGRAM;
}

export function fromKilograms(kilograms: number, unit: WeightUnit): number {
  return unit === 'kg' ? kilograms : kilograms * POUNDS_PER_KILOGRAM;
}
