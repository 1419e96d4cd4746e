import { set as setDateFields } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { SqlConnection } from '../../src/db/database';
import { SETS_TABLE } from '../../src/db/repositories/setRepository';
import { insertRows } from '../../src/db/repositories/table';
import { WORKOUTS_TABLE } from '../../src/db/repositories/workoutRepository';
import type { SetRecord, Workout } from '../../src/domain/history/workoutRecords';
import { toLocalDate } from '../../src/domain/localDate';

interface SampleExercise {
  id: string | null;
  name: string;
  reps: number;
  tempoSec: number;
  /** The load of the newest workout. Older workouts are lighter. */
  loadKg?: number;
  isTimed?: boolean;
  isUnilateral?: boolean;
}

const ROUTINES: SampleExercise[][] = [
  [
    { id: 'bench-press', name: 'Bench press', reps: 8, tempoSec: 3, loadKg: 70 },
    { id: 'push-up', name: 'Push-ups', reps: 18, tempoSec: 2 },
    { id: 'plank', name: 'Plank', reps: 60, tempoSec: 1, isTimed: true },
  ],
  [
    { id: 'lunge', name: 'Lunges', reps: 10, tempoSec: 2.5, isUnilateral: true },
    { id: 'squat', name: 'Squats', reps: 16, tempoSec: 2.5 },
  ],
  [
    { id: 'pull-up', name: 'Pull-ups', reps: 9, tempoSec: 3 },
    { id: 'deadlift', name: 'Deadlift', reps: 5, tempoSec: 4, loadKg: 110 },
  ],
  [{ id: null, name: '', reps: 20, tempoSec: 2 }],
  [
    { id: 'jumping-jack', name: 'Jumping jacks', reps: 40, tempoSec: 1 },
    { id: 'burpee', name: 'Burpees', reps: 12, tempoSec: 4 },
    { id: 'glute-bridge', name: 'Glute bridge', reps: 15, tempoSec: 3 },
  ],
];

/** Days between a workout and the one before it. The first two gaps give a streak of three. */
const DAY_GAPS = [1, 1, 2, 2, 1, 2, 3];
const DEFAULT_SETS_PER_EXERCISE = 3;

/** Returns a deterministic integer from 0 to `limit` - 1. */
function hashToInteger(seed: number, limit: number): number {
  return (Math.imul(seed + 1, 2_654_435_761) >>> 8) % limit;
}

/** Creates sets whose `endedAt` is relative to the start of the workout. */
function createSets(workoutIndex: number, setsPerWorkout?: number): Omit<SetRecord, 'localDate'>[] {
  const routine = ROUTINES[workoutIndex % ROUTINES.length];
  const setCount = setsPerWorkout ?? routine.length * DEFAULT_SETS_PER_EXERCISE;
  const setsPerExercise = Math.ceil(setCount / routine.length);
  const strengthRatio = Math.max(0.6, 1 - workoutIndex * 0.007);
  let elapsedSec = 0;
  return Array.from({ length: setCount }, (_, index) => {
    const exercise = routine[Math.floor(index / setsPerExercise)];
    const setIndex = index % setsPerExercise;
    const seed = workoutIndex * 64 + index;
    const repsTarget = exercise.loadKg ? exercise.reps : Math.round(exercise.reps * strengthRatio);
    const repsDone = repsTarget - (setIndex === 0 ? 0 : hashToInteger(seed, 3));
    const workSec = Math.round(repsDone * exercise.tempoSec * (exercise.isUnilateral ? 2 : 1));
    const restSec = setIndex === setsPerExercise - 1 ? 0 : 60 + 15 * hashToInteger(seed, 3);
    const endedAt = (elapsedSec + workSec) * 1000;
    elapsedSec += workSec + (restSec || 150);
    return {
      id: `sample-set-${workoutIndex}-${index}`,
      workoutId: `sample-workout-${workoutIndex}`,
      exerciseId: exercise.id,
      exerciseName: exercise.name,
      setIndex,
      countMode: exercise.isTimed ? 'seconds' : 'reps',
      repsTarget,
      repsDone,
      secondSideRepsDone: exercise.isUnilateral ? repsDone : null,
      loadKg: exercise.loadKg ? Math.round((exercise.loadKg * strengthRatio) / 2.5) * 2.5 : null,
      tempoSec: exercise.tempoSec,
      workSec,
      restSec,
      endedAt,
    };
  });
}

/** Inserts finished workouts, the newest three on today and the two days before. */
export async function insertWorkoutSamples(
  connection: SqlConnection,
  nowEpochMs: number,
  workoutCount: number,
  setsPerWorkout?: number,
): Promise<void> {
  const workouts: Workout[] = [];
  const sets: SetRecord[] = [];
  let dayOffset = 0;
  for (let index = 0; index < workoutCount; index += 1) {
    const day = subDays(nowEpochMs, dayOffset);
    const localDate = toLocalDate(day.getTime());
    const relativeSets = createSets(index, setsPerWorkout);
    const durationMs = relativeSets[relativeSets.length - 1].endedAt;
    const plannedStartAt = setDateFields(day, {
      hours: index % 2 === 0 ? 7 : 18,
      minutes: hashToInteger(index, 45),
    }).getTime();
    const startedAt = Math.min(plannedStartAt, nowEpochMs - durationMs);
    const endedAt = startedAt + durationMs;
    const isNamed = index % ROUTINES.length === 4;
    workouts.push({
      id: `sample-workout-${index}`,
      startedAt,
      localDate,
      endedAt,
      customName: isNamed ? 'Morning circuit' : null,
      notes: index % 4 === 0 ? 'Felt strong. Slow the last set down next time.' : '',
      status: 'finished',
      updatedAt: endedAt,
    });
    sets.push(
      ...relativeSets.map((set) => ({ ...set, endedAt: startedAt + set.endedAt, localDate })),
    );
    dayOffset += DAY_GAPS[index % DAY_GAPS.length];
  }
  await insertRows(connection, WORKOUTS_TABLE, workouts);
  await insertRows(connection, SETS_TABLE, sets);
}
