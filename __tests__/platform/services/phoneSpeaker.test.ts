import type { Language } from '../../../src/domain/language';
import { IS_ANDROID, startSimulatedPhone } from './startSimulatedPhone';

it.each<[Language, string]>([
  ['en', 'en-US'],
  ['id', 'id-ID'],
  ['zh', 'zh-CN'],
])('speaks %s with the tag that the platform accepts', async (language, iosTag) => {
  const phone = await startSimulatedPhone({ language });
  phone.pressButtons({ type: 'startCounting' });
  expect(phone.utterances).toEqual([
    expect.objectContaining({ language: IS_ANDROID ? language : iosTag }),
  ]);
});

it('initialises the engine at launch', async () => {
  const phone = await startSimulatedPhone();
  expect(phone.modules.speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

it('does not end a sentence at the late stop callback of the one that it replaced', async () => {
  const phone = await startSimulatedPhone();
  const { speaker } = phone.services;
  const handleEnd = jest.fn();
  void speaker.speak('first', 'en');
  void speaker.speak('second', 'en').then(handleEnd);
  await phone.advanceTime(100);
  expect(handleEnd).not.toHaveBeenCalled();
  await phone.advanceTime(1000);
  expect(handleEnd).toHaveBeenCalled();
});

it.each<[Language, string[], boolean]>([
  ['id', ['in-ID'], true],
  ['id', ['id'], true],
  ['id', ['en-IN', 'hi-IN'], false],
  ['zh', ['cmn-CN'], true],
  ['zh', ['zh-HK', 'yue-HK'], false],
  ['en', [], false],
])('judges the %s voice among %j as %s', async (language, voiceTags, expected) => {
  const phone = await startSimulatedPhone();
  phone.device.voiceTags = voiceTags;
  expect(await phone.services.speaker.hasVoice(language)).toBe(expected);
});

it('falls back to beeps when the engine has been shut down', async () => {
  const phone = await startSimulatedPhone();
  phone.modules.speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  await phone.returnToForeground();
  expect(phone.getVoice().isVoiceMissing).toBe(true);
});
