import { createStore, type StoreApi } from 'zustand/vanilla';
import { findLiveState } from '../../db/repositories/liveStateRepository';
import type { WorkoutCommand } from '../../domain/workout/commands';
import { toLiveState } from '../../domain/workout/liveState';
import { isRejection } from '../../domain/workout/messages';
import type { WorkoutParameters } from '../../domain/workout/parameters';
import { reduceWorkout, type WorkoutEvent } from '../../domain/workout/reduceWorkout';
import type { WorkoutEffects, Write } from '../../domain/workout/transition';
import {
  createIdleState,
  getDeadlineMs,
  type ExerciseQueue,
  type WorkoutState,
} from '../../domain/workout/workoutState';
import type { CancelTimeout } from '../../services/clock';
import type { ToastStore } from '../toastStore';
import { createCuePlayer, type CuePlayerDependencies, type EventSource } from './cuePlayer';
import { createKeepAwakeUpdater } from './keepAwakeUpdater';
import { watchLatestLoads, type LatestLoadsDependencies } from './latestLoads';
import { createWorkoutWriter } from './workoutWriter';

export interface CommandResult {
  /** A short caption, such as "Speed 2.5 s". */
  text: string;
  isAccepted: boolean;
}

export interface WorkoutStoreState {
  workout: WorkoutState;
  /** True from a failed write until its retry succeeds. */
  hasWriteFailed: boolean;
  /** The workout that the user finished last, once that is committed. Opens the summary. */
  summaryWorkoutId: string | null;
  dispatchCommands(commands: readonly WorkoutCommand[], source: 'voice' | 'button'): CommandResult;
  /** Puts `queue` in the strip and loads one of its exercises. */
  selectQueue(queue: ExerciseQueue, exerciseId: string): void;
  setCallActive(isActive: boolean): void;
  acceptRecovery(): void;
  declineRecovery(): void;
  /** Reopens `workoutId` if it is `workout.finished`; otherwise does nothing. */
  continueWorkout(workoutId: string): void;
}

export type WorkoutStore = StoreApi<WorkoutStoreState>;

interface WorkoutDependencies extends CuePlayerDependencies, LatestLoadsDependencies {
  toastStore: ToastStore;
}

/** Runs `reduceWorkout` and performs its effects. Restores an interrupted workout. */
export async function createWorkoutStore(dependencies: WorkoutDependencies): Promise<WorkoutStore> {
  const { services, database, queryClient, settingsStore, catalogStore, toastStore, i18n } =
    dependencies;
  const { clock } = services;
  const liveState = await database.read(findLiveState);
  const getLatestLoads = await watchLatestLoads(dependencies);
  const cuePlayer = createCuePlayer(dependencies);
  const updateKeepAwake = createKeepAwakeUpdater(services);
  const enqueueWrites = createWorkoutWriter({
    database,
    clock,
    onCommit: handleCommit,
    onFailure: () => store.setState({ hasWriteFailed: true }),
  });
  // The settings repeat these values after each write, by when the user may have changed them again.
  const savedCounterParameters = new WeakSet<WorkoutParameters>();
  let cancelTimeout: CancelTimeout | undefined;

  const store = createStore<WorkoutStoreState>(() => ({
    workout: createIdleState(settingsStore.getState().settings.counterParameters),
    hasWriteFailed: false,
    summaryWorkoutId: null,
    dispatchCommands(commands, source) {
      const effects = dispatchEvent({ type: 'commands', commands }, source);
      return {
        text: cuePlayer.formatCaption(effects),
        isAccepted: !effects.replies.some(isRejection),
      };
    },
    selectQueue: (queue, exerciseId) => dispatchEvent({ type: 'queueSelected', queue, exerciseId }),
    setCallActive: (isActive) => dispatchEvent({ type: 'callChanged', isActive }),
    acceptRecovery: () => dispatchEvent({ type: 'recoveryAccepted' }),
    declineRecovery: () => dispatchEvent({ type: 'recoveryDeclined' }),
    continueWorkout(workoutId) {
      const { finished } = store.getState().workout;
      if (finished?.session.workoutId === workoutId) dispatchEvent({ type: 'finishUndone' });
    },
  }));

  function dispatchEvent(event: WorkoutEvent, source: EventSource = 'system'): WorkoutEffects {
    const previous = store.getState().workout;
    const time = { monotonicMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() };
    const { state, effects } = reduceWorkout(previous, event, {
      time,
      settings: settingsStore.getState().settings,
      catalog: catalogStore.getState().catalog,
      latestLoadsKg: getLatestLoads(),
      createId: services.createId,
    });

    // The cues come first: nothing that follows may delay them.
    const speechCompletion = cuePlayer.playEffects(effects, source);
    armTimeout(state);
    if (state.session || previous.session) enqueueWrites(effects.writes, toLiveState(state, time));
    store.setState({ workout: state });

    if (state.phase === 'announcing' && state.interval !== previous.interval) {
      void speechCompletion.then(() => {
        // A later announcement has its own completion.
        if (store.getState().workout.interval === state.interval)
          dispatchEvent({ type: 'announcementEnded' });
      });
    }
    if (!state.exercise && state.parameters !== previous.parameters)
      saveCounterParameters(state.parameters);
    updateKeepAwake(state);
    return effects;
  }

  function armTimeout(state: WorkoutState): void {
    cancelTimeout?.();
    const deadlineMs = getDeadlineMs(state);
    if (deadlineMs === null) return;
    const delayMs = Math.ceil(deadlineMs - clock.getMonotonicMs());
    cancelTimeout = clock.scheduleTimeout(() => dispatchEvent({ type: 'timeout' }), delayMs);
  }

  function handleCommit(writes: readonly Write[]): void {
    if (store.getState().hasWriteFailed) store.setState({ hasWriteFailed: false });
    if (writes.length === 0) return;
    void queryClient.invalidateQueries({ queryKey: ['history'] });
    store.setState(({ workout }) => ({
      summaryWorkoutId: workout.finished?.session.workoutId ?? null,
    }));
  }

  function saveCounterParameters(parameters: WorkoutParameters): void {
    const { settings, changeSetting } = settingsStore.getState();
    if (parameters === settings.counterParameters) return;
    savedCounterParameters.add(parameters);
    changeSetting('counterParameters', parameters).catch(() =>
      toastStore.getState().showToast({ message: i18n.t('common.saveFailed'), tone: 'error' }),
    );
  }

  catalogStore.subscribe(() => dispatchEvent({ type: 'catalogChanged' }));
  settingsStore.subscribe(({ settings }, previous) => {
    if (settings.reminderEverySec !== previous.settings.reminderEverySec)
      dispatchEvent({ type: 'reminderIntervalChanged' });
    const { counterParameters } = settings;
    if (
      counterParameters !== previous.settings.counterParameters &&
      !savedCounterParameters.has(counterParameters)
    )
      dispatchEvent({ type: 'counterParametersImported' });
  });
  if (liveState) {
    dispatchEvent({ type: 'relaunched', liveState });
    const hasNothingToResume = liveState.phase === 'idle' && liveState.session.savedSetCount === 0;
    if (hasNothingToResume) dispatchEvent({ type: 'recoveryDeclined' });
  }
  return store;
}
