// The rules of the entry forms. Each issue's message is a `FieldErrorCode`.
import { z } from 'zod';
import type { LocalDate } from '../localDate';
import { isInRange } from '../range';
import { INCHES_PER_FOOT, toCentimeters } from '../units/height';
import { parseDecimal } from '../units/parseDecimal';
import { roundTo } from '../units/roundTo';
import { toKilograms, WEIGHT_UNITS, type WeightUnit } from '../units/weight';
import { EARLIEST_ENTRY_DATE, HEIGHT_LIMITS_CM, WEIGHT_LIMITS_KG } from './bodyLimits';

export type FieldErrorCode =
  'notNumber' | 'outOfRange' | 'fractionalFeet' | 'tooManyInches' | 'invalidDate' | 'futureDate';

export interface WeightFormValues {
  weight: string;
  unit: WeightUnit;
  date: LocalDate;
}

export interface HeightFormValues {
  unit: 'cm' | 'ft';
  centimeters: string;
  feet: string;
  inches: string;
  date: LocalDate;
}

export interface WeightInput {
  kg: number;
  date: LocalDate;
}

export interface HeightInput {
  cm: number;
  date: LocalDate;
}

function createPastDateSchema(today: LocalDate): z.ZodType<LocalDate, LocalDate> {
  return z.iso
    .date({ error: 'invalidDate', abort: true })
    .refine((date) => date >= EARLIEST_ENTRY_DATE, 'invalidDate')
    .refine((date) => date <= today, 'futureDate');
}

/** For a date that is the only typed field of its form. */
export function findDateError(date: LocalDate, today: LocalDate): FieldErrorCode | undefined {
  const { error } = createPastDateSchema(today).safeParse(date);
  return error?.issues[0].message as FieldErrorCode | undefined;
}

export function createWeightFormSchema(today: LocalDate): z.ZodType<WeightInput, WeightFormValues> {
  return z
    .object({ weight: z.string(), unit: z.enum(WEIGHT_UNITS), date: createPastDateSchema(today) })
    .transform(({ weight, unit, date }, context) => {
      const value = parseDecimal(weight);
      if (value === null) return rejectField(context, 'weight', 'notNumber');
      const kg = toKilograms(roundTo(value, 2), unit);
      if (!isInRange(kg, WEIGHT_LIMITS_KG)) return rejectField(context, 'weight', 'outOfRange');
      return { kg, date };
    });
}

export function createHeightFormSchema(today: LocalDate): z.ZodType<HeightInput, HeightFormValues> {
  return z
    .object({
      unit: z.enum(['cm', 'ft']),
      centimeters: z.string(),
      feet: z.string(),
      inches: z.string(),
      date: createPastDateSchema(today),
    })
    .transform((values, context) => ({
      cm:
        values.unit === 'cm'
          ? parseCentimeters(values.centimeters, context)
          : parseFeetAndInches(values, context),
      date: values.date,
    }));
}

function parseCentimeters(text: string, context: z.RefinementCtx): number {
  const cm = parseDecimal(text);
  if (cm === null) return rejectField(context, 'centimeters', 'notNumber');
  if (!isInRange(cm, HEIGHT_LIMITS_CM)) return rejectField(context, 'centimeters', 'outOfRange');
  return cm;
}

function parseFeetAndInches(values: HeightFormValues, context: z.RefinementCtx): number {
  const feet = parseDecimal(values.feet);
  const inches = values.inches.trim() === '' ? 0 : parseDecimal(values.inches);
  if (feet === null) return rejectField(context, 'feet', 'notNumber');
  // "5.9" usually means 5 ft 9 in, which is 5 cm less than 5.9 ft.
  if (!Number.isInteger(feet)) return rejectField(context, 'feet', 'fractionalFeet');
  if (inches === null) return rejectField(context, 'inches', 'notNumber');
  if (inches >= INCHES_PER_FOOT) return rejectField(context, 'inches', 'tooManyInches');
  const cm = toCentimeters({ feet, inches });
  return isInRange(cm, HEIGHT_LIMITS_CM) ? cm : rejectField(context, 'feet', 'outOfRange');
}

function rejectField(context: z.RefinementCtx, field: string, code: FieldErrorCode): never {
  context.addIssue({ code: 'custom', path: [field], message: code });
  return z.NEVER;
}
