import type { Catalog } from '../../domain/exercises/exercise';
import type { Language } from '../../domain/language';
import { createVocabulary, type Vocabulary } from '../../domain/voice/parser/createVocabulary';
import { getContextualStrings } from '../../domain/voice/parser/getContextualStrings';
import {
  INITIAL_RECOGNITION_STATE,
  type RecognitionEffect,
  type RecognitionEvent,
  type RecognitionOutcome,
  type RecognitionState,
} from '../../domain/voice/recognitionState';
import { getNextDeadlineMs, reduceRecognition } from '../../domain/voice/reduceRecognition';
import { listQueueExercises } from '../../domain/workout/exerciseQueue';
import { isRunning } from '../../domain/workout/workoutState';
import type { CancelTimeout } from '../../services/clock';
import { createEmitter, type Unsubscribe } from '../../services/emitter';
import type { VoiceDependencies } from './voiceDependencies';

export interface RecognitionLoop {
  getState(): RecognitionState;
  sendEvent(event: RecognitionEvent): void;
  /** `listener` runs after each event and all the events that it caused. */
  subscribe(listener: (state: RecognitionState) => void): Unsubscribe;
}

/** Feeds `reduceRecognition` with the events of the services and the workout, and runs its effects. */
export function createRecognitionLoop(
  dependencies: VoiceDependencies,
  handleOutcome: (outcome: RecognitionOutcome) => void,
): RecognitionLoop {
  const { services, speechQueue, settingsStore, catalogStore, workoutStore } = dependencies;
  const { clock, recognizer, audioSession, appLifecycle } = services;
  const { emit, subscribe } = createEmitter<RecognitionState>();
  const pendingEvents: RecognitionEvent[] = [];
  let state = INITIAL_RECOGNITION_STATE;
  let isProcessing = false;
  let timeout: { deadlineMs: number; cancel: CancelTimeout } | null = null;
  let cached: { catalog: Catalog; language: Language; vocabulary: Vocabulary } | null = null;

  function getVocabulary(): Vocabulary {
    const { catalog } = catalogStore.getState();
    const { language } = settingsStore.getState().settings;
    if (cached?.catalog !== catalog || cached.language !== language) {
      cached = { catalog, language, vocabulary: createVocabulary(language, catalog.exercises) };
    }
    return cached.vocabulary;
  }

  function listQueueExerciseIds(): string[] {
    const { queue } = workoutStore.getState().workout;
    return listQueueExercises(queue, catalogStore.getState().catalog).map(({ id }) => id);
  }

  // Effects cause further events synchronously. Queuing them keeps each transition whole.
  function sendEvent(event: RecognitionEvent): void {
    pendingEvents.push(event);
    if (isProcessing) return;
    isProcessing = true;
    try {
      for (let next = pendingEvents.shift(); next; next = pendingEvents.shift()) processEvent(next);
    } finally {
      isProcessing = false;
      armTimeout();
    }
    emit(state);
  }

  function processEvent(event: RecognitionEvent): void {
    const nowMs = clock.getMonotonicMs();
    const transition = reduceRecognition(state, event, { nowMs, getVocabulary });
    state = transition.state;
    speechQueue.setNumbersMuted(state.numbersMutedUntilMs !== null);
    transition.effects.forEach(runEffect);
    // After the effects, so that a held reminder starts after the reply and is not cut off by it.
    speechQueue.setRemindersHeld(state.remindersHeldUntilMs !== null);
  }

  function runEffect(effect: RecognitionEffect): void {
    switch (effect.type) {
      case 'startRecognizer':
        return recognizer.start({
          languageTag: effect.languageTag,
          contextualStrings: getContextualStrings(getVocabulary(), listQueueExerciseIds()),
          usesPhoneMicrophone: settingsStore.getState().settings.usesPhoneMicrophone,
        });
      case 'abortRecognizer':
        return recognizer.abort();
      case 'report':
        return handleOutcome(effect.outcome);
    }
  }

  function armTimeout(): void {
    const deadlineMs = getNextDeadlineMs(state);
    if (deadlineMs === timeout?.deadlineMs) return;
    timeout?.cancel();
    timeout = null;
    if (deadlineMs === null) return;
    const cancel = clock.scheduleTimeout(() => {
      timeout = null;
      sendEvent({ type: 'timeout' });
    }, deadlineMs - clock.getMonotonicMs());
    timeout = { deadlineMs, cancel };
  }

  function sendWorkoutChange(): void {
    sendEvent({ type: 'workoutChange', isCounting: isRunning(workoutStore.getState().workout) });
  }

  recognizer.subscribe(sendEvent);
  speechQueue.subscribe(sendEvent);
  audioSession.subscribe(sendEvent);
  appLifecycle.subscribeToForeground(() => sendEvent({ type: 'foreground' }));
  workoutStore.subscribe(({ workout }, previous) => {
    if (workout !== previous.workout) sendWorkoutChange();
  });
  sendWorkoutChange();

  return { getState: () => state, sendEvent, subscribe };
}
