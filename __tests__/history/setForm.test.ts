import { buildCatalog } from '../../src/domain/exercises/buildCatalog';
import {
  createExerciseSet,
  createFollowingSet,
  createSetFormSchema,
  toSetFormValues,
  type SetFormOptions,
  type SetFormValues,
} from '../../src/domain/history/setForm';
import type { SetRecord } from '../../src/domain/history/workoutRecords';
import { formatDecimal } from '../../src/i18n/formatNumber';
import { createSet, createWorkout } from './records';

const OPTIONS: SetFormOptions = {
  unit: 'lb',
  formatNumber: (value) => formatDecimal(value, 'en'),
  describeRange: ({ min, max }) => `${min}-${max}`,
};

function submitForm(set: SetRecord, changes: Partial<SetFormValues>) {
  const values = { ...toSetFormValues(set, OPTIONS), ...changes };
  return createSetFormSchema(set, OPTIONS).safeParse(values);
}

test('an untouched form changes nothing, although it shows rounded values', () => {
  const set = createSet({ loadKg: 60, tempoSec: 2.3333, workSec: 24, restSec: 7200 });
  expect(submitForm(set, {}).data).toEqual(set);
});

test('a new count updates the work time', () => {
  const set = createSet({ secondSideRepsDone: 10 });
  expect(submitForm(set, { count: '8' }).data).toMatchObject({ repsDone: 8, workSec: 36 });
});

test.each(['137.5', '137,5', ' １３７．５ '])('the load "%s" is read in the unit', (load) => {
  expect(submitForm(createSet(), { load }).data?.loadKg).toBeCloseTo(137.5 / 2.2046, 10);
});

test.each(['', '0'])('the load "%s" removes the load', (load) => {
  expect(submitForm(createSet({ loadKg: 60 }), { load }).data?.loadKg).toBeNull();
});

test.each([
  ['count', '', '1-999'],
  ['count', '8.5', '1-999'],
  ['count', '1000', '1-999'],
  ['load', '2205', '0-2204'],
  ['load', 'heavy', '0-2204'],
  ['tempo', '0.5', '1-10'],
  ['rest', '-1', '0-3600'],
])('%s "%s" is refused with its range', (name, text, message) => {
  const { error } = submitForm(createSet(), { [name]: text });
  expect(error?.issues).toMatchObject([{ path: [name], message }]);
});

test('an added set copies the previous one and sorts after it', () => {
  const set = createSet({ loadKg: 60, restSec: 90 });
  expect(createFollowingSet(set, 'added')).toMatchObject({
    id: 'added',
    setIndex: 1,
    loadKg: 60,
    restSec: 0,
    endedAt: set.endedAt + 1,
  });
});

test('a set of an added exercise takes its defaults and the day of the last set', () => {
  const { exercisesById } = buildCatalog({ categories: [], exercises: [] });
  const exercise = exercisesById.get('side-plank')!;
  const identity = { id: 'added', exerciseName: 'Side plank' };
  const lastSet = createSet({ localDate: '2027-01-11' });
  expect(createExerciseSet(exercise, identity, createWorkout(), [lastSet])).toMatchObject({
    countMode: 'seconds',
    secondSideRepsDone: exercise.reps,
    workSec: 2 * exercise.reps,
    localDate: '2027-01-11',
  });
});
