import { insertWorkoutSamples } from '../../dev/sampleData/workoutSamples';
import type { BackupData, BackupExercise } from '../../src/domain/backup/backupData';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createExerciseRecord } from '../../src/domain/exercises/catalogRecords';
import { applyImport } from '../../src/services/backup/importBackup';
import { createSet, createWorkout, START_MS } from '../history/records';
import { createInstall, exportText, importText, readRecords } from './install';

function createWallSit(fields: Partial<BackupExercise> = {}): BackupExercise {
  const { pictureFileName: _pictureFileName, ...record } = createExerciseRecord('wall-sit');
  return { ...record, name: 'Wall sit', categoryId: 'core', pictureBase64: '/9j/AAAA', ...fields };
}

async function mergeRecords(local: Partial<BackupData>, imported: Partial<BackupData>) {
  const install = await createInstall(local);
  const counts = await importText(install, await exportText(await createInstall(imported)));
  return { ...(await readRecords(install)), counts };
}

test.each([
  ['a newer record replaces the local one', 3, 90],
  ['the local record wins a tie', 2, 80],
  ['an older record is ignored', 1, 80],
])('%s', async (_name, updatedAt, expectedKg) => {
  const weight = { id: 'weight', date: '2027-01-10', kg: 80, updatedAt: 2 };
  const { weights } = await mergeRecords(
    { weights: [weight] },
    { weights: [{ ...weight, kg: 90, updatedAt }] },
  );
  expect(weights).toMatchObject([{ kg: expectedKg }]);
});

test('a workout is replaced together with all its sets', async () => {
  const { sets } = await mergeRecords(
    { workouts: [createWorkout({ updatedAt: 1 })], sets: [createSet(), createSet({ id: 'old' })] },
    { workouts: [createWorkout({ updatedAt: 2 })], sets: [createSet({ repsDone: 7 })] },
  );
  expect(sets).toEqual([createSet({ repsDone: 7 })]);
});

test('the active workout is never replaced', async () => {
  const activeWorkout = createWorkout({ status: 'active', endedAt: null, updatedAt: 1 });
  const { workouts, sets } = await mergeRecords(
    { workouts: [activeWorkout], sets: [createSet()] },
    { workouts: [createWorkout({ updatedAt: 2 })], sets: [createSet({ repsDone: 7 })] },
  );
  expect({ workouts, sets }).toEqual({ workouts: [activeWorkout], sets: [createSet()] });
});

test('an active workout is exported as finished at its last set', async () => {
  const { workouts } = await mergeRecords(
    {},
    { workouts: [createWorkout({ status: 'active', endedAt: null })], sets: [createSet()] },
  );
  expect(workouts).toMatchObject([{ status: 'finished', endedAt: createSet().endedAt }]);
});

test('an active workout without sets is not exported', async () => {
  const imported = { workouts: [createWorkout({ status: 'active', endedAt: null })] };
  expect((await mergeRecords({}, imported)).workouts).toEqual([]);
});

test('settings merge per key, without the date of the last export', async () => {
  const { settings } = await mergeRecords(
    { settings: [{ id: 'unit', value: 'kg', updatedAt: 5 }] },
    {
      settings: [
        { id: 'unit', value: 'lb', updatedAt: 4 },
        { id: 'language', value: 'id', updatedAt: 0 },
        { id: 'lastExportAt', value: 9, updatedAt: 9 },
      ],
    },
  );
  expect(settings).toMatchObject([
    { id: 'language', value: 'id' },
    { id: 'unit', value: 'kg' },
  ]);
});

test('the preview counts added, updated and kept records', async () => {
  const createWorkouts = (ids: string[], updatedAt: number) =>
    ids.map((id) => createWorkout({ id, updatedAt }));
  const { counts } = await mergeRecords(
    { workouts: [...createWorkouts(['a', 'b'], 1), ...createWorkouts(['c', 'local'], 3)] },
    { workouts: createWorkouts(['a', 'b', 'c', 'd', 'e', 'f'], 2) },
  );
  expect(counts.workouts).toEqual({ addedCount: 3, updatedCount: 2, keptCount: 1 });
});

test('after export, wipe and two imports, a custom exercise and its picture return once', async () => {
  const text = await exportText(await createInstall({ exercises: [createWallSit()] }));
  const install = await createInstall();
  await importText(install, text);
  await importText(install, text);
  expect((await readRecords(install)).exercises).toEqual([createWallSit()]);
  expect(install.services.pictures.listFileNames()).toHaveLength(1);
});

test('an exercise whose picture file is gone is exported without it', async () => {
  const install = await createInstall({ exercises: [createWallSit()] });
  const { pictures } = install.services;
  await pictures.deletePicture(pictures.listFileNames()[0]);
  const { data } = parseBackup(await exportText(install), 'en');
  expect(data.exercises).toEqual([createWallSit({ pictureBase64: null })]);
});

test('a file that an import would refuse is not exported', async () => {
  const install = await createInstall({
    weights: [{ id: 'weight', date: '2027-01-10', kg: 935, updatedAt: 0 }],
  });
  await expect(exportText(install)).rejects.toMatchObject({
    problem: { record: { id: 'weight' }, field: 'kg' },
  });
});

test('an export over the size limit is refused by its bytes, not its characters', async () => {
  const install = await createInstall();
  const notes = '蹲'.repeat(1_000_000);
  await insertWorkoutSamples(install.connection, START_MS, 34);
  await install.connection.runAsync('UPDATE workouts SET notes = ?', [notes]);
  await expect(exportText(install)).rejects.toMatchObject({ problem: { type: 'tooLarge' } });
});

test('a large import is written in batches and reports its progress', async () => {
  const source = await createInstall();
  await insertWorkoutSamples(source.connection, START_MS, 200, 20);
  const { data } = parseBackup(await exportText(source), 'en');
  const target = await createInstall();
  const runStatement = jest.spyOn(target.connection, 'runAsync');
  const fractions: number[] = [];
  await applyImport(target, data, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.5, 1]);
  expect(runStatement.mock.calls.length).toBeLessThan(20);
  expect(await readRecords(target)).toEqual(await readRecords(source));
});
