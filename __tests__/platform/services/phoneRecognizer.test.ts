import {
  IS_ANDROID,
  startListeningPhone,
  startSimulatedPhone,
  type SimulatedPhone,
} from './startSimulatedPhone';

const getStartOptions = (phone: SimulatedPhone) =>
  phone.modules.recognition.start.mock.calls.map(([options]) => options);

it('starts a continuous session that keeps music and speech audible', async () => {
  const phone = await startListeningPhone();
  expect(getStartOptions(phone)).toEqual([
    {
      lang: 'en-US',
      continuous: true,
      interimResults: true,
      maxAlternatives: 3,
      contextualStrings: expect.objectContaining({ length: 100 }),
      requiresOnDeviceRecognition: !IS_ANDROID,
      iosCategory: {
        category: 'playAndRecord',
        mode: 'default',
        categoryOptions: [
          'allowBluetooth',
          'allowBluetoothA2DP',
          'defaultToSpeaker',
          'mixWithOthers',
        ],
      },
    },
  ]);
  expect(phone.modules.recognition.requestSpeechRecognizerPermissionsAsync).not.toHaveBeenCalled();
});

it('shows the denial when the microphone prompt is refused', async () => {
  const phone = await startSimulatedPhone();
  phone.device.hasMicrophonePermission = false;
  await phone.tapMicrophone();
  expect(phone.getVoice().status).toBe('denied');
  expect(getStartOptions(phone)).toEqual([]);
});

it('stays silent through "nomatch" with "no-speech", and through empty results', async () => {
  const phone = await startListeningPhone();
  for (let count = 0; count < 20; count++) {
    await phone.advanceTime(5000);
    phone.emitRecognitionEvent('result', { isFinal: count % 2 === 0, results: [] });
    phone.emitRecognitionEvent('nomatch');
    phone.failRecognition('no-speech');
  }
  await phone.advanceTime(500);
  expect(phone.getSpokenTexts()).toEqual([]);
  expect(phone.device.isRecognizing).toBe(true);
});

if (IS_ANDROID) {
  it('Android 13: applies one final result per utterance, once each', async () => {
    const phone = await startListeningPhone();
    for (let count = 0; count < 2; count++) {
      await phone.waitUntil(() => phone.device.isRecognizing);
      phone.emitResult('slow', false);
      phone.emitResult('slower', false);
      phone.emitResult('slower', true);
    }
    await phone.advanceTime(3000);
    expect(phone.getWorkout().parameters.speedSec).toBe(3);
  });

  it('Android 12: restarts after the "end" that follows each final result', async () => {
    const phone = await startListeningPhone({ androidApiLevel: 31 });
    phone.pressButtons({ type: 'startCounting' });
    await phone.waitUntil(() => phone.getWorkout().progress.repIndex === 1);
    for (let repIndex = 1; repIndex <= 8; repIndex++) {
      await phone.waitUntil(() => phone.getWorkout().progress.repIndex === repIndex);
      phone.emitResult(String(repIndex), true);
      phone.device.isRecognizing = false;
      phone.emitRecognitionEvent('end');
      await phone.advanceTime(250);
      expect(phone.device.isRecognizing).toBe(true);
    }
    await phone.sayText('pause');
    expect(phone.getWorkout().phase).toBe('paused');
  });

  it('ignores the "client" error that follows an abort', async () => {
    const phone = await startListeningPhone();
    await phone.sayText('count 12');
    phone.emitRecognitionEvent('error', { error: 'client' });
    await phone.advanceTime(3000);
    expect(phone.getSpokenTexts()).toEqual(['Count 12']);
  });

  it('tries the alternate Mandarin tag', async () => {
    const phone = await startListeningPhone({ language: 'zh' });
    phone.failRecognition('language-not-supported');
    await phone.advanceTime(500);
    expect(getStartOptions(phone).map(({ lang }) => lang)).toEqual(['zh-CN', 'cmn-Hans-CN']);
  });

  it('reports a phone without a recognition service', async () => {
    const phone = await startSimulatedPhone();
    phone.modules.recognition.isRecognitionAvailable.mockReturnValue(false);
    await phone.tapMicrophone();
    expect(phone.getVoice().status).toBe('unavailable');
  });

  it('deletes the empty recordings of earlier sessions, and nothing else', async () => {
    const phone = await startSimulatedPhone({
      cacheFileNames: ['temp_1f2e.pcm', 'repcall-backup.json'],
    });
    expect([...phone.cacheFiles]).toEqual(['repcall-backup.json']);
  });
} else {
  it('iOS 17: takes a command from one growing transcript without finals', async () => {
    const phone = await startListeningPhone();
    phone.pressButtons({ type: 'startCounting' });
    let transcript = '3 to 1';
    for (let repIndex = 1; repIndex <= 8; repIndex++) {
      await phone.waitUntil(() => phone.getWorkout().progress.repIndex === repIndex);
      transcript += ` ${repIndex}`;
      phone.emitResult(transcript, false);
    }
    phone.emitResult(`${transcript} count`, false);
    await phone.advanceTime(400);
    phone.emitResult(`${transcript} count six`, false);
    await phone.advanceTime(1000);
    expect(phone.getWorkout().session?.lastSet?.repsDone).toBe(8);
    expect(phone.getWorkout().parameters.reps).toBe(6);
  });

  it('iOS 18: takes a command after a synthesised final and a text reset', async () => {
    const phone = await startListeningPhone();
    for (const text of ['Nice weather', 'Nice weather', 'Nice weather']) await phone.sayText(text);
    phone.emitResult(' Count', false);
    phone.emitResult(' Count 15', false);
    await phone.advanceTime(1000);
    phone.emitResult(' Count 15', true);
    await phone.advanceTime(3000);
    expect(phone.getSpokenTexts().filter((text) => text === 'Count 15')).toHaveLength(1);
  });

  it('restarts after the start failure that omits "end"', async () => {
    const phone = await startSimulatedPhone();
    phone.modules.recognition.start.mockImplementationOnce(() =>
      phone.emitRecognitionEvent('error', { error: 'audio-capture' }),
    );
    await phone.tapMicrophone();
    await phone.advanceTime(2000);
    expect(phone.device.isRecognizing).toBe(true);
  });

  it('explains, then asks for speech recognition for a language without an on-device model', async () => {
    const phone = await startSimulatedPhone({ language: 'id' });
    await phone.tapMicrophone();
    expect(
      phone.modules.recognition.requestSpeechRecognizerPermissionsAsync,
    ).not.toHaveBeenCalled();
    phone.getVoice().confirmSpeechExplanation();
    await phone.advanceTime(500);
    expect(getStartOptions(phone)).toEqual([
      expect.objectContaining({ lang: 'id-ID', requiresOnDeviceRecognition: false }),
    ]);
    expect(phone.device.isRecognizing).toBe(true);
  });

  it('stops and explains when the language changes to one without an on-device model', async () => {
    const phone = await startListeningPhone();
    await phone.settingsStore.getState().changeSetting('language', 'id');
    await phone.advanceTime(500);
    expect(phone.getVoice()).toMatchObject({ status: 'off', isSpeechExplanationVisible: true });
    expect(phone.device.isRecognizing).toBe(false);
  });
}
