import { z } from 'zod';
import type { Language, Localized } from '../language';
import { isInRange, type Range } from '../range';
import { parseDecimal } from '../units/parseDecimal';
import {
  COUNT_MODES,
  PARAMETER_LIMITS,
  SPEED_STEP_SEC,
  type ParameterName,
} from '../workout/parameters';
import type { ExerciseDraft } from './catalogEdits';
import { MAX_NAME_LENGTH, MAX_STEP_COUNT, MAX_STEP_LENGTH } from './catalogLimits';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from './exercise';
import { splitWords } from './splitWords';

type FormErrorCode =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameTaken'
  | 'categoryMissing'
  | 'wholeNumber'
  | 'speed'
  | 'tooManySteps'
  | 'stepTooLong';

type FormatFormError = (code: FormErrorCode, limits?: Partial<Range>) => string;

export interface FormContext {
  /** Every exercise or every category, including the edited one. */
  items: readonly { id: string; names: Localized }[];
  /** Null for a new item. */
  editedId: string | null;
  language: Language;
  formatError: FormatFormError;
}

interface CategoryFormValues {
  name: string;
}

/** Numbers are the typed text, and `steps` has one step per line. */
export type ExerciseFormValues = Omit<ExerciseDraft, ParameterName | 'steps'> &
  Record<ParameterName | 'steps', string>;

export function createCategorySchema(
  context: FormContext,
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  return z.object({ name: createNameSchema(context) });
}

export function createExerciseSchema(
  context: FormContext,
): z.ZodType<ExerciseDraft, ExerciseFormValues> {
  const { formatError } = context;
  return z
    .object({
      name: createNameSchema(context),
      categoryId: z.string().min(1, formatError('categoryMissing')),
      steps: createStepsSchema(formatError),
      primaryMuscles: z.array(z.enum(MUSCLE_GROUPS)),
      secondaryMuscles: z.array(z.enum(MUSCLE_GROUPS)),
      equipment: z.array(z.enum(EQUIPMENT_TYPES)),
      countMode: z.enum(COUNT_MODES),
      isUnilateral: z.boolean(),
      pictureFileName: z.string().nullable(),
      reps: createWholeNumberSchema('reps', formatError),
      restSec: createWholeNumberSchema('restSec', formatError),
      sets: createWholeNumberSchema('sets', formatError),
      speedSec: z.string().transform(parseNumber),
    })
    .refine(
      ({ countMode, speedSec }) =>
        countMode === 'seconds' || isOnStep(speedSec, 'speedSec', SPEED_STEP_SEC),
      {
        path: ['speedSec'],
        error: formatError('speed', PARAMETER_LIMITS.speedSec),
      },
    )
    .transform((draft) => (draft.countMode === 'seconds' ? { ...draft, speedSec: 1 } : draft));
}

function createNameSchema({
  items,
  editedId,
  language,
  formatError,
}: FormContext): z.ZodType<string, string> {
  function isNameAvailable(name: string): boolean {
    const nameKey = getNameKey(name);
    const owners = items.filter(({ names }) => getNameKey(names[language]) === nameKey);
    // An import can leave two items with one name. Each must stay editable.
    return owners.length === 0 || owners.some(({ id }) => id === editedId);
  }

  return z
    .string()
    .overwrite(collapseWhitespace)
    .refine((name) => getNameKey(name) !== '', formatError('nameEmpty'))
    .max(MAX_NAME_LENGTH, formatError('nameTooLong', { max: MAX_NAME_LENGTH }))
    .refine(isNameAvailable, formatError('nameTaken'));
}

function createStepsSchema(formatError: FormatFormError): z.ZodType<string[], string> {
  return z
    .string()
    .transform(parseSteps)
    .refine(
      (steps) => steps.length <= MAX_STEP_COUNT,
      formatError('tooManySteps', { max: MAX_STEP_COUNT }),
    )
    .refine(
      (steps) => steps.every((step) => step.length <= MAX_STEP_LENGTH),
      formatError('stepTooLong', { max: MAX_STEP_LENGTH }),
    );
}

function createWholeNumberSchema(
  name: ParameterName,
  formatError: FormatFormError,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseNumber)
    .refine(
      (value) => isOnStep(value, name, 1),
      formatError('wholeNumber', PARAMETER_LIMITS[name]),
    );
}

/** Numbers show where one wrapped step ends and the next begins. */
export function formatSteps(steps: readonly string[]): string {
  return steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
}

/** The app numbers the steps, so a typed or pasted list marker is dropped. */
function parseSteps(text: string): string[] {
  return text
    .split('\n')
    .map((line) => collapseWhitespace(line).replace(/^(\d{1,2}[.)、．](?!\d)|[-*] |•)\s*/, ''))
    .filter((step) => step !== '');
}

function parseNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}

function isOnStep(value: number, name: ParameterName, step: number): boolean {
  return isInRange(value, PARAMETER_LIMITS[name]) && Number.isInteger(value / step);
}

/** Names with the same key sound the same, so a voice command could not tell them apart. */
function getNameKey(name: string): string {
  return splitWords(name).join('');
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
