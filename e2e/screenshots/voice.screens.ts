import type { Localized } from '../../src/domain/language';
import { test } from '../support/fixtures';

const SHORT_COMMANDS: Localized = { en: 'slower', id: 'lebih lambat', zh: '慢一点' };
const LONG_COMMANDS: Localized = {
  en: 'four sets of twelve, speed three, rest one and a half minutes',
  id: 'empat set dua belas kali, tempo tiga, istirahat satu setengah menit',
  zh: '四组每组十二个，速度三秒，休息一分半',
};
const REFUSED_COMMANDS: Localized = { en: 'hold 45 seconds', id: 'tahan 45 detik', zh: '坚持45秒' };
const CHATTER: Localized = { en: 'nice weather today', id: 'bangkunya kosong', zh: '这里有人吗' };

test('listening', async ({ app, page, language }) => {
  await app.turnMicrophoneOn();
  await app.captureScreen('voice-phone');
  await page.evaluate(() => (devControls.fakes.speaker.durationMs = 4000));
  await app.sayCommand(SHORT_COMMANDS[language]);
  await app.captureScreen('voice-speaking');
  await page.evaluate(() => devControls.setEarbudsConnected(true));
  await app.captureScreen('voice-earbuds');
  await app.sayCommand(LONG_COMMANDS[language]);
  await app.advanceTime(4000);
  await app.captureScreen('voice-long-command');
  await app.sayCommand(CHATTER[language]);
  await app.captureScreen('voice-miss');
  await page.evaluate(() => devControls.setCallActive(true));
  await app.captureScreen('voice-call');
});

test('a refused command', async ({ app, language }) => {
  await app.turnMicrophoneOn();
  await app.sayCommand(REFUSED_COMMANDS[language]);
  await app.captureScreen('voice-refused');
});

test('problems', async ({ app, page, language }) => {
  const microphone = page.getByTestId('microphone-button');
  await page.evaluate((voiceLanguage) => {
    devControls.fakes.speaker.languagesWithoutVoice = [voiceLanguage];
    devControls.fakes.emitForeground();
  }, language);
  await app.captureScreen('voice-no-voice');

  await page.evaluate(() => devControls.setPermissionDenied(true));
  await microphone.click();
  await app.captureScreen('voice-denied');

  await page.evaluate(() => {
    devControls.setPermissionDenied(false);
    devControls.fakes.recognizer.speechPermission = 'undetermined';
  });
  await app.advanceTime(8000);
  await microphone.click();
  await app.captureScreen('voice-speech-explanation');

  await app.getButton(app.t('voice.speechExplanation.confirm')).click();
  await page.evaluate(() => devControls.setOffline(true));
  await app.advanceTime(1500);
  await app.captureScreen('voice-offline');

  await microphone.click();
  await page.evaluate(() => (devControls.fakes.recognizer.isInstalled = false));
  await microphone.click();
  await app.captureScreen('voice-unavailable');
});
