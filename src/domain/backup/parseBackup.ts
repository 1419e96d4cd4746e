import { z } from 'zod';
import { BUNDLED_CATEGORIES } from '../exercises/bundledCatalog';
import type { Language } from '../language';
import { BACKUP_APP_ID, BACKUP_VERSION, type BackupData } from './backupData';
import { BackupError, type FieldFault, type RecordLocation } from './backupError';
import {
  decodeCategory,
  decodeDatedEntry,
  decodeExercise,
  decodeSet,
  decodeSettings,
  decodeWorkout,
} from './decodeRecords';
import {
  categorySchema,
  envelopeSchema,
  exerciseSchema,
  heightSchema,
  setSchema,
  shapeSchema,
  weightSchema,
  workoutSchema,
} from './fileSchemas';

export interface ParsedBackup {
  data: BackupData;
  exportedAt: number | null;
}

const BYTE_ORDER_MARK = '\uFEFF';

/** A UTF-8 decoder puts this character in place of bytes in another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** `classifyIssue` needs the refused value. */
const PARSE_OPTIONS = { reportInput: true };

const headerSchema = z
  .looseObject({
    app: z.literal(BACKUP_APP_ID).optional(),
    version: z.coerce.number().int().min(1),
  })
  .refine((header) => 'app' in header || 'workouts' in header || 'weights' in header);

const identifiedSchema = z.object({ id: z.string().min(1) });

/** Throws a `BackupError` unless the whole of `text` is a valid backup. */
export function parseBackup(text: string, language: Language): ParsedBackup {
  return decodeBackup(parseJson(text), language);
}

function parseJson(text: string): unknown {
  const json = text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
  const startsLikeBackup = /^\s*\{/.test(json);
  if (startsLikeBackup && json.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError({ type: 'notUtf8' });
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError({ type: startsLikeBackup ? 'damaged' : 'notJson' });
  }
}

/** Like `parseBackup`, for a parsed document. `language` selects among an exercise's names. */
export function decodeBackup(document: unknown, language: Language): ParsedBackup {
  const header = headerSchema.safeParse(document);
  if (!header.success) throw new BackupError({ type: 'otherApp' });
  const { version } = header.data;
  if (version > BACKUP_VERSION) throw new BackupError({ type: 'newerVersion', version });

  const { data: file, error } = envelopeSchema.safeParse(document, PARSE_OPTIONS);
  if (error) throw createFieldError(error, null);
  if (file.workouts.length > 0 && !file.sets) {
    throw new BackupError({ type: 'invalidField', record: null, field: 'sets', fault: 'missing' });
  }
  const data: BackupData = {
    workouts: decodeCollection('workouts', file.workouts, workoutSchema, decodeWorkout),
    sets: decodeCollection('sets', file.sets ?? [], setSchema, decodeSet),
    weights: decodeCollection('weights', file.weights, weightSchema, decodeDatedEntry),
    heights: decodeCollection('heights', file.heights, heightSchema, decodeDatedEntry),
    shapes: decodeCollection('shapes', file.shapes, shapeSchema, decodeDatedEntry),
    categories: decodeCollection('categories', file.categories, categorySchema, decodeCategory),
    exercises: decodeCollection('exercises', file.exercises, exerciseSchema, (exercise) =>
      decodeExercise(exercise, language),
    ),
    settings: decodeSettings(file),
  };
  // A set's exerciseId is not checked, because sets outlive their exercise.
  checkReferences('sets', data.sets, 'workoutId', data.workouts);
  checkReferences('exercises', data.exercises, 'categoryId', [
    ...BUNDLED_CATEGORIES,
    ...data.categories,
  ]);
  return { data, exportedAt: file.exportedAt ? Date.parse(file.exportedAt) : null };
}

function decodeCollection<FileRecord extends { id: string }, Decoded>(
  collection: RecordLocation['collection'],
  values: readonly unknown[],
  schema: z.ZodType<FileRecord>,
  decodeRecord: (record: FileRecord) => Decoded,
): Decoded[] {
  // The compiled schema gives the same results about ten times as fast.
  const compiledSchema = z.compile(schema);
  const ids = new Set<string>();

  function locateRecord(index: number): RecordLocation {
    return { collection, index, id: identifiedSchema.safeParse(values[index]).data?.id ?? null };
  }

  return values.map((value, index) => {
    const { data: record, error } = compiledSchema.safeParse(value, PARSE_OPTIONS);
    if (error) throw createFieldError(error, locateRecord(index));
    if (ids.has(record.id))
      throw new BackupError({ type: 'duplicateId', record: locateRecord(index) });
    ids.add(record.id);
    return decodeRecord(record);
  });
}

/** Describes the first issue of `error`. */
function createFieldError(error: z.ZodError, record: RecordLocation | null): BackupError {
  const [issue] = error.issues;
  const field = issue.path.join('.');
  return new BackupError({ type: 'invalidField', record, field, fault: classifyIssue(issue) });
}

function classifyIssue(issue: z.core.$ZodIssue): FieldFault {
  if (issue.input === undefined) return 'missing';
  const isRangeIssue = issue.code === 'too_big' || issue.code === 'too_small';
  return isRangeIssue && typeof issue.input === 'number' ? 'outOfRange' : 'invalid';
}

function checkReferences<Field extends string>(
  collection: RecordLocation['collection'],
  records: readonly ({ id: string } & Record<NoInfer<Field>, string | null>)[],
  field: Field,
  targets: readonly { id: string }[],
): void {
  const targetIds = new Set(targets.map((target) => target.id));
  records.forEach((record, index) => {
    const targetId: string | null = record[field];
    if (targetId === null || targetIds.has(targetId)) return;
    const location = { collection, index, id: record.id };
    throw new BackupError({ type: 'danglingReference', record: location, field, targetId });
  });
}
