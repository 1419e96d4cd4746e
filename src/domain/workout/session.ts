// Opening and closing the workout, and recording its sets.
import type { SetRecord } from '../history/workoutRecords';
import { toLocalDate } from '../localDate';
import { roundTo } from '../units/roundTo';
import type { Transition } from './transition';
import {
  countProgressReps,
  EMPTY_PROGRESS,
  getCountMode,
  getPositionMs,
  isResting,
  type Session,
} from './workoutState';

/** A workout left this long is finished by the next start, so that two days do not merge. */
const SESSION_TIMEOUT_MS = 4 * 60 * 60 * 1000;

export function isSessionExpired({ state, context }: Transition): boolean {
  return (
    state.session !== null &&
    context.time.epochMs - state.session.lastActivityAt > SESSION_TIMEOUT_MS
  );
}

export function updateSession({ state }: Transition, changes: Partial<Session>): void {
  if (state.session) state.session = { ...state.session, ...changes };
}

export function openSession({ state, context, writes }: Transition): void {
  const { epochMs } = context.time;
  const workoutId = context.createId();
  state.session = {
    workoutId,
    startedAt: epochMs,
    lastActivityAt: epochMs,
    savedSetCount: 0,
    lastSet: null,
    completedExerciseIds: [],
  };
  state.finished = null;
  writes.push({
    type: 'insertWorkout',
    workout: {
      id: workoutId,
      startedAt: epochMs,
      localDate: toLocalDate(epochMs),
      endedAt: null,
      customName: null,
      notes: '',
      status: 'active',
      updatedAt: epochMs,
    },
  });
}

/** Stops counting and closes the workout. Returns null when it had no sets and was discarded. */
export function closeSession(transition: Transition, endTime: 'now' | 'lastSet'): Session | null {
  stopCounting(transition);
  const { state, context, writes } = transition;
  const { session } = state;
  if (!session) return null;

  const isEndedNow = endTime === 'now' && !isSessionExpired(transition);
  const { workoutId, lastSet } = session;
  state.session = null;
  if (!lastSet) {
    writes.push({ type: 'deleteWorkout', workoutId });
    return null;
  }
  const endedAt = Math.max(session.startedAt, isEndedNow ? context.time.epochMs : lastSet.endedAt);
  writes.push({ type: 'updateWorkout', workoutId, changes: { status: 'finished', endedAt } });
  return session;
}

/** Undoes the last finish, unless another workout has started since. */
export function reopenSession({ state, writes }: Transition): void {
  if (!state.finished) return;
  const { session, exerciseId, setIndex } = state.finished;
  const hasSetLeft = exerciseId === state.exercise?.id && setIndex < state.parameters.sets;
  state.session = session;
  state.setIndex = hasSetLeft ? setIndex : 0;
  state.finished = null;
  writes.push({
    type: 'updateWorkout',
    workoutId: session.workoutId,
    changes: { status: 'active', endedAt: null },
  });
}

/** Records the partial set or the rest, and returns to idle before set 1. */
export function stopCounting(transition: Transition): void {
  const { state } = transition;
  if (isResting(state)) recordRest(transition);
  saveSet(transition);
  state.phase = 'idle';
  state.pause = null;
  state.setIndex = 0;
}

/** Saves the current set if it has a rep, and clears the progress. */
export function saveSet(transition: Transition): void {
  const { state, context, writes } = transition;
  const { session, exercise, progress } = state;
  const repCount = countProgressReps(progress);
  state.progress = EMPTY_PROGRESS;
  if (!session || repCount === 0) return;

  const secondSideReps = progress.firstSideReps === null ? 0 : progress.repIndex;
  const set: SetRecord = {
    id: context.createId(),
    workoutId: session.workoutId,
    exerciseId: exercise?.id ?? null,
    exerciseName: exercise?.names[context.settings.language] ?? '',
    setIndex: state.setIndex,
    countMode: getCountMode(state),
    repsTarget: state.parameters.reps,
    repsDone: progress.firstSideReps ?? progress.repIndex,
    secondSideRepsDone: exercise?.isUnilateral ? secondSideReps : null,
    loadKg: state.loadKg,
    tempoSec: roundTo(progress.workMs / 1000 / repCount, 2),
    workSec: Math.round(progress.workMs / 1000),
    restSec: 0,
    // Sets are listed by `endedAt`, so a system clock that was set back must not reorder them.
    endedAt: Math.max(progress.lastRepAt, (session.lastSet?.endedAt ?? session.startedAt) + 1),
    localDate: toLocalDate(progress.lastRepAt),
  };
  writes.push({ type: 'insertSet', set });
  updateSession(transition, { lastSet: set, savedSetCount: session.savedSetCount + 1 });
}

export function updateLastSet(transition: Transition, changes: Partial<SetRecord>): void {
  const lastSet = transition.state.session?.lastSet;
  if (!lastSet) return;
  const set = { ...lastSet, ...changes };
  transition.writes.push({ type: 'updateSet', set });
  updateSession(transition, { lastSet: set });
}

/** Adds the ending rest to the last saved set, which several rests can follow if a set is skipped. */
export function recordRest(transition: Transition): void {
  const { state, context } = transition;
  const { interval, session } = state;
  const endMs = Math.min(interval.endMs, getPositionMs(state, context.time.monotonicMs));
  const restSec = Math.round((endMs - interval.startMs + interval.pausedMs) / 1000);
  updateLastSet(transition, { restSec: (session?.lastSet?.restSec ?? 0) + restSec });
}
