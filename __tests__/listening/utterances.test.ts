import type { Language } from '../../src/domain/language';
import { createAppWithMicrophoneOn } from './createListeningApp';

const MISS = 'Didn’t catch that';
const countMisses = (texts: string[]) => texts.filter((text) => text === MISS).length;

describe('committing', () => {
  it('applies a final result, echoes it and shows it', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 20');
    expect(app.getWorkout().parameters.reps).toBe(20);
    expect(app.getSpokenTexts()).toEqual(['Count 20']);
    expect(app.getVoice().feedback).toEqual({
      heardText: 'count 20',
      text: 'Count 20',
      isAccepted: true,
    });
  });

  it('hears the next command at the moment at which the echo ends', async () => {
    const app = await createAppWithMicrophoneOn();
    for (const text of ['count 20', 'speed 3', '4 sets', 'start']) await app.sayText(text);
    expect(app.getWorkout()).toMatchObject({
      phase: 'announcing',
      parameters: { reps: 20, speedSec: 3, sets: 4 },
    });
  });

  it.each([
    ['count 20', 1000],
    ['stop', 1000],
    ['pause', 300],
    ['faster', 300],
    ['slower', 300],
  ])('commits the interim result "%s" after %d ms', async (text, stableMs) => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText(text, false);
    await app.clock.advanceTime(stableMs - 1);
    expect(app.voiceCommands).toHaveLength(0);
    await app.clock.advanceTime(1);
    expect(app.voiceCommands).toHaveLength(1);
  });

  it('does not commit again when the final result follows a stable interim one', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('faster', false);
    await app.clock.advanceTime(400);
    app.recognizer.emitEvent({ type: 'result', transcripts: ['faster'], isFinal: true });
    await app.clock.advanceTime(5000);
    expect(app.getWorkout().parameters.speedSec).toBe(1.5);
  });

  it('applies a command that is said twice, twice', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('slower');
    await app.sayText('slower');
    expect(app.getWorkout().parameters.speedSec).toBe(3);
  });

  it.each<[Language, string[], number]>([
    ['en', ['3', 'sets', 'of', '12,', 'rest', 'one', 'minute,', 'start'], 4],
    ['en', ['count', 'twenty', 'five'], 1],
    ['en', ['pause', 'the', 'workout'], 1],
    ['en', ['switch', 'to', 'bench', 'press'], 1],
    ['en', ['next', 'set'], 1],
    ['id', ['istirahat', 'satu', 'menit', 'tiga', 'puluh', 'detik'], 1],
    ['id', ['lebih', 'cepat'], 1],
    ['zh', [...'三组每组十二个开始'], 3],
    ['zh', [...'休息一分半'], 1],
  ])('commits %s %j, fed word by word, once', async (language, words, commandCount) => {
    const separator = language === 'zh' ? '' : ' ';
    const reference = await createAppWithMicrophoneOn(language);
    await reference.sayText(words.join(separator));
    const app = await createAppWithMicrophoneOn(language);
    for (let count = 1; count <= words.length; count++) {
      app.recognizer.emitTranscript(words.slice(0, count).join(separator), { isFinal: false });
      await app.clock.advanceTime(250);
    }
    await app.clock.advanceTime(5000);
    expect(app.voiceCommands).toEqual(reference.voiceCommands);
    expect(app.voiceCommands.map((commands) => commands.length)).toEqual([commandCount]);
  });

  it('commits the interim text when the session ends without a final result', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 15', false);
    app.recognizer.emitEvent({ type: 'end' });
    expect(app.getWorkout().parameters.reps).toBe(15);
  });

  it('commits the interim text when the final result is empty', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 15', false);
    app.recognizer.emitEvent({ type: 'result', transcripts: [], isFinal: true });
    expect(app.getWorkout().parameters.reps).toBe(15);
  });

  it('does not commit text that an error cut short', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 2', false);
    app.recognizer.emitError('audio-capture');
    await app.clock.advanceTime(5000);
    expect(app.voiceCommands).toEqual([]);
  });

  it('uses a later alternative when the first is no command', async () => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.emitEvent({ type: 'result', transcripts: ['flower', 'slower'], isFinal: true });
    expect(app.voiceCommands).toEqual([[{ type: 'increaseRepDuration' }]]);
  });

  it('does not use an alternative that loses a negation', async () => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.emitEvent({
      type: 'result',
      transcripts: ["don't stop", 'stop'],
      isFinal: true,
    });
    expect(app.voiceCommands).toEqual([]);
  });
});

describe('exercise names', () => {
  it('asks which of two exercises is meant, and takes the answer at once', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('switch to raise');
    const [, first, second] = /^(.+) or (.+)\. Which do you mean\?$/.exec(app.getSpokenTexts()[0])!;
    expect(app.voiceCommands).toEqual([]);
    expect(first).not.toBe(second);
    await app.sayText(second);
    expect(app.getWorkout().exercise?.names.en).toBe(second);
  });

  it('recognises an exercise that is renamed while the microphone is on', async () => {
    const app = await createAppWithMicrophoneOn();
    const { catalog, saveExercise } = app.catalogStore.getState();
    const squat = catalog.exercisesById.get('squat')!;
    await saveExercise('squat', { ...squat, name: 'Zombie walk', steps: squat.steps.en }, 'en');
    await app.sayText('zombie walk');
    expect(app.getWorkout().exercise?.id).toBe('squat');
  });
});

describe('"Didn’t catch that"', () => {
  it('is spoken twice in a row, and then only shown', async () => {
    const app = await createAppWithMicrophoneOn();
    for (const text of ['nice weather', 'see you tomorrow', 'where is my towel'])
      await app.sayText(text);
    expect(countMisses(app.getSpokenTexts())).toBe(2);
    expect(app.getVoice().feedback).toEqual({
      heardText: 'where is my towel',
      text: MISS,
      isAccepted: false,
    });
  });

  it('is spoken again after a command succeeds', async () => {
    const app = await createAppWithMicrophoneOn();
    for (const text of ['nice weather', 'nice weather', 'count 5', 'nice weather'])
      await app.sayText(text);
    expect(countMisses(app.getSpokenTexts())).toBe(3);
  });

  it('is spoken again after 60 s', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('nice weather');
    await app.sayText('nice weather');
    await app.clock.advanceTime(60_000);
    await app.sayText('nice weather');
    expect(countMisses(app.getSpokenTexts())).toBe(3);
  });

  it('is not spoken in three minutes of silence, and the app still listens', async () => {
    const app = await createAppWithMicrophoneOn();
    for (let count = 0; count < 18; count++) {
      await app.clock.advanceTime(10_000);
      app.recognizer.emitError(count % 2 ? 'no-speech' : 'speech-timeout');
    }
    expect(app.getSpokenTexts()).toEqual([]);
    expect(app.recognizer.isListening()).toBe(true);
  });
});

describe('rest cues', () => {
  async function createRestingApp() {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 1, start');
    await app.waitUntil(() => app.getWorkout().phase === 'rest');
    return app;
  }

  it('holds a reminder until the user has finished speaking', async () => {
    const app = await createRestingApp();
    await app.clock.advanceTime(29_500);
    await app.sayText('count', false);
    await app.clock.advanceTime(800);
    await app.sayText('count 12');
    await app.clock.advanceTime(3000);
    expect(app.getSpokenTexts().slice(-2)).toEqual(['Count 12', '30 seconds left']);
  });

  it.each(['add 30 seconds', 'rest 2 minutes', 'push-ups', '1 set'])(
    'drops a held reminder that "%s" makes wrong',
    async (text) => {
      const app = await createRestingApp();
      await app.clock.advanceTime(29_500);
      await app.sayText(text, false);
      await app.clock.advanceTime(6000);
      expect(app.getSpokenTexts()).not.toContain('30 seconds left');
    },
  );

  it('announces the rest through endless chatter that holds a command word', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 1, start');
    await app.waitUntil(() => app.getWorkout().phase === 'work');
    for (let count = 1; count <= 20; count++) {
      app.recognizer.emitTranscript(`we stop ${'blah '.repeat(count)}`, { isFinal: false });
      await app.clock.advanceTime(400);
    }
    expect(app.getSpokenTexts()).toContain('Rest 1 minute');
  });

  it('keeps the rest when "next set" is begun before the last rep and committed after it', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(19);
    await app.clock.advanceTime(1500);
    await app.sayText('next set', false);
    await app.clock.advanceTime(2000);
    expect(app.getWorkout().phase).toBe('rest');
  });

  it('skips the rest when "next set" is begun during it', async () => {
    const app = await createRestingApp();
    await app.clock.advanceTime(3000);
    await app.sayText('next set');
    expect(app.getWorkout().phase).toBe('countdown');
  });

  it('speaks a reminder through endless chatter', async () => {
    const app = await createRestingApp();
    await app.clock.advanceTime(29_500);
    for (let count = 1; count <= 20; count++) {
      app.recognizer.emitTranscript('blah '.repeat(count), { isFinal: false });
      await app.clock.advanceTime(400);
    }
    expect(app.getSpokenTexts()).toContain('30 seconds left');
  });

  it('recognises "pause" just after a tick', async () => {
    const app = await createRestingApp();
    await app.waitUntil(() => app.audioSession.getSounds().some(({ name }) => name === 'tick'));
    expect(app.recognizer.emitTranscript('pause')).toBe(true);
    expect(app.getWorkout().phase).toBe('paused');
  });
});
