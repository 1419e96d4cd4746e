import fc from 'fast-check';
import type { RecognizerErrorCode } from '../../src/domain/voice/recognizerEvents';
import type { WorkoutCommand } from '../../src/domain/workout/commands';
import { createAppWithMicrophoneOn, type ListeningApp } from './createListeningApp';

const WORKOUT_DURATION_MS = 60 * 60_000;
const MAX_START_COUNT = 1000;

const TRANSIENT_ERRORS: RecognizerErrorCode[] = [
  'no-speech',
  'speech-timeout',
  'network',
  'busy',
  'too-many-requests',
  'client',
  'unknown',
  'audio-capture',
  'interrupted',
];

const PHRASES: [string, WorkoutCommand][] = [
  ['faster', { type: 'decreaseRepDuration' }],
  ['a bit slower', { type: 'increaseRepDuration' }],
  ['skip rest', { type: 'skipRest' }],
  ['next set', { type: 'advanceSet' }],
  ['count 15', { type: 'changeRepCount', value: 15 }],
  ['pause', { type: 'pauseCounting' }],
];

const step = fc.record({
  delayMs: fc.integer({ min: 2000, max: 20_000 }),
  kind: fc.constantFrom(
    'command',
    'command',
    'command',
    'chatter',
    'error',
    'error',
    'route',
    'silentDeath',
    'call',
  ),
  phrase: fc.constantFrom(...PHRASES),
  errorCode: fc.constantFrom(...TRANSIENT_ERRORS),
  startDelayMs: fc.integer({ min: 0, max: 900 }),
  finalDelayMs: fc.option(fc.integer({ min: 0, max: 2000 }), { freq: 3 }),
  omitsEnd: fc.constantFrom(true, false, false, false),
  losesCompletions: fc.constantFrom(true, false, false, false),
  areEarbudsConnected: fc.boolean(),
});

/** Feeds `text` word by word. The final result can be missing, or follow the app's abort. */
async function feedUtterance(app: ListeningApp, text: string, finalDelayMs: number | null) {
  await app.waitUntil(() => app.recognizer.isListening());
  const startCount = app.recognizer.getStarts().length;
  const emitResult = (transcript: string, isFinal: boolean) => {
    if (app.recognizer.getStarts().length !== startCount) return;
    app.recognizer.emitEvent({ type: 'result', transcripts: [transcript], isFinal });
  };
  const words = text.split(' ');
  for (let count = 1; count <= words.length; count++) {
    emitResult(words.slice(0, count).join(' '), false);
    await app.clock.advanceTime(200);
  }
  await app.clock.advanceTime(finalDelayMs ?? 0);
  if (finalDelayMs !== null) emitResult(text, true);
  await app.clock.advanceTime(2000);
}

it.each([1, 2, 3])('survives 60 minutes of random faults with seed %d', async (seed) => {
  const app = await createAppWithMicrophoneOn();
  const { clock, recognizer, speaker, audioSession } = app;
  const steps = fc.sample(step, { seed, numRuns: 1800, unbiased: true });
  let spokenCount = 0;
  app.pressButtons({ type: 'changeSetCount', value: 50 });

  for (const { kind, phrase, ...options } of steps) {
    if (clock.getMonotonicMs() >= WORKOUT_DURATION_MS) break;
    if (['idle', 'paused'].includes(app.getWorkout().phase))
      app.pressButtons({ type: 'startCounting' });
    recognizer.startDelayMs = options.startDelayMs;
    recognizer.omitsEnd = options.omitsEnd;
    speaker.losesCompletions = options.losesCompletions;
    await clock.advanceTime(options.delayMs);

    const commandCount = app.voiceCommands.length;
    if (kind === 'command') {
      spokenCount += 1;
      await feedUtterance(app, phrase[0], options.finalDelayMs);
    } else if (kind === 'chatter') {
      await feedUtterance(app, 'are you using that bench', options.finalDelayMs);
    } else if (kind === 'error') {
      recognizer.emitError(options.errorCode);
    } else if (kind === 'route') {
      audioSession.setEarbudsConnected(options.areEarbudsConnected);
    } else if (kind === 'silentDeath') {
      recognizer.closeSilently();
    } else {
      audioSession.setCallActive(true);
      await clock.advanceTime(options.delayMs);
      audioSession.setCallActive(false);
    }
    const allowedResults = kind === 'command' ? [[], [[phrase[1]]]] : [[]];
    expect(allowedResults).toContainEqual(app.voiceCommands.slice(commandCount));
  }

  // A command is lost only when a sentence of the app or a request to repeat comes between.
  expect(app.voiceCommands.length / spokenCount).toBeGreaterThan(0.9);
  expect(recognizer.getStarts().length).toBeLessThan(MAX_START_COUNT);
  await app.sayText('finish workout');
  expect(app.getWorkout().session).toBeNull();
});
