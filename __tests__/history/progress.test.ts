import fc from 'fast-check';
import type { SqlConnection } from '../../src/db/database';
import {
  listNewBestSetIds,
  loadExerciseProgress,
} from '../../src/db/repositories/progressRepository';
import { listSets } from '../../src/db/repositories/setRepository';
import { selectBestSet } from '../../src/domain/history/progress';
import { addDays } from '../../src/domain/localDate';
import { toKilograms } from '../../src/domain/units/weight';
import { insertWorkoutOn, openMigratedConnection } from './records';

let connection: SqlConnection;

beforeEach(async () => {
  connection = await openMigratedConnection();
});

const loadSquatProgress = () => loadExerciseProgress(connection, 'squat', 'reps');

async function listNewBests(workoutId: string): Promise<string[]> {
  return listNewBestSetIds(connection, await listSets(connection, workoutId));
}

describe('exercise progress', () => {
  test('is null without a set in the count mode', async () => {
    await insertWorkoutOn(connection, '2027-01-10', [{ countMode: 'seconds' }]);
    expect(await loadSquatProgress()).toBeNull();
  });

  test('lists the sets of the last workout that had the exercise', async () => {
    await insertWorkoutOn(connection, '2027-01-08');
    await insertWorkoutOn(connection, '2027-01-09', [{}, { exerciseId: 'lunge' }, {}]);
    await insertWorkoutOn(connection, '2027-01-10', [{ exerciseId: 'lunge' }]);
    const lastSetIds = (await loadSquatProgress())?.lastSets.map((set) => set.id);
    expect(lastSetIds).toEqual(['2027-01-09/0', '2027-01-09/2']);
  });

  test('the best set is the heaviest completed one, then the one with most reps', async () => {
    await insertWorkoutOn(connection, '2027-01-10', [
      { repsDone: 30 },
      { loadKg: 60, repsDone: 5 },
      { loadKg: 60, repsDone: 6 },
      { loadKg: 80, repsDone: 0 },
    ]);
    expect((await loadSquatProgress())?.bestSet?.id).toBe('2027-01-10/2');
  });

  test('the query and the domain rule select the same best set', async () => {
    const setFields = fc.record({
      loadKg: fc.constantFrom(null, 20, 22.5),
      repsDone: fc.nat(3),
      secondSideRepsDone: fc.option(fc.nat(3)),
    });
    const property = fc.asyncProperty(fc.array(setFields, { minLength: 1 }), async (sets) => {
      connection = await openMigratedConnection();
      await insertWorkoutOn(connection, '2027-01-10', sets);
      const expected = selectBestSet(await listSets(connection, '2027-01-10'));
      expect((await loadSquatProgress())?.bestSet).toEqual(expected);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('the trend holds the top load of the last twelve workouts', async () => {
    for (let index = 1; index <= 15; index += 1) {
      await insertWorkoutOn(connection, addDays('2027-01-01', index), [{}, { loadKg: index }]);
    }
    const trend = (await loadSquatProgress())?.trend;
    expect(trend?.metric).toBe('load');
    expect(trend?.points.map((point) => point.value)).toEqual([
      4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });

  test('the trend follows the reps while the load stays the same', async () => {
    await insertWorkoutOn(connection, '2027-01-09', [{ loadKg: 20, repsDone: 8 }]);
    await insertWorkoutOn(connection, '2027-01-10', [{ loadKg: 20, repsDone: 9 }]);
    expect((await loadSquatProgress())?.trend).toEqual({
      metric: 'count',
      points: [
        { date: '2027-01-09', value: 8 },
        { date: '2027-01-10', value: 9 },
      ],
    });
  });
});

describe('new best', () => {
  beforeEach(() => insertWorkoutOn(connection, '2027-01-08', [{ repsDone: 8 }, { repsDone: 10 }]));

  test('the first workout of an exercise has none', async () => {
    expect(await listNewBests('2027-01-08')).toEqual([]);
  });

  test('equalling the best is none', async () => {
    await insertWorkoutOn(connection, '2027-01-09', [{ repsDone: 10 }]);
    expect(await listNewBests('2027-01-09')).toEqual([]);
  });

  test('repeating a load in pounds is none', async () => {
    const loadKg = toKilograms(135, 'lb');
    await insertWorkoutOn(connection, '2027-01-09', [{ loadKg }]);
    await insertWorkoutOn(connection, '2027-01-10', [{ loadKg }]);
    expect(await listNewBests('2027-01-10')).toEqual([]);
  });

  test('only the top set is marked, and stays marked after a later best', async () => {
    await insertWorkoutOn(connection, '2027-01-09', [{ repsDone: 11 }, { repsDone: 12 }]);
    await insertWorkoutOn(connection, '2027-01-10', [{ repsDone: 20 }]);
    expect(await listNewBests('2027-01-09')).toEqual(['2027-01-09/1']);
  });
});
