import type { RecognizerErrorCode } from '../../src/domain/voice/recognizerEvents';
import {
  createAppWithMicrophoneOn,
  createListeningApp,
  type ListeningApp,
} from './createListeningApp';

const getStartTimes = ({ recognizer }: ListeningApp) =>
  recognizer.getStarts().map(({ timeMs }) => timeMs);

describe('restarts', () => {
  it('stops for a sentence and restarts when it ends', async () => {
    const app = await createAppWithMicrophoneOn();
    app.speaker.durationMs = 900;
    await app.sayText('count 20');
    expect(app.recognizer.isListening()).toBe(false);
    expect(app.getVoice().status).toBe('speaking');
    await app.clock.advanceTime(900);
    expect(getStartTimes(app)).toEqual([0, 900]);
  });

  it('restarts every 50 s', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.clock.advanceTime(120_000);
    expect(getStartTimes(app)).toEqual([0, 50_000, 100_000]);
  });

  it('does not restart in the middle of an utterance', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.clock.advanceTime(49_700);
    await app.sayText('count', false);
    await app.clock.advanceTime(600);
    expect(app.recognizer.emitTranscript('count 20')).toBe(true);
    expect(app.getWorkout().parameters.reps).toBe(20);
  });

  it('waits 1 s for a missing "end" before it restarts', async () => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.omitsEnd = true;
    await app.clock.advanceTime(52_000);
    expect(getStartTimes(app)).toEqual([0, 51_000]);
  });

  it('retries a start that is never confirmed', async () => {
    const app = await createListeningApp();
    app.recognizer.startDelayMs = 60_000;
    await app.tapMicrophone();
    app.recognizer.startDelayMs = 0;
    await app.clock.advanceTime(6000);
    expect(app.recognizer.isListening()).toBe(true);
  });

  it('keeps a session whose start follows a late "end" of the previous one', async () => {
    const app = await createListeningApp();
    app.recognizer.startDelayMs = 200;
    await app.tapMicrophone();
    app.recognizer.emitEvent({ type: 'end' });
    await app.clock.advanceTime(5000);
    await app.sayText('count 7');
    expect(getStartTimes(app)).toEqual([0]);
    expect(app.getWorkout().parameters.reps).toBe(7);
  });

  it('counts and listens on when the speaker never reports completion', async () => {
    const app = await createAppWithMicrophoneOn();
    app.speaker.losesCompletions = true;
    await app.sayText('start');
    await app.waitUntil(() => app.getWorkout().progress.repIndex === 3);
    expect(app.getSpokenTexts().slice(-3)).toEqual(['1', '2', '3']);
    expect(app.recognizer.emitTranscript('pause')).toBe(true);
    expect(app.getWorkout().phase).toBe('paused');
  });

  it('restarts in the new language when the language changes', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.settingsStore.getState().changeSetting('language', 'id');
    await app.sayText('hitung dua puluh');
    expect(app.recognizer.getStarts().map(({ languageTag }) => languageTag)).toEqual([
      'en-US',
      'id-ID',
    ]);
    expect(app.getWorkout().parameters.reps).toBe(20);
  });
});

describe('errors', () => {
  it.each<RecognizerErrorCode>([
    'busy',
    'too-many-requests',
    'client',
    'unknown',
    'audio-capture',
    'network',
  ])('says "Didn’t catch that" for one "%s" and listens again', async (code) => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.emitError(code);
    await app.clock.advanceTime(2000);
    expect(app.getSpokenTexts()).toEqual(['Didn’t catch that']);
    expect(app.recognizer.isListening()).toBe(true);
    expect(app.getToast()).toBeNull();
  });

  it('restarts silently after "interrupted", without pausing the set', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(2);
    app.recognizer.emitError('interrupted');
    await app.clock.advanceTime(1000);
    expect(app.getSpokenTexts().at(-1)).toBe('2');
    expect(app.getWorkout().phase).toBe('work');
    expect(app.recognizer.isListening()).toBe(true);
  });

  it('backs off when sessions end as soon as they start', async () => {
    const app = await createListeningApp();
    app.recognizer.subscribe(
      ({ type }) => type === 'start' && app.recognizer.emitError('no-speech'),
    );
    await app.tapMicrophone();
    await app.clock.advanceTime(600_000);
    const times = getStartTimes(app);
    expect(times.slice(1).map((timeMs, index) => timeMs - times[index])).toEqual([
      500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, 30_000,
    ]);
    expect(app.getVoice().status).toBe('unavailable');
  });

  it('retries while offline, shows a toast, and recovers by itself', async () => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.setOffline(true);
    await app.waitUntil(() => app.getToast() !== null);
    expect(app.getToast()?.message).toContain('offline');
    expect(app.getVoice().status).toBe('retrying');
    app.recognizer.setOffline(false);
    await app.clock.advanceTime(15_000);
    expect(app.getVoice().status).toBe('listening');
  });

  it('turns off aloud after two minutes offline, while the set goes on', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(1);
    app.recognizer.setOffline(true);
    await app.waitUntil(() => app.getVoice().status === 'unavailable');
    await app.clock.advanceTime(2000);
    expect(app.getSpokenTexts()).toContain('Voice control is off. Use the buttons.');
    expect(app.getWorkout().phase).toBe('work');
  });

  it('turns off with a toast when the service is not allowed', async () => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.emitError('service-not-allowed');
    expect(app.getToast()?.message).toContain('speech service');
    await app.clock.advanceTime(60_000);
    expect(app.getVoice().status).toBe('unavailable');
    expect(getStartTimes(app)).toEqual([0]);
  });

  it('listens again on return to the foreground after failing mid-workout', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(1);
    app.recognizer.emitError('service-not-allowed');
    await app.clock.advanceTime(10_000);
    app.services.emitForeground();
    await app.clock.advanceTime(0);
    expect(app.recognizer.isListening()).toBe(true);
  });

  it('does not open the microphone on return to the foreground outside a workout', async () => {
    const app = await createAppWithMicrophoneOn();
    app.recognizer.emitError('service-not-allowed');
    app.services.emitForeground();
    await app.clock.advanceTime(10_000);
    expect(app.recognizer.isListening()).toBe(false);
  });

  it('switches to the alternate Chinese tag and keeps it', async () => {
    const app = await createListeningApp('zh');
    app.recognizer.unsupportedLanguageTags = ['zh-CN'];
    await app.tapMicrophone();
    await app.sayText('次数二十');
    await app.clock.advanceTime(5000);
    expect(app.recognizer.getStarts().map(({ languageTag }) => languageTag)).toEqual([
      'zh-CN',
      'cmn-Hans-CN',
      'cmn-Hans-CN',
    ]);
    expect(app.getToast()).toBeNull();
  });

  it('shows a toast when no tag of the language is supported', async () => {
    const app = await createListeningApp('zh');
    app.recognizer.unsupportedLanguageTags = ['zh-CN', 'cmn-Hans-CN'];
    await app.tapMicrophone();
    expect(app.getVoice()).toMatchObject({ status: 'unavailable', problem: 'unsupportedLanguage' });
    expect(app.getToast()?.message).toContain('普通话');
  });
});

describe('idle timeout', () => {
  const MINUTE_MS = 60_000;

  it('says so and turns off after 15 minutes without a command', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.clock.advanceTime(10 * MINUTE_MS);
    await app.sayText('count 12');
    await app.clock.advanceTime(14 * MINUTE_MS);
    await app.sayText('nice weather');
    await app.clock.advanceTime(MINUTE_MS - 1);
    expect(app.getVoice().status).toBe('listening');
    await app.clock.advanceTime(1);
    expect(app.getVoice().status).toBe('off');
    expect(app.getSpokenTexts().at(-1)).toContain('microphone is now off');
  });

  it('is not restarted by the retries of a failed write', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(1);
    app.services.databaseFaults.failsWrites = true;
    app.pressButtons({ type: 'pauseCounting' });
    await app.clock.advanceTime(16 * 60_000);
    expect(app.getVoice().status).toBe('off');
  });

  it('does not run while the workout is counting, and runs while it is paused', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('count 999, start');
    await app.clock.advanceTime(20 * MINUTE_MS);
    await app.sayText('pause');
    expect(app.getWorkout().phase).toBe('paused');
    await app.clock.advanceTime(15 * MINUTE_MS);
    expect(app.getVoice().status).toBe('off');
  });
});
