import { BUNDLED_CATEGORIES, BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import {
  createCategorySchema,
  createExerciseSchema,
  formatSteps,
  type ExerciseFormValues,
  type FormContext,
} from '../../src/domain/exercises/catalogForms';

const CONTEXT: FormContext = {
  items: BUNDLED_EXERCISES,
  editedId: null,
  language: 'en',
  formatError: (code) => code,
};

const VALID_VALUES: ExerciseFormValues = {
  name: 'Wall sit',
  categoryId: 'core',
  steps: '',
  primaryMuscles: [],
  secondaryMuscles: [],
  equipment: [],
  countMode: 'reps',
  isUnilateral: false,
  pictureFileName: null,
  reps: '10',
  speedSec: '2',
  restSec: '60',
  sets: '3',
};

function parseForm(values: Partial<ExerciseFormValues>, context = CONTEXT) {
  return createExerciseSchema(context).safeParse({ ...VALID_VALUES, ...values });
}

function listErrors(values: Partial<ExerciseFormValues>, context = CONTEXT) {
  return (
    parseForm(values, context).error?.issues.map(
      ({ path, message }) => `${path.join()}: ${message}`,
    ) ?? []
  );
}

test.each<[Partial<ExerciseFormValues>, string]>([
  [{ name: '   ' }, 'name: nameEmpty'],
  [{ name: '--' }, 'name: nameEmpty'],
  [{ name: 'a'.repeat(61) }, 'name: nameTooLong'],
  [{ name: 'push ups' }, 'name: nameTaken'],
  [{ categoryId: '' }, 'categoryId: categoryMissing'],
  [{ reps: '0' }, 'reps: wholeNumber'],
  [{ reps: '1000' }, 'reps: wholeNumber'],
  [{ reps: '2.5' }, 'reps: wholeNumber'],
  [{ sets: '' }, 'sets: wholeNumber'],
  [{ restSec: '29' }, 'restSec: wholeNumber'],
  [{ speedSec: '10.5' }, 'speedSec: speed'],
  [{ speedSec: '2.3' }, 'speedSec: speed'],
  [{ speedSec: 'fast' }, 'speedSec: speed'],
  [{ steps: 'Step\n'.repeat(21) }, 'steps: tooManySteps'],
  [{ steps: 'a'.repeat(301) }, 'steps: stepTooLong'],
])('case %# gives one error at its field', (values, expectedError) => {
  expect(listErrors(values)).toEqual([expectedError]);
});

test('all invalid fields are reported together', () => {
  expect(listErrors({ name: '', reps: 'x', speedSec: '0' })).toEqual([
    'name: nameEmpty',
    'reps: wholeNumber',
    'speedSec: speed',
  ]);
});

test('values at the limits are accepted', () => {
  expect(
    listErrors({ name: 'a'.repeat(60), reps: '999', speedSec: '10', restSec: '900', sets: '50' }),
  ).toEqual([]);
});

test('numbers accept a decimal comma and full-width digits', () => {
  expect(parseForm({ speedSec: '2,5', reps: ' １２ ' }).data).toMatchObject({
    speedSec: 2.5,
    reps: 12,
  });
});

test('a timed exercise ignores its hidden speed field', () => {
  expect(parseForm({ countMode: 'seconds', speedSec: '' }).data?.speedSec).toBe(1);
});

test('a name loses its surplus white space', () => {
  expect(parseForm({ name: '  Wall \t sit ' }).data?.name).toBe('Wall sit');
});

test('pasted steps lose list markers and empty lines, but not a leading quantity', () => {
  const steps = '1. Lean back\r\n\r\n2、Slide down\n- Hold\n2.5 kg is enough\n10 breaths';
  expect(parseForm({ steps }).data?.steps).toEqual([
    'Lean back',
    'Slide down',
    'Hold',
    '2.5 kg is enough',
    '10 breaths',
  ]);
});

test('the numbered steps of an unchanged form equal the stored ones', () => {
  const stepLists = [
    ['10 breaths, then rest.'],
    ...BUNDLED_EXERCISES.flatMap(({ steps }) => Object.values(steps)),
  ];
  expect(stepLists.map((steps) => parseForm({ steps: formatSteps(steps) }).data?.steps)).toEqual(
    stepLists,
  );
});

test('an exercise may keep its own name', () => {
  expect(listErrors({ name: 'Squats' }, { ...CONTEXT, editedId: 'squat' })).toEqual([]);
});

test('a category cannot take the name of another in the current language', () => {
  const schema = createCategorySchema({ ...CONTEXT, items: BUNDLED_CATEGORIES, language: 'zh' });
  expect(schema.safeParse({ name: '核心' }).error?.issues[0].message).toBe('nameTaken');
});
