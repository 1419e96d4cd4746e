import { EARBUD_ROUTE_MS } from './simulatedLibraries';
import {
  IS_ANDROID,
  startListeningPhone,
  startSimulatedPhone,
  type SimulatedPhone,
} from './startSimulatedPhone';

async function startPhoneWithEarbuds() {
  const phone = await startSimulatedPhone();
  phone.setEarbudsConnected(true);
  await phone.tapMicrophone();
  await phone.waitUntil(() => phone.device.isRecognizing);
  return phone;
}

async function countToRep(phone: SimulatedPhone, repIndex: number) {
  phone.pressButtons({ type: 'startCounting' });
  await phone.waitUntil(() => phone.getWorkout().progress.repIndex === repIndex);
}

describe('playback', () => {
  it('plays with the silent switch on, mixed with music and in the background', async () => {
    const phone = await startSimulatedPhone();
    await countToRep(phone, 1);
    for (const [mode] of phone.modules.audio.setAudioModeAsync.mock.calls) {
      expect(mode).toMatchObject({
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: true,
      });
    }
    expect(phone.modules.audio.setAudioModeAsync).toHaveBeenCalled();
  });

  it('keeps the session active after a sound, so that a tick does not end recognition', async () => {
    const { players } = await startSimulatedPhone();
    expect(players.map(({ options }) => options)).toEqual(
      Array(4).fill({ keepAudioSessionActive: true }),
    );
  });

  it('gives every cue of a 120 s rest on time with the screen locked', async () => {
    const phone = await startListeningPhone();
    phone.lockScreen();
    await phone.sayText('count 1, rest 2 minutes, start');
    await phone.waitUntil(() => phone.getWorkout().phase === 'rest');
    const { startMs } = phone.getWorkout().interval;
    await phone.advanceTime(121_000);

    const [tickPlayer] = phone.players;
    const toRestSec = (timeMs: number) => Math.round((timeMs - startMs) / 1000);
    const cues = phone.utterances.filter(({ timeMs }) => toRestSec(timeMs) > 5);
    expect(cues.map(({ timeMs }) => toRestSec(timeMs))).toEqual([30, 60, 90, 120, 121]);
    expect(tickPlayer.playTimesMs.map(toRestSec)).toEqual([115, 116, 117, 118, 119]);
    expect(phone.isSilenceLooping()).toBe(true);
    await phone.sayText('pause');
    expect(phone.getWorkout().phase).toBe('paused');
  });

  it('releases everything when nothing counts and the microphone is off', async () => {
    const phone = await startPhoneWithEarbuds();
    await countToRep(phone, 1);
    await phone.sayText('stop');
    await phone.tapMicrophone();
    await phone.advanceTime(5000);
    expect(phone.device).toMatchObject({
      isServiceRunning: false,
      isEarbudRouteActive: false,
      isMicrophoneOpen: false,
      isRecognizing: false,
    });
    expect(phone.isSilenceLooping()).toBe(false);
    expect(phone.modules.audio.setIsAudioActiveAsync.mock.calls).toEqual(
      IS_ANDROID ? [] : [[false]],
    );
  });
});

describe('routes', () => {
  it('starts recognition only once the earbud route is active', async () => {
    const phone = await startSimulatedPhone();
    phone.setEarbudsConnected(true);
    await phone.tapMicrophone();
    await phone.waitUntil(() => phone.modules.recognition.start.mock.calls.length > 0);
    expect(phone.device.isEarbudRouteActive).toBe(true);
    expect(phone.getVoice().route).toBe('earbuds');
    expect(phone.toastStore.getState().toast).toBeNull();
  });

  it('falls back to the phone on disconnect, and returns on reconnect', async () => {
    const phone = await startPhoneWithEarbuds();
    phone.setEarbudsConnected(false);
    await phone.advanceTime(500);
    expect(phone.getVoice().route).toBe('phone');
    expect(phone.device.isRecognizing).toBe(true);
    expect(phone.isSilenceLooping()).toBe(true);

    phone.setEarbudsConnected(true);
    await phone.advanceTime(EARBUD_ROUTE_MS + 500);
    expect(phone.getVoice().route).toBe('earbuds');
    expect(phone.device.isRecognizing).toBe(true);
  });

  it('keeps the background audio running when earbuds disconnect with the microphone off', async () => {
    const phone = await startSimulatedPhone();
    phone.setEarbudsConnected(true);
    await countToRep(phone, 1);
    phone.setEarbudsConnected(false);
    await phone.advanceTime(100);
    expect(phone.isSilenceLooping()).toBe(true);
  });

  it('leaves the earbud microphone for "Use phone microphone"', async () => {
    const phone = await startPhoneWithEarbuds();
    await phone.settingsStore.getState().changeSetting('usesPhoneMicrophone', true);
    await phone.advanceTime(2000);
    expect(phone.device).toMatchObject({ isEarbudRouteActive: false, isRecognizing: true });
    expect(phone.modules.recognition.start.mock.lastCall?.[0].iosCategory).toMatchObject({
      categoryOptions: ['allowBluetoothA2DP', 'defaultToSpeaker', 'mixWithOthers'],
    });
  });
});

describe('calls', () => {
  it('pauses for a call, and restores the earbuds and the listening afterwards', async () => {
    const phone = await startPhoneWithEarbuds();
    await countToRep(phone, 7);
    phone.setCallActive(true);
    await phone.advanceTime(30_000);
    expect(phone.getWorkout().phase).toBe('paused');
    expect(phone.getSpokenTexts().at(-1)).toBe('7');
    expect(phone.device.isRecognizing).toBe(false);

    phone.setCallActive(false);
    await phone.advanceTime(2000);
    expect(phone.device).toMatchObject({
      isEarbudRouteActive: true,
      isRecognizing: true,
      isMicrophoneOpen: !IS_ANDROID,
    });
    expect(phone.isSilenceLooping()).toBe(true);
    expect(phone.toastStore.getState().toast).toBeNull();
  });

  it('finds on return to the foreground that a call ended without an event', async () => {
    const phone = await startListeningPhone();
    phone.setCallActive(true);
    await phone.advanceTime(5000);
    phone.setCallActive(false, { sendsEvent: false });
    await phone.returnToForeground();
    expect(phone.getWorkout().isCallActive).toBe(false);
    expect(phone.getVoice().status).toBe('listening');
  });
});

if (IS_ANDROID) {
  it('sets the audio mode only at launch, since it cancels the earbud route', async () => {
    const phone = await startPhoneWithEarbuds();
    await countToRep(phone, 1);
    await phone.tapMicrophone();
    await phone.advanceTime(5000);
    expect(phone.modules.audio.setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  it('adds the microphone type to the service only once the microphone is on', async () => {
    const phone = await startSimulatedPhone({ language: 'zh' });
    await countToRep(phone, 1);
    await phone.tapMicrophone();
    expect(phone.modules.workoutAudio.startWorkoutService.mock.calls).toEqual([
      ['训练进行中', '正在为你计数和计时', false],
      ['训练进行中', '正在聆听你的口令', true],
    ]);
  });

  it('uses the phone microphone when the earbud route is not confirmed in 5 s', async () => {
    const phone = await startSimulatedPhone();
    phone.device.confirmsEarbudRoute = false;
    phone.setEarbudsConnected(true);
    await phone.tapMicrophone();
    await phone.advanceTime(4900);
    expect(phone.getVoice().status).toBe('starting');
    await phone.advanceTime(500);
    expect(phone.getVoice()).toMatchObject({ status: 'listening', route: 'phone' });
  });

  it('counts on when the service is refused, and starts it on return to the foreground', async () => {
    const phone = await startSimulatedPhone();
    jest.spyOn(console, 'warn').mockImplementation(jest.fn());
    phone.modules.workoutAudio.startWorkoutService.mockRejectedValueOnce(new Error('Not allowed'));
    await countToRep(phone, 2);
    expect(phone.device.isServiceRunning).toBe(false);
    await phone.returnToForeground();
    expect(phone.device.isServiceRunning).toBe(true);
  });

  it('polls for calls before API 31, also after the session is released', async () => {
    const phone = await startSimulatedPhone({ androidApiLevel: 30 });
    await countToRep(phone, 2);
    phone.setCallActive(true, { sendsEvent: false });
    await phone.advanceTime(500);
    expect(phone.getWorkout().phase).toBe('paused');
    await phone.advanceTime(10_000);
    phone.setCallActive(false, { sendsEvent: false });
    await phone.advanceTime(500);
    expect(phone.getWorkout().isCallActive).toBe(false);
  });
} else {
  it('sets the same category as the recogniser, so that a start changes no route', async () => {
    const { modules } = await startListeningPhone();
    expect(modules.recognition.setCategoryIOS.mock.lastCall?.[0]).toEqual(
      modules.recognition.start.mock.lastCall?.[0].iosCategory,
    );
  });

  it('keeps the input open while the recogniser is stopped for a sentence', async () => {
    const phone = await startListeningPhone();
    await phone.sayText('count 12');
    expect(phone.device).toMatchObject({ isRecognizing: false, isMicrophoneOpen: true });
  });
}
