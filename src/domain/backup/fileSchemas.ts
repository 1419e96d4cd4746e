// The records of a version-1 file, as described in docs/data.md. A field that the original data
// model lacks is optional, and unknown fields are ignored.
import { z } from 'zod';
import {
  EARLIEST_ENTRY_DATE,
  HEIGHT_LIMITS_CM,
  SHAPE_INDEX_LIMITS,
  WEIGHT_LIMITS_KG,
} from '../body/bodyLimits';
import { SEXES } from '../body/bodyRecords';
import { EQUIPMENT_TYPES } from '../exercises/exercise';
import { LANGUAGES } from '../language';
import { createRangeSchema } from '../range';
import { settingsSchema, workoutParametersSchema } from '../settings';
import { COUNT_MODES, LOAD_LIMITS_KG, PARAMETER_LIMITS } from '../workout/parameters';

/** Excludes placeholder years such as 1 and 9999, which a time zone can move out of ISO 8601. */
const TIME_LIMITS = { min: '1901', max: '9000' };

const idSchema = z.string().min(1);
const timeSchema = z.iso
  .datetime({ offset: true })
  .refine((time) => time >= TIME_LIMITS.min && time < TIME_LIMITS.max);
const dateSchema = z.iso.date().refine((date) => date >= EARLIEST_ENTRY_DATE);
const countSchema = z.int().min(0).max(PARAMETER_LIMITS.reps.max);
const durationSchema = z.int().min(0);
const nameSchema = z.string().regex(/\S/);
const base64Schema = z
  .string()
  .regex(/^[A-Za-z0-9+/]+={0,2}$/)
  .refine((text) => text.length % 4 === 0);

export const workoutSchema = z.object({
  id: idSchema,
  startedAt: timeSchema,
  endedAt: timeSchema.nullish(),
  name: z.string(),
  nameEdited: z.boolean(),
  notes: z.string(),
  status: z.enum(['active', 'finished']),
  localDate: dateSchema.optional(),
  updatedAt: timeSchema.optional(),
});

export const setSchema = z.object({
  id: idSchema,
  workoutId: idSchema,
  exerciseId: idSchema.nullish(),
  exerciseName: z.string(),
  setIndex: z.int().min(0),
  repsTarget: countSchema,
  repsDone: countSchema,
  tempoSec: z.number().min(0),
  workSec: durationSchema,
  restSec: durationSchema,
  endedAt: timeSchema,
  countMode: z.enum(COUNT_MODES).optional(),
  secondSideRepsDone: countSchema.nullish(),
  loadKg: createRangeSchema(LOAD_LIMITS_KG).nullish(),
  localDate: dateSchema.optional(),
});

const datedEntrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  updatedAt: timeSchema.optional(),
});

export const weightSchema = datedEntrySchema.extend({ kg: createRangeSchema(WEIGHT_LIMITS_KG) });

export const heightSchema = datedEntrySchema.extend({ cm: createRangeSchema(HEIGHT_LIMITS_CM) });

export const shapeSchema = datedEntrySchema.extend({
  sex: z.enum(SEXES),
  shapeIndex: createRangeSchema(SHAPE_INDEX_LIMITS).int(),
  bodyFatPct: z.number().positive().lt(100),
});

// In a built-in item, null stands for the bundled value.
const catalogItemSchema = z.object({
  id: idSchema,
  sortOrder: z.int().nullable(),
  builtIn: z.boolean(),
  deleted: z.boolean(),
  updatedAt: timeSchema.optional(),
});

export const categorySchema = catalogItemSchema
  .extend({ name: nameSchema.nullable() })
  .refine((category) => category.builtIn || category.name !== null, { path: ['name'] });

const parameterSchemas = workoutParametersSchema.shape;

export const exerciseSchema = catalogItemSchema
  .extend({
    categoryId: idSchema.nullable(),
    names: z.record(z.enum(LANGUAGES), nameSchema).nullable(),
    steps: z.array(z.string()).nullable(),
    muscles: z.array(z.string()).nullable(),
    reps: parameterSchemas.reps.nullable(),
    speedSec: parameterSchemas.speedSec.nullable(),
    restSec: parameterSchemas.restSec.nullable(),
    sets: parameterSchemas.sets.nullable(),
    secondaryMuscles: z.array(z.string()).nullish(),
    equipment: z.array(z.enum(EQUIPMENT_TYPES)).nullish(),
    countMode: z.enum(COUNT_MODES).nullish(),
    isUnilateral: z.boolean().nullish(),
    pictureBase64: base64Schema.nullish(),
  })
  .refine((exercise) => exercise.builtIn || exercise.names !== null, { path: ['names'] })
  .refine((exercise) => exercise.builtIn || exercise.categoryId !== null, { path: ['categoryId'] });

/** The date of the last export describes the phone, so it does not move with a backup. */
export const fileSettingsSchema = settingsSchema.omit({ lastExportAt: true }).partial();

// The records are validated one at a time, so that the first bad one ends the work.
const collectionSchema = z.array(z.unknown());

export const envelopeSchema = z.object({
  exportedAt: timeSchema.optional(),
  workouts: collectionSchema.default([]),
  sets: collectionSchema.optional(),
  weights: collectionSchema.default([]),
  heights: collectionSchema.default([]),
  shapes: collectionSchema.default([]),
  categories: collectionSchema.default([]),
  exercises: collectionSchema.default([]),
  settings: fileSettingsSchema.default({}),
  settingsUpdatedAt: z.record(z.string(), timeSchema).default({}),
});

export type FileWorkout = z.infer<typeof workoutSchema>;
export type FileSet = z.infer<typeof setSchema>;
export type FileDatedEntry = z.infer<typeof datedEntrySchema>;
export type FileCatalogItem = z.infer<typeof catalogItemSchema>;
export type FileCategory = z.infer<typeof categorySchema>;
export type FileExercise = z.infer<typeof exerciseSchema>;
export type FileEnvelope = z.infer<typeof envelopeSchema>;
