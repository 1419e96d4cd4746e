import fc from 'fast-check';
import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import type { Language } from '../../src/domain/language';
import { interpretTranscripts } from '../../src/domain/voice/interpretTranscripts';
import { createVocabulary } from '../../src/domain/voice/parser/createVocabulary';
import { createAppWithMicrophoneOn } from './createListeningApp';

const REPEAT_REQUEST = 'Say that again, please';
const VOCABULARIES = {
  en: createVocabulary('en', BUNDLED_EXERCISES),
  id: createVocabulary('id', BUNDLED_EXERCISES),
  zh: createVocabulary('zh', BUNDLED_EXERCISES),
};

/** The app has counted down and then up to `lastRep`, which alone overlaps the user's words. */
function describeResult(language: Language, lastRep: number, transcript: string): string {
  const values = [3, 2, 1, ...Array.from({ length: lastRep }, (_, index) => index + 1)];
  const speech = interpretTranscripts([transcript], VOCABULARIES[language], {
    spokenNumbers: values.map((value, index) => ({ value, startMs: index })),
    utteranceStartMs: values.length - 1,
    recentSentence: null,
    isMicrophoneNearSpeaker: true,
  });
  if (typeof speech === 'string') return speech;
  const { interpretation } = speech;
  if (interpretation.type !== 'commands') return interpretation.type;
  return interpretation.commands.map((command) => Object.values(command).join(' ')).join(', ');
}

describe('transcripts that contain the app’s numbers', () => {
  it.each<[Language, number, string, string]>([
    ['en', 8, 'count 6', 'changeRepCount 6'],
    ['en', 9, 'count 6 9', 'changeRepCount 6'],
    ['en', 9, 'count six nine', 'changeRepCount 6'],
    ['en', 9, '9 count 6', 'changeRepCount 6'],
    ['en', 9, 'count 9 9', 'changeRepCount 9'],
    ['en', 9, 'count 19 9', 'changeRepCount 19'],
    ['en', 9, 'count 12', 'changeRepCount 12'],
    ['en', 9, '3 to 1 1 2 3 4 5 6 7 8 9 count 6', 'changeRepCount 6'],
    ['en', 9, '123456789 pause', 'pauseCounting'],
    ['en', 9, '7, 8, 9, faster', 'decreaseRepDuration'],
    ['en', 9, 'finish 9 workout', 'finishWorkout'],
    ['en', 9, 'rest 1 minute 9', 'changeRestDuration 60'],
    ['en', 9, '8 9 5 sets', 'changeSetCount 5'],
    ['en', 9, '5 sets of 12', 'changeSetCount 5, changeRepCount 12'],
    ['en', 4, 'rest for 90 seconds', 'changeRestDuration 90'],
    ['en', 2, 'switch to squats', 'loadExercise squat'],
    ['en', 2, 'count to 15', 'changeRepCount 15'],
    ['id', 9, 'hitung enam sembilan', 'changeRepCount 6'],
    ['id', 12, 'sebelas dua belas jeda', 'pauseCounting'],
    ['zh', 9, '次数6 9', 'changeRepCount 6'],
    ['zh', 10, '七八九十暂停', 'pauseCounting'],
    ['zh', 1, '下一组', 'advanceSet'],
    ['zh', 1, '慢一点', 'increaseRepDuration'],

    ['en', 9, 'count 69', 'uncertainValue'],
    ['en', 9, 'count twenty nine', 'uncertainValue'],
    ['en', 9, 'count 9', 'uncertainValue'],
    ['en', 1, 'rest one fifteen', 'uncertainValue'],
    ['en', 5, '5 reps 3 sets 5', 'uncertainValue'],
    ['en', 9, 'count to 9', 'uncertainValue'],
    ['zh', 12, '次数是12', 'uncertainValue'],
    ['en', 9, 'rest 1:39', 'uncertainValue'],
    ['en', 9, '3 sets of 9', 'uncertainValue'],
    ['en', 8, '812 reps', 'uncertainValue'],
    ['en', 20, 'twenty three sets', 'uncertainValue'],
    ['id', 9, 'hitung dua puluh sembilan', 'uncertainValue'],
    ['zh', 12, '次数六十二', 'uncertainValue'],

    ['en', 3, '3 to 1 1 2 3', 'onlyNumbers'],
    ['en', 4, 'for', 'onlyNumbers'],
    ['zh', 10, '八九是', 'onlyNumbers'],
  ])('%s at rep %d: "%s" gives %s', (language, lastRep, transcript, expected) => {
    expect(describeResult(language, lastRep, transcript)).toBe(expected);
  });

  it('handles a minute of chatter that holds every number counted', () => {
    const values = Array.from({ length: 58 }, (_, index) => index + 1);
    const speech = interpretTranscripts(
      [values.map((value) => `well ${value}`).join(' ')],
      VOCABULARIES.en,
      {
        spokenNumbers: values.map((value) => ({ value, startMs: value })),
        utteranceStartMs: 0,
        recentSentence: null,
        isMicrophoneNearSpeaker: true,
      },
    );
    expect(speech).toMatchObject({ interpretation: { type: 'none' } });
  });

  it('never yields a count other than the one that the user said', () => {
    const mixes = [
      (said: number, own: number) => `count ${said} ${own}`,
      (said: number, own: number) => `count ${said}${own}`,
      (said: number, own: number) => `count ${own} ${said}`,
      (said: number, own: number) => `${own} count ${said}`,
      (said: number, own: number) => `${own} ${said} reps`,
      (said: number, own: number) => `${own}${said} reps`,
      (said: number, own: number) => `${said} ${own} reps`,
      (said: number, own: number) => `${said} reps ${own}`,
    ];
    const number = fc.integer({ min: 1, max: 40 });
    fc.assert(
      fc.property(number, number, fc.constantFrom(...mixes), (said, own, mixNumbers) => {
        const result = describeResult('en', own, mixNumbers(said, own));
        expect([`changeRepCount ${said}`, 'uncertainValue']).toContain(result);
      }),
      { seed: 3, numRuns: 2000 },
    );
  });
});

describe('during a set', () => {
  it('ends the set when "count 6" is said just as rep 8 is spoken', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(8);
    await app.sayText('count 6');
    expect(app.getWorkout()).toMatchObject({
      phase: 'rest',
      session: { lastSet: { repsDone: 8 } },
    });
  });

  it('keeps one session open through the countdown and the reps', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(1);
    const startCount = app.recognizer.getStarts().length;
    await app.clock.advanceTime(30_000);
    expect(app.recognizer.getStarts()).toHaveLength(startCount);
  });

  it('asks to repeat "count 69", and mutes the reps for the answer', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(9);
    await app.sayText('count 69');
    await app.waitUntil(() => app.getWorkout().progress.repIndex === 11);
    expect(app.getSpokenTexts().at(-1)).toBe(REPEAT_REQUEST);
    await app.sayText('count 21');
    expect(app.voiceCommands).toEqual([[{ type: 'changeRepCount', value: 21 }]]);
  });

  it('counts aloud again when the request to repeat gets no answer', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(9);
    await app.sayText('count 69');
    await app.waitUntil(() => app.getWorkout().progress.repIndex === 13);
    expect(app.getSpokenTexts().at(-1)).toBe('13');
  });

  it('takes "count 69" as said on earbuds', async () => {
    const app = await createAppWithMicrophoneOn();
    app.audioSession.setEarbudsConnected(true);
    await app.countToRep(9);
    await app.sayText('count 69');
    expect(app.getWorkout().parameters.reps).toBe(69);
  });

  it('mutes the reps for at most 2.5 s after a command keyword', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(2);
    for (let count = 0; count < 9; count++) {
      await app.sayText(`count${' um'.repeat(count)}`, false);
      await app.clock.advanceTime(500);
    }
    expect(app.getSpokenTexts().slice(-2)).toEqual(['2', '4']);
  });

  it('takes "2 sets" as said when a sentence has followed rep 2', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 2, start');
    await app.waitUntil(() => app.getWorkout().phase === 'rest');
    await app.clock.advanceTime(10_000);
    await app.sayText('2 sets');
    expect(app.getWorkout().parameters.sets).toBe(2);
  });

  it('does not let its own numbers delay a commit', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(5);
    await app.sayText('stop', false);
    await app.clock.advanceTime(700);
    await app.sayText('stop 5', false);
    await app.clock.advanceTime(300);
    expect(app.getWorkout().phase).toBe('idle');
  });

  it('does not say "Didn’t catch that" for a rep number that is misheard as a word', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(7);
    await app.sayText('5 6 heaven', false);
    await app.clock.advanceTime(1500);
    expect(app.getSpokenTexts().at(-1)).toBe('7');
  });

  it('keeps a pending command when the transcript resets to a rep number', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(5);
    await app.sayText('count 12', false);
    await app.sayText('5', false);
    await app.clock.advanceTime(1000);
    expect(app.getWorkout().parameters.reps).toBe(12);
  });
});
