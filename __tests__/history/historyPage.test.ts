import { insertWorkoutSamples } from '../../dev/sampleData/workoutSamples';
import type { SqlConnection } from '../../src/db/database';
import {
  HISTORY_PAGE_SIZE,
  loadHistoryPage,
  loadStreak,
} from '../../src/db/repositories/historyRepository';
import { listSets } from '../../src/db/repositories/setRepository';
import {
  advanceWorkoutVersion,
  deleteWorkout,
  findWorkout,
  insertWorkout,
  updateWorkout,
} from '../../src/db/repositories/workoutRepository';
import { createMonthSections, type HistoryPage } from '../../src/domain/history/historyPage';
import { calculateTotals } from '../../src/domain/history/totals';
import { toLocalDate } from '../../src/domain/localDate';
import { createWorkout, insertWorkoutOn, openMigratedConnection, START_MS } from './records';

let connection: SqlConnection;

beforeEach(async () => {
  connection = await openMigratedConnection();
});

async function loadAllPages(): Promise<HistoryPage[]> {
  const pages = [await loadHistoryPage(connection, null)];
  for (let cursor = pages[0].nextCursor; cursor; cursor = pages.at(-1)!.nextCursor) {
    pages.push(await loadHistoryPage(connection, cursor));
  }
  return pages;
}

test('an empty history has one empty page', async () => {
  expect(await loadAllPages()).toEqual([{ entries: [], months: [], nextCursor: null }]);
});

test('the pages list every workout once, newest first', async () => {
  await insertWorkoutSamples(connection, START_MS, 50);
  const entries = createMonthSections(await loadAllPages()).flatMap((section) => section.entries);
  expect(entries.map(({ workout }) => workout.id)).toEqual(
    Array.from({ length: 50 }, (_, index) => `sample-workout-${index}`),
  );
});

test('workouts with the same start time are neither skipped nor repeated', async () => {
  for (let index = 0; index < 2 * HISTORY_PAGE_SIZE; index += 1) {
    await insertWorkout(connection, createWorkout({ id: `workout-${index}` }));
  }
  const pages = await loadAllPages();
  const ids = pages.flatMap((page) => page.entries.map(({ workout }) => workout.id));
  expect(pages).toHaveLength(2);
  expect(new Set(ids).size).toBe(2 * HISTORY_PAGE_SIZE);
});

test('month totals equal the sum of the workout totals, across page limits', async () => {
  await insertWorkoutSamples(connection, START_MS, 50);
  const sections = createMonthSections(await loadAllPages());
  expect(sections.length).toBeGreaterThan(2);
  for (const { entries, workoutCount, repCount } of sections) {
    const repCounts = entries.map(({ workout, sets }) => calculateTotals(workout, sets).repCount);
    expect(workoutCount).toBe(entries.length);
    expect(repCount).toBe(repCounts.reduce((sum, count) => sum + count));
  }
});

test('the sample workouts end in a streak of three', async () => {
  await insertWorkoutSamples(connection, START_MS, 10);
  expect((await loadStreak(connection, toLocalDate(START_MS))).dayCount).toBe(3);
});

test('an update changes only the given fields, and can clear one', async () => {
  await insertWorkout(connection, createWorkout({ customName: 'Leg day', notes: 'Good' }));
  await updateWorkout(connection, 'workout', { customName: null, notes: undefined });
  expect(await findWorkout(connection, 'workout')).toEqual(createWorkout({ notes: 'Good' }));
});

test('an edit gets a newer version although the clock was set back', async () => {
  await insertWorkout(connection, createWorkout({ updatedAt: 5000 }));
  await advanceWorkoutVersion(connection, 'workout', 1000);
  expect((await findWorkout(connection, 'workout'))?.updatedAt).toBe(5001);
});

test('deleting a workout deletes its sets and no others', async () => {
  await insertWorkoutOn(connection, '2027-01-09');
  await insertWorkoutOn(connection, '2027-01-10');
  await deleteWorkout(connection, '2027-01-10');
  expect(await listSets(connection, '2027-01-10')).toEqual([]);
  expect(await listSets(connection, '2027-01-09')).toHaveLength(1);
});
