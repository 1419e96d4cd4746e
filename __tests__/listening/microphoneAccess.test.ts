import { createAppWithMicrophoneOn, createListeningApp } from './createListeningApp';

async function createDeniedApp() {
  const app = await createListeningApp();
  const openSystemSettings = jest.spyOn(app.services.appLifecycle, 'openSystemSettings');
  app.recognizer.setPermissionDenied(true);
  await app.tapMicrophone();
  return { ...app, openSystemSettings };
}

it('asks for nothing before the first tap on the microphone', async () => {
  const app = await createListeningApp();
  const requestPermission = jest.spyOn(app.recognizer, 'requestMicrophonePermission');
  await app.countToRep(2);
  app.services.emitForeground();
  await app.clock.advanceTime(1000);
  expect(requestPermission).not.toHaveBeenCalled();
});

it('explains a denial, and stays in the app', async () => {
  const app = await createDeniedApp();
  expect(app.getVoice().status).toBe('denied');
  expect(app.audioSession.getRequest()).toBeNull();
  expect(app.getToast()?.message).toContain('Allow the microphone');
  expect(app.openSystemSettings).not.toHaveBeenCalled();
});

it('opens the system settings at a second tap that is refused too', async () => {
  const app = await createDeniedApp();
  await app.tapMicrophone();
  expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('clears the denial, without listening, once it is lifted in the system settings', async () => {
  const app = await createDeniedApp();
  app.recognizer.setPermissionDenied(false);
  app.services.emitForeground();
  await app.clock.advanceTime(0);
  expect(app.getVoice().status).toBe('off');
});

it('turns off when the recogniser reports a revoked permission', async () => {
  const app = await createAppWithMicrophoneOn();
  app.recognizer.setPermissionDenied(true);
  expect(app.getVoice().status).toBe('denied');
});

it('finds a revoked permission on return to the foreground', async () => {
  const app = await createAppWithMicrophoneOn();
  app.recognizer.closeSilently();
  app.recognizer.setPermissionDenied(true);
  app.services.emitForeground();
  await app.clock.advanceTime(0);
  expect(app.getVoice().status).toBe('denied');
});

it('does not ask for the microphone on a phone without a recogniser', async () => {
  const app = await createListeningApp();
  const requestPermission = jest.spyOn(app.recognizer, 'requestMicrophonePermission');
  app.recognizer.isInstalled = false;
  await app.tapMicrophone();
  expect(app.getVoice().status).toBe('unavailable');
  expect(app.getToast()?.message).toContain('speech service');
  expect(requestPermission).not.toHaveBeenCalled();
});

it('stays off when it is tapped again while the permission is pending', async () => {
  const app = await createListeningApp();
  app.getVoice().toggleMicrophone();
  expect(app.getVoice().status).toBe('starting');
  await app.tapMicrophone();
  expect(app.getVoice().status).toBe('off');
  expect(app.recognizer.getStarts()).toEqual([]);
});

it('discards an utterance in progress when it is turned off', async () => {
  const app = await createAppWithMicrophoneOn();
  await app.sayText('count 5', false);
  await app.tapMicrophone();
  await app.clock.advanceTime(5000);
  expect(app.voiceCommands).toEqual([]);
  expect(app.recognizer.isListening()).toBe(false);
});

describe('the iOS speech permission', () => {
  async function createExplainingApp() {
    const app = await createListeningApp();
    app.recognizer.speechPermission = 'undetermined';
    await app.tapMicrophone();
    return app;
  }

  it('is explained before it is requested', async () => {
    const app = await createExplainingApp();
    expect(app.getVoice().isSpeechExplanationVisible).toBe(true);
    expect(app.recognizer.speechPermission).toBe('undetermined');
    app.getVoice().confirmSpeechExplanation();
    await app.clock.advanceTime(0);
    expect(app.getVoice()).toMatchObject({
      status: 'listening',
      isSpeechExplanationVisible: false,
    });
  });

  it('is not requested when the explanation is dismissed', async () => {
    const app = await createExplainingApp();
    app.getVoice().dismissSpeechExplanation();
    await app.clock.advanceTime(0);
    expect(app.getVoice()).toMatchObject({ status: 'off', isSpeechExplanationVisible: false });
    expect(app.recognizer.speechPermission).toBe('undetermined');
  });

  it('is named when it is refused', async () => {
    const app = await createExplainingApp();
    app.recognizer.speechPermission = 'denied';
    app.getVoice().confirmSpeechExplanation();
    await app.clock.advanceTime(0);
    expect(app.getVoice()).toMatchObject({ status: 'denied', problem: 'speechDenied' });
  });
});
