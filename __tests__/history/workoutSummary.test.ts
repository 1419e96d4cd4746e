import { groupSetsByExercise } from '../../src/domain/history/groupSets';
import { calculateTotals } from '../../src/domain/history/totals';
import { getSetName, getWorkoutName, toCustomName } from '../../src/domain/history/workoutName';
import { createI18n } from '../../src/i18n/createI18n';
import { formatSetResult, formatWorkoutDuration } from '../../src/i18n/formatSet';
import { createSet, createWorkout, ENGLISH_NAMING, START_MS } from './records';

const CHINESE_NAMING = { language: 'zh', counterName: '计数器' } as const;
const squatSet = createSet();
const plankSet = createSet({
  exerciseId: 'plank',
  exerciseName: 'Plank',
  countMode: 'seconds',
  repsDone: 45,
  workSec: 45,
});
const counterSet = createSet({ exerciseId: null, exerciseName: '' });

describe('totals', () => {
  test('a timed set adds time and no reps', () => {
    expect(calculateTotals(createWorkout(), [squatSet, plankSet])).toEqual({
      setCount: 2,
      repCount: 10,
      durationSec: 65,
    });
  });

  test('a per-side set adds both sides', () => {
    const sets = [createSet({ secondSideRepsDone: 3 })];
    expect(calculateTotals(createWorkout(), sets).repCount).toBe(13);
  });

  test('the time ends at the last set, not at a late Finish', () => {
    const workout = createWorkout({ endedAt: START_MS + 3 * 3_600_000 });
    const sets = [createSet({ endedAt: START_MS + 300_000 })];
    expect(calculateTotals(workout, sets).durationSec).toBe(300);
  });
});

describe('workout name', () => {
  test('joins the distinct exercise names in order', () => {
    const sets = [plankSet, squatSet, counterSet, plankSet];
    expect(getWorkoutName(createWorkout(), sets, ENGLISH_NAMING)).toBe('Plank, Squats');
  });

  test('is "Counter" when no exercise was loaded', () => {
    expect(getWorkoutName(createWorkout(), [counterSet], ENGLISH_NAMING)).toBe('Counter');
  });

  test('stops following the sets once edited', () => {
    const workout = createWorkout({ customName: 'Leg day' });
    expect(getWorkoutName(workout, [plankSet], ENGLISH_NAMING)).toBe('Leg day');
  });

  test('shows bundled names in the current language', () => {
    const name = getWorkoutName(createWorkout(), [squatSet, plankSet], CHINESE_NAMING);
    expect(name).toBe('深蹲、平板支撑');
  });

  test('keeps the name that the user gave an exercise', () => {
    expect(getSetName(createSet({ exerciseName: 'Air squats' }), CHINESE_NAMING)).toBe(
      'Air squats',
    );
  });

  test.each([
    ['  ', null],
    ['Squats', null],
    [' Leg day ', 'Leg day'],
  ])('typing "%s" stores %s', (typedName, expected) => {
    expect(toCustomName(typedName, 'Squats')).toBe(expected);
  });
});

test('alternating exercises form one group each', () => {
  expect(groupSetsByExercise([squatSet, plankSet, squatSet])).toEqual([
    [squatSet, squatSet],
    [plankSet],
  ]);
});

describe('formatting', () => {
  const { t } = createI18n('en');

  test.each([
    [{ repsDone: 1 }, '1 rep'],
    [{ secondSideRepsDone: 10 }, '10 each side'],
    [{ secondSideRepsDone: 3 }, '10 + 3'],
    [{ countMode: 'seconds', repsDone: 45, secondSideRepsDone: 45 }, '45 s each side'],
    [{ repsDone: 8, loadKg: 135 / 2.2046 }, '8 reps × 135 lb'],
  ] as const)('the set %j shows as "%s"', (fields, expected) => {
    expect(formatSetResult(createSet(fields), { t, language: 'en', unit: 'lb' })).toBe(expected);
  });

  test.each([
    [59, '59 s'],
    [684, '11 min'],
    [3599, '1 h 0 min'],
  ])('%d seconds show as "%s"', (durationSec, expected) => {
    expect(formatWorkoutDuration(durationSec, t)).toBe(expected);
  });
});
