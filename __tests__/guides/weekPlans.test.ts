import { buildCatalog } from '../../src/domain/exercises/buildCatalog';
import {
  createExerciseRecord,
  type ExerciseRecord,
} from '../../src/domain/exercises/catalogRecords';
import type { MuscleGroup } from '../../src/domain/exercises/exercise';
import { GOALS } from '../../src/domain/guides/goal';
import {
  buildWeekPlan,
  DAY_FOCUSES,
  estimateMinutes,
  PLACES,
  WEEK_PLANS,
  type PlanDay,
} from '../../src/domain/guides/weekPlans';

const catalog = buildCatalog({ categories: [], exercises: [] });
const PLAN_KEYS = GOALS.flatMap((goal) => PLACES.map((place) => [goal, place] as const));

const MUSCLE_REGIONS: Record<string, MuscleGroup[]> = {
  push: ['chest', 'deltoids', 'triceps'],
  pull: ['lats', 'upperBack', 'trapezius', 'lowerBack', 'biceps'],
  legs: ['quadriceps', 'hamstrings', 'glutes'],
};

function isRecoveryDay({ focus }: PlanDay) {
  return focus === 'recovery' || focus === 'rest';
}

function listStrengthExercises(day: PlanDay, muscles: MuscleGroup[]) {
  return day.exercises.filter(
    ({ categoryId, primaryMuscles }) =>
      !['cardio', 'stretching', 'full-body', 'core'].includes(categoryId) &&
      muscles.includes(primaryMuscles[0]),
  );
}

function buildEditedMonday(exerciseId: string, changes: Partial<ExerciseRecord>) {
  const exercises = [{ ...createExerciseRecord(exerciseId), ...changes }];
  return buildWeekPlan('buildMuscle', 'gym', buildCatalog({ categories: [], exercises }))[0];
}

describe.each(PLAN_KEYS)('the %s plan for the %s', (goal, place) => {
  const week = buildWeekPlan(goal, place, catalog);

  test('has seven days with a known focus', () => {
    expect(week.filter(({ focus }) => DAY_FOCUSES.includes(focus))).toHaveLength(7);
  });

  test('refers only to existing exercises, each once a day', () => {
    expect(week.map(({ exercises }) => [...new Set(exercises.map(({ id }) => id))])).toEqual(
      WEEK_PLANS[goal][place].map(({ exerciseIds }) => exerciseIds),
    );
  });

  test('has no exercises on rest days only', () => {
    expect(week.map(({ exercises }) => exercises.length === 0)).toEqual(
      week.map(({ focus }) => focus === 'rest'),
    );
  });

  test('has two to four recovery days', () => {
    expect([2, 3, 4]).toContain(week.filter(isRecoveryDay).length);
  });

  test('keeps each workout between 20 and 60 minutes', () => {
    const workoutMinutes = week.filter((day) => !isRecoveryDay(day)).map(({ minutes }) => minutes);
    expect(workoutMinutes.filter((minutes) => minutes < 20 || minutes > 60)).toEqual([]);
  });

  test.each(Object.entries(MUSCLE_REGIONS))(
    'trains the %s muscles on two or three days',
    (_, muscles) => {
      expect([2, 3]).toContain(
        week.filter((day) => listStrengthExercises(day, muscles).length > 0).length,
      );
    },
  );

  test('gives no muscle region more than twice the sets of another', () => {
    const setCounts = Object.values(MUSCLE_REGIONS).map((muscles) =>
      week
        .flatMap((day) => listStrengthExercises(day, muscles))
        .reduce((total, { sets }) => total + sets, 0),
    );
    expect(Math.max(...setCounts)).toBeLessThanOrEqual(2 * Math.min(...setCounts));
  });
});

test.each(GOALS)('the %s home plan needs no equipment', (goal) => {
  const exercises = buildWeekPlan(goal, 'home', catalog).flatMap((day) => day.exercises);
  expect(exercises.flatMap(({ equipment }) => equipment)).toEqual([]);
});

describe('minutes', () => {
  const exercise = {
    ...catalog.exercises[0],
    sets: 4,
    reps: 10,
    speedSec: 3,
    restSec: 90,
    isUnilateral: false,
  };

  test('count the work and the rest of every set', () => {
    expect(estimateMinutes(exercise)).toBe(8);
  });

  test('count the work of both sides, and one rest', () => {
    expect(estimateMinutes({ ...exercise, isUnilateral: true })).toBe(10);
  });

  test('are 1 for the shortest possible exercise', () => {
    expect(estimateMinutes({ ...exercise, sets: 1, reps: 1, speedSec: 1, restSec: 30 })).toBe(1);
  });

  test('follow the user’s edits', () => {
    const original = buildEditedMonday('bench-press', {});
    const edited = buildEditedMonday('bench-press', {
      sets: 10,
      reps: 10,
      speedSec: 3,
      restSec: 90,
    });
    expect(edited.minutes).toBe(original.minutes - estimateMinutes(original.exercises[0]) + 20);
  });
});

test('a deleted exercise is skipped, with its minutes', () => {
  const original = buildEditedMonday('bench-press', {});
  const [deletedExercise, ...remainingExercises] = original.exercises;
  expect(buildEditedMonday('bench-press', { isDeleted: true })).toEqual({
    focus: original.focus,
    exercises: remainingExercises,
    minutes: original.minutes - estimateMinutes(deletedExercise),
  });
});
