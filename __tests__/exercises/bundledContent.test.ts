import { z } from 'zod';
import { BUNDLED_CATEGORIES, BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import { MAX_NAME_LENGTH, MAX_STEP_LENGTH } from '../../src/domain/exercises/catalogLimits';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../src/domain/exercises/exercise';
import { splitWords } from '../../src/domain/exercises/splitWords';
import { LANGUAGES } from '../../src/domain/language';
import {
  COUNT_MODES,
  PARAMETER_LIMITS,
  SPEED_STEP_SEC,
  type ParameterName,
} from '../../src/domain/workout/parameters';

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

function createLocalizedSchema(schema: z.ZodType) {
  return z.record(z.enum(LANGUAGES), schema);
}

function createParameterSchema(name: ParameterName, step: number) {
  return z
    .number()
    .min(PARAMETER_LIMITS[name].min)
    .max(PARAMETER_LIMITS[name].max)
    .multipleOf(step);
}

const exerciseSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  categoryId: z.enum(BUNDLED_CATEGORIES.map(({ id }) => id)),
  names: createLocalizedSchema(nameSchema),
  aliases: createLocalizedSchema(z.array(nameSchema)),
  steps: createLocalizedSchema(
    z
      .array(
        z
          .string()
          .max(MAX_STEP_LENGTH)
          .regex(/[.。]$/),
      )
      .min(3)
      .max(5),
  ),
  primaryMuscles: z.array(z.enum(MUSCLE_GROUPS)).min(1),
  secondaryMuscles: z.array(z.enum(MUSCLE_GROUPS)),
  equipment: z.array(z.enum(EQUIPMENT_TYPES)),
  countMode: z.enum(COUNT_MODES),
  isUnilateral: z.boolean(),
  reps: createParameterSchema('reps', 1),
  speedSec: createParameterSchema('speedSec', SPEED_STEP_SEC),
  restSec: createParameterSchema('restSec', 1),
  sets: createParameterSchema('sets', 1),
});

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listIds(predicate: (exercise: (typeof BUNDLED_EXERCISES)[number]) => boolean) {
  return BUNDLED_EXERCISES.filter(predicate).map(({ id }) => id);
}

test('the ten categories hold 121 exercises', () => {
  const counts = BUNDLED_CATEGORIES.map(({ id }) => [
    id,
    listIds(({ categoryId }) => categoryId === id).length,
  ]);
  expect(Object.fromEntries(counts)).toEqual({
    chest: 12,
    back: 12,
    shoulders: 12,
    arms: 12,
    legs: 13,
    glutes: 12,
    core: 12,
    'full-body': 12,
    cardio: 12,
    stretching: 12,
  });
});

test('every exercise matches the schema', () => {
  expect(z.array(exerciseSchema).safeParse(BUNDLED_EXERCISES).error?.issues).toBeUndefined();
});

test('exercise ids are unique', () => {
  expect(findDuplicates(BUNDLED_EXERCISES.map(({ id }) => id))).toEqual([]);
});

test('a timed exercise has a speed of 1', () => {
  expect(listIds(({ countMode, speedSec }) => countMode === 'seconds' && speedSec !== 1)).toEqual(
    [],
  );
});

test('no muscle is both primary and secondary', () => {
  expect(
    listIds(({ primaryMuscles, secondaryMuscles }) =>
      primaryMuscles.some((muscle) => secondaryMuscles.includes(muscle)),
    ),
  ).toEqual([]);
});

test('every equipment filter has an exercise', () => {
  expect(new Set(BUNDLED_EXERCISES.flatMap(({ equipment }) => equipment))).toEqual(
    new Set(EQUIPMENT_TYPES),
  );
});

describe.each(LANGUAGES)('in %s', (language) => {
  const BREATHING_OR_MISTAKE_PATTERNS = {
    en: /breath|don’t|without|never/i,
    id: /napas|jangan|tanpa/i,
    zh: /呼|吸|不要/,
  };

  test('no name or alias is shared by two exercises', () => {
    const keys = BUNDLED_EXERCISES.flatMap(({ names, aliases }) => [
      ...new Set(
        [names[language], ...aliases[language]].map((name) =>
          splitWords(name).join('').replace(/s$/, ''),
        ),
      ),
    ]);
    expect(findDuplicates(keys)).toEqual([]);
  });

  test('no two exercises have the same steps', () => {
    expect(findDuplicates(BUNDLED_EXERCISES.map(({ steps }) => steps[language].join()))).toEqual(
      [],
    );
  });

  test('every exercise has a step on breathing or a mistake', () => {
    expect(
      listIds(({ steps }) => !BREATHING_OR_MISTAKE_PATTERNS[language].test(steps[language].join())),
    ).toEqual([]);
  });
});
