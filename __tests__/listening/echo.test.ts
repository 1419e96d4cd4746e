import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import { LANGUAGES } from '../../src/domain/language';
import type { Message, Notice, Refusal } from '../../src/domain/workout/messages';
import {
  LOAD_LIMITS_KG,
  PARAMETER_LIMITS,
  type ParameterName,
} from '../../src/domain/workout/parameters';
import { formatMessages } from '../../src/i18n/formatMessage';
import { speech } from '../../src/i18n/locales/en/speech';
import { voice } from '../../src/i18n/locales/en/voice';
import * as speechQueueModule from '../../src/services/speechQueue';
import { createAppWithMicrophoneOn, type ListeningApp } from './createListeningApp';

const DURATIONS_SEC = [30, 45, 60, 90, 120, 900];

const createSpeechQueue = jest.spyOn(speechQueueModule, 'createSpeechQueue');

/** Returns the queue of the app that was created last. */
function getSpeechQueue(): speechQueueModule.SpeechQueue {
  return createSpeechQueue.mock.results.at(-1)!.value;
}

function listMessages({ getWorkout }: ListeningApp): Message[] {
  const state = getWorkout();
  const names = Object.keys(PARAMETER_LIMITS) as ParameterName[];
  return [
    ...(Object.keys(speech.notices) as Notice[]).map((notice): Message => ({
      type: 'notice',
      notice,
    })),
    ...(Object.keys(speech.refusals) as Refusal[]).map((refusal): Message => ({
      type: 'refusal',
      refusal,
    })),
    { type: 'outOfRange', name: 'loadKg', range: LOAD_LIMITS_KG },
    ...names.flatMap((name): Message[] => [
      { type: 'outOfRange', name, range: PARAMETER_LIMITS[name] },
      { type: 'parameterChanged', name, value: PARAMETER_LIMITS[name].min, countMode: 'reps' },
      { type: 'parameterChanged', name, value: PARAMETER_LIMITS[name].max, countMode: 'seconds' },
    ]),
    { type: 'parameterChanged', name: 'speedSec', value: 2.5, countMode: 'reps' },
    { type: 'loadChanged', loadKg: 62.5 },
    { type: 'setCorrected', value: 8, countMode: 'reps' },
    ...DURATIONS_SEC.flatMap((durationSec): Message[] => [
      { type: 'restStarted', durationSec },
      { type: 'timeRemaining', durationSec },
      { type: 'timeElapsed', durationSec },
    ]),
    ...(['idle', 'work', 'rest'] as const).map((phase): Message => ({
      type: 'status',
      state: { ...state, phase },
      restRemainingSec: 42,
    })),
    { type: 'readBack', state },
    ...BUNDLED_EXERCISES.flatMap((exercise): Message[] => [
      { type: 'exerciseLoaded', names: exercise.names },
      { type: 'nextExercise', names: exercise.names },
      {
        type: 'readBack',
        state: { ...state, exercise: { ...exercise, defaults: exercise }, parameters: exercise },
      },
    ]),
  ];
}

function listSentences(app: ListeningApp): string[] {
  const { t } = app.i18n;
  const { language, unit } = app.settingsStore.getState().settings;
  const [first, second] = BUNDLED_EXERCISES.map(({ names }) => names[language]);
  return [
    ...listMessages(app).map((message) =>
      formatMessages([message], { t, language, unit, medium: 'speech' }),
    ),
    ...(Object.keys(voice.spoken) as (keyof typeof voice.spoken)[]).map((key) =>
      t(`voice.spoken.${key}`, { first, second }),
    ),
  ].filter(Boolean);
}

describe.each(LANGUAGES)('the app’s own speech in %s', (language) => {
  const separator = language === 'zh' ? '' : ' ';

  /** Speaks every sentence, lets `feedEcho` return it, and expects no reaction. */
  async function expectNoReaction(feedEcho: (app: ListeningApp, words: string[]) => Promise<void>) {
    const app = await createAppWithMicrophoneOn(language);
    const sentences = listSentences(app);
    app.speaker.durationMs = 50;
    for (const sentence of sentences) {
      // A change keeps the idle timeout from turning the microphone off.
      app.pressButtons({ type: 'changeRepCount', value: 10 });
      void getSpeechQueue().speakSentence(sentence, 'reply');
      await feedEcho(app, sentence.match(language === 'zh' ? /[\d.]+|\D/g : /\S+/g)!);
      await app.waitUntil(() => app.recognizer.isListening());
      await app.clock.advanceTime(2000);
    }
    expect(app.voiceCommands).toEqual([]);
    expect(app.getSpokenTexts()).toEqual(sentences);
  }

  it('is discarded when its result arrives while the app speaks', () =>
    expectNoReaction(async ({ recognizer }, words) => {
      recognizer.emitEvent({ type: 'result', transcripts: [words.join(separator)], isFinal: true });
    }));

  it('is discarded when the next session hears the whole sentence', () =>
    expectNoReaction((app, words) => app.sayText(words.join(separator))));

  it('is discarded when the next session hears the end of the sentence', () =>
    expectNoReaction(async (app, words) => {
      for (const wordCount of [1, 2, 3, 4])
        await app.sayText(words.slice(-wordCount).join(separator));
    }));

  it('is discarded when it arrives word by word', () =>
    expectNoReaction(async (app, words) => {
      for (let count = 1; count <= words.length; count++) {
        await app.sayText(words.slice(0, count).join(separator), false);
        await app.clock.advanceTime(20);
      }
    }));

  it.each([true, false])(
    'changes nothing when 999 reps are heard, with isFinal %s',
    async (isFinal) => {
      const app = await createAppWithMicrophoneOn(language);
      let transcript = '';
      app.recognizer.subscribe(({ type }) => {
        if (type === 'start') transcript = '';
      });
      getSpeechQueue().subscribe((event) => {
        if (event.type !== 'numberStart') return;
        transcript = isFinal ? String(event.value) : `${transcript} ${event.value}`;
        app.clock.scheduleTimeout(
          () => app.recognizer.emitTranscript(transcript, { isFinal }),
          600,
        );
      });
      app.pressButtons(
        { type: 'changeRepCount', value: 999 },
        { type: 'changeRepDuration', value: 1 },
        { type: 'startCounting' },
      );
      await app.waitUntil(() => app.getWorkout().phase === 'work');
      const startIndex = app.getSpokenTexts().length;
      await app.clock.advanceTime(999_000);
      expect(app.voiceCommands).toEqual([]);
      expect(app.getSpokenTexts().slice(startIndex)).toEqual(
        Array.from({ length: 999 }, (_, index) => String(index + 1)),
      );
    },
  );
});

it('recognises the echo when the recogniser spells its numbers', async () => {
  const app = await createAppWithMicrophoneOn();
  await app.sayText('rest 90 seconds');
  await app.sayText('rest one minute thirty seconds');
  expect(app.voiceCommands).toHaveLength(1);
});

it('obeys the same words once the echo can no longer be audible', async () => {
  const app = await createAppWithMicrophoneOn();
  await app.sayText('count 20');
  app.pressButtons({ type: 'changeRepCount', value: 5 });
  await app.clock.advanceTime(3000);
  await app.sayText('count 20');
  expect(app.getWorkout().parameters.reps).toBe(20);
});

describe('the interim echo "8 reps" of "Saved as 8 reps"', () => {
  /** `finishTranscript` appends to the session's transcript, which only a restart empties. */
  async function createAppHearingEcho() {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(1);
    app.pressButtons({ type: 'stopCounting' });
    await app.sayText('I did 8');
    await app.sayText('8 reps', false);
    let transcript = '8 reps';
    app.recognizer.subscribe(({ type }) => {
      if (type === 'start') transcript = '';
    });
    await app.clock.advanceTime(2000);
    return { app, finishTranscript: (text: string) => app.sayText(`${transcript} ${text}`.trim()) };
  }

  it('changes nothing when its final result arrives 2 s later', async () => {
    const { app, finishTranscript } = await createAppHearingEcho();
    await finishTranscript('');
    expect(app.getWorkout().parameters.reps).toBe(20);
  });

  it('does not join the next command', async () => {
    const { app, finishTranscript } = await createAppHearingEcho();
    await finishTranscript('start');
    expect(app.voiceCommands.at(-1)).toEqual([{ type: 'startCounting' }]);
  });
});

it.each(['squats, 1 set of 1, start', 'new session'])(
  'obeys "ready" as soon as the answer to "%s" ends',
  async (setupText) => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText(setupText);
    await app.waitUntil(() => app.getWorkout().phase === 'idle' && !app.speaker.isSpeaking());
    await app.sayText('ready');
    expect(app.voiceCommands.slice(1)).toEqual([[{ type: 'startCounting' }]]);
  },
);
