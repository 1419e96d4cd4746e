import { createAppWithMicrophoneOn, createListeningApp } from './createListeningApp';

describe('routes', () => {
  it('listens through earbuds that are already connected, without a notice', async () => {
    const app = await createListeningApp();
    app.audioSession.setEarbudsConnected(true);
    await app.tapMicrophone();
    expect(app.getVoice()).toMatchObject({ status: 'listening', route: 'earbuds' });
    expect(app.getToast()).toBeNull();
  });

  it('falls back to the phone and returns, with a notice each time', async () => {
    const app = await createAppWithMicrophoneOn();
    app.audioSession.setEarbudsConnected(true);
    app.audioSession.setEarbudsConnected(false);
    expect(app.getVoice().route).toBe('phone');
    expect(app.getToast()?.message).toBe('Switched to the phone microphone.');
    app.audioSession.setEarbudsConnected(true);
    expect(app.getVoice().route).toBe('earbuds');
    expect(app.getToast()?.message).toBe('Switched to your earbud microphone.');
  });

  it('restarts a session that dies without "end" when earbuds connect', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(2);
    app.recognizer.omitsEnd = true;
    app.recognizer.closeSilently();
    app.audioSession.setEarbudsConnected(true);
    await app.clock.advanceTime(1000);
    app.recognizer.emitTranscript('pause');
    expect(app.getWorkout().phase).toBe('paused');
  });

  it('leaves the earbuds when "Use phone microphone" is turned on', async () => {
    const app = await createAppWithMicrophoneOn();
    app.audioSession.setEarbudsConnected(true);
    await app.settingsStore.getState().changeSetting('usesPhoneMicrophone', true);
    await app.clock.advanceTime(0);
    expect(app.getVoice().route).toBe('phone');
    expect(app.recognizer.getStarts().at(-1)?.usesPhoneMicrophone).toBe(true);
  });
});

describe('the audio session', () => {
  it('is not acquired while nothing counts and the microphone is off', async () => {
    const app = await createListeningApp();
    app.pressButtons({ type: 'changeRepCount', value: 5 });
    expect(app.audioSession.getRequest()).toBeNull();
  });

  it('is held without a microphone while counting, with a translated notification', async () => {
    const app = await createListeningApp('id');
    await app.countToRep(1);
    expect(app.audioSession.getRequest()).toMatchObject({
      input: null,
      notification: { title: 'Latihan sedang berlangsung' },
    });
  });

  it('is released only after the closing sentence has ended', async () => {
    const app = await createListeningApp();
    app.pressButtons(
      { type: 'changeRepCount', value: 1 },
      { type: 'changeSetCount', value: 1 },
      { type: 'startCounting' },
    );
    await app.waitUntil(() => app.audioSession.getRequest() === null);
    expect(app.getSpokenTexts().at(-1)).toContain('last set');
    expect(app.speaker.isSpeaking()).toBe(false);
  });

  it('is released during a pause with the microphone off', async () => {
    const app = await createListeningApp();
    await app.countToRep(1);
    app.pressButtons({ type: 'pauseCounting' });
    await app.clock.advanceTime(5000);
    expect(app.audioSession.getRequest()).toBeNull();
  });

  it('gives up the microphone as soon as it is turned off', async () => {
    const app = await createAppWithMicrophoneOn();
    expect(app.audioSession.getRequest()?.input).toBe('earbuds');
    await app.tapMicrophone();
    expect(app.audioSession.getRequest()?.input).toBeNull();
    await app.clock.advanceTime(2000);
    expect(app.audioSession.getRequest()).toBeNull();
  });

  it('listens again when the microphone is turned back on before the release', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.tapMicrophone();
    await app.tapMicrophone();
    await app.clock.advanceTime(5000);
    expect(app.audioSession.getRequest()?.input).toBe('earbuds');
    expect(app.recognizer.isListening()).toBe(true);
  });
});

describe('calls', () => {
  it('pauses silently at rep 7, and continues with a countdown and 8 on "resume"', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.countToRep(7);
    const spokenCount = app.getSpokenTexts().length;
    app.audioSession.setCallActive(true);
    await app.clock.advanceTime(60_000);
    expect(app.getVoice().status).toBe('inCall');
    expect(app.recognizer.isListening()).toBe(false);

    app.audioSession.setCallActive(false);
    await app.clock.advanceTime(10_000);
    expect(app.getWorkout().phase).toBe('paused');
    expect(app.getSpokenTexts()).toHaveLength(spokenCount);

    await app.sayText('resume');
    await app.waitUntil(() => app.getWorkout().progress.repIndex === 8);
    expect(app.getSpokenTexts().slice(-3)).toEqual(['2', '1', '8']);
  });

  it('does not announce the idle timeout into a long call', async () => {
    const app = await createAppWithMicrophoneOn();
    app.audioSession.setCallActive(true);
    await app.clock.advanceTime(20 * 60_000);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  it('listens again after a call that outlasts the idle timeout', async () => {
    const app = await createAppWithMicrophoneOn();
    app.audioSession.setCallActive(true);
    await app.clock.advanceTime(20 * 60_000);
    app.audioSession.setCallActive(false);
    await app.clock.advanceTime(1000);
    expect(app.recognizer.isListening()).toBe(true);
  });
});

describe('without a Chinese voice', () => {
  async function createAppWithoutVoice() {
    const app = await createListeningApp();
    app.speaker.languagesWithoutVoice = ['zh'];
    await app.settingsStore.getState().changeSetting('language', 'zh');
    await app.clock.advanceTime(0);
    return app;
  }

  it('beeps the countdown and the reps, and explains how to install one', async () => {
    const app = await createAppWithoutVoice();
    await app.countToRep(0);
    expect(app.getToast()?.message).toContain('安装中文语音');
    await app.waitUntil(() => app.getWorkout().progress.repIndex === 2);
    expect(app.audioSession.getSounds().map(({ name }) => name)).toEqual([
      'beep',
      'beep',
      'beep',
      'start',
      'beep',
      'beep',
    ]);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  it('speaks again once the voice is installed', async () => {
    const app = await createAppWithoutVoice();
    expect(app.getVoice().isVoiceMissing).toBe(true);
    app.speaker.languagesWithoutVoice = [];
    app.services.emitForeground();
    await app.clock.advanceTime(0);
    await app.countToRep(1);
    expect(app.getVoice().isVoiceMissing).toBe(false);
    expect(app.getSpokenTexts().at(-1)).toBe('1');
  });
});
