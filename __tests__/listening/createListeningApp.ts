import type { Language } from '../../src/domain/language';
import type { WorkoutCommand } from '../../src/domain/workout/commands';
import { createTestApp } from '../support/createTestApp';

const STEP_MS = 50;
const WAIT_TIMEOUT_MS = 300_000;

export type ListeningApp = Awaited<ReturnType<typeof createListeningApp>>;

/** The whole app on stand-ins, with the actions of a user who trains by voice. */
export async function createListeningApp(language: Language = 'en') {
  const app = await createTestApp({ language });
  const { clock, workoutStore, voiceStore, toastStore, getWorkout } = app;
  const { speaker, recognizer, audioSession } = app.services;

  const voiceCommands: WorkoutCommand[][] = [];
  const { dispatchCommands } = workoutStore.getState();
  workoutStore.setState({
    dispatchCommands(commands, source) {
      if (source === 'voice') voiceCommands.push([...commands]);
      return dispatchCommands(commands, source);
    },
  });

  async function waitUntil(isDone: () => boolean) {
    await clock.advanceTime(0);
    for (let elapsedMs = 0; !isDone(); elapsedMs += STEP_MS) {
      if (elapsedMs > WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting until ${isDone}.`);
      await clock.advanceTime(STEP_MS);
    }
  }

  return {
    ...app,
    speaker,
    recognizer,
    audioSession,
    /** One entry per utterance that reached the workout. */
    voiceCommands,
    getVoice: voiceStore.getState,
    getToast: () => toastStore.getState().toast,
    waitUntil,

    async tapMicrophone() {
      voiceStore.getState().toggleMicrophone();
      await clock.advanceTime(0);
    },

    /** Says `text` at the first moment at which the app listens. */
    async sayText(text: string, isFinal = true) {
      await waitUntil(() => recognizer.isListening());
      recognizer.emitTranscript(text, { isFinal });
      await clock.advanceTime(0);
    },

    /** Starts a set of 20 reps at 2 s, and returns just after `repIndex` is spoken. */
    async countToRep(repIndex: number) {
      app.pressButtons({ type: 'changeRepCount', value: 20 }, { type: 'startCounting' });
      await waitUntil(() => getWorkout().progress.repIndex === repIndex);
    },
  };
}

export async function createAppWithMicrophoneOn(language: Language = 'en') {
  const app = await createListeningApp(language);
  await app.tapMicrophone();
  return app;
}
