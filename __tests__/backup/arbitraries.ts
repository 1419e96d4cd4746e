import fc from 'fast-check';
import type { BackupData, BackupSetting } from '../../src/domain/backup/backupData';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../src/domain/exercises/exercise';
import { fromDayNumber } from '../../src/domain/localDate';

// sql.js passes C strings, which end at U+0000, and its decoder drops a leading U+FEFF.
const text = fc
  .oneof(fc.string({ unit: 'binary' }), fc.constantFrom('深蹲 "x"\r\n', '\uFFFD', '💪\\'))
  .filter((value) => !value.includes('\0') && !value.startsWith('\uFEFF'));
const name = text.filter((value) => value.trim() !== '');
const time = fc.integer({ min: 0, max: 4e12 });
const date = fc.integer({ min: 0, max: 40_000 }).map(fromDayNumber);
const countMode = fc.constantFrom('reps', 'seconds');
const real = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const muscles = fc.option(fc.subarray([...MUSCLE_GROUPS]));

/** Ids come from a small pool, so that two generated installs share some of them. */
function listWithIds<Fields>(ids: string[], fields: fc.Arbitrary<Fields>) {
  const record = fc.tuple(fc.constantFrom(...ids), fields).map(([id, rest]) => ({ id, ...rest }));
  return fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: ids.length });
}

const setFields = fc.record({
  exerciseId: fc.constantFrom(null, 'squat', 'deleted-exercise'),
  exerciseName: text,
  setIndex: fc.nat(49),
  countMode,
  repsTarget: fc.integer({ min: 1, max: 999 }),
  repsDone: fc.nat(999),
  secondSideRepsDone: fc.option(fc.nat(999)),
  loadKg: fc.option(real(0.1, 1000)),
  tempoSec: real(1, 10),
  workSec: fc.nat(20_000),
  restSec: fc.nat(20_000),
  endedAt: fc.oneof(time, fc.constant(0)),
  localDate: date,
});

const workoutFields = fc.record({
  startedAt: time,
  localDate: date,
  endedAt: time,
  customName: fc.option(name),
  notes: text,
  status: fc.constant('finished'),
  updatedAt: time,
  sets: fc.array(setFields, { maxLength: 4 }),
});

const categoryFields = {
  name,
  sortOrder: fc.option(fc.nat(200)),
  isDeleted: fc.boolean(),
  updatedAt: time,
};

const exerciseFields = {
  ...categoryFields,
  categoryId: fc.constantFrom('legs', 'core'),
  steps: fc.option(fc.array(text, { maxLength: 3 })),
  primaryMuscles: muscles,
  secondaryMuscles: muscles,
  equipment: fc.option(fc.subarray([...EQUIPMENT_TYPES])),
  countMode: fc.option(countMode),
  isUnilateral: fc.option(fc.boolean()),
  reps: fc.option(fc.integer({ min: 1, max: 999 })),
  speedSec: fc.option(fc.constantFrom(1, 2.5, 10)),
  restSec: fc.option(fc.integer({ min: 30, max: 900 })),
  sets: fc.option(fc.integer({ min: 1, max: 50 })),
  pictureBase64: fc.option(fc.base64String({ minLength: 4 })),
};

const builtInExerciseFields = {
  ...exerciseFields,
  name: fc.option(name),
  categoryId: fc.option(exerciseFields.categoryId),
};

const SETTINGS: Omit<BackupSetting, 'updatedAt'>[] = [
  { id: 'language', value: 'zh' },
  { id: 'unit', value: 'lb' },
  { id: 'sex', value: null },
  { id: 'birthDate', value: '1990-02-28' },
  { id: 'countdownSec', value: 10 },
  { id: 'reminderEverySec', value: 0 },
  { id: 'usesPhoneMicrophone', value: true },
  { id: 'counterParameters', value: { reps: 20, speedSec: 1.5, restSec: 45, sets: 5 } },
];

const entryFields = { date, updatedAt: time };

export const backupDataArbitrary: fc.Arbitrary<BackupData> = fc
  .record({
    workouts: listWithIds(['w1', 'w2', 'w3'], workoutFields),
    weights: listWithIds(['a', 'b', 'c'], fc.record({ ...entryFields, kg: real(20, 400) })),
    heights: listWithIds(['a', 'b'], fc.record({ ...entryFields, cm: real(90, 250) })),
    shapes: listWithIds(
      ['a', 'b'],
      fc.record({
        ...entryFields,
        sex: fc.constantFrom('m', 'f'),
        shapeIndex: fc.nat(7),
        bodyFatPct: real(6, 45),
      }),
    ),
    categories: listWithIds(['legs', 'custom'], fc.record(categoryFields)),
    exercises: listWithIds(['custom-1', 'custom-2'], fc.record(exerciseFields)),
    builtInExercises: listWithIds(['squat'], fc.record(builtInExerciseFields)),
    settings: fc.subarray(SETTINGS),
    settingsUpdatedAt: time,
  })
  .map(({ workouts, builtInExercises, settings, settingsUpdatedAt, ...data }) => ({
    ...data,
    workouts: workouts.map(({ sets: _sets, ...workout }) => workout),
    sets: workouts.flatMap(({ id, sets }) =>
      sets.map((set, index) => ({ ...set, id: `${id}-${sets.length - index}`, workoutId: id })),
    ),
    exercises: [...data.exercises, ...builtInExercises],
    settings: settings.map((setting) => ({ ...setting, updatedAt: settingsUpdatedAt })),
  }));
