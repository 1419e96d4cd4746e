import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const getMicrophone = ({ page }: AppPage) => page.getByTestId('microphone-button');
const getCaption = ({ page }: AppPage) => page.getByTestId('voice-caption');
const getPhase = ({ page }: AppPage) => page.getByTestId('counter-phase');

/** Needs a paused clock, so that the next rep cannot come by itself. */
async function advanceToRep(app: AppPage, repIndex: number) {
  await app.advanceToPhase('work');
  while ((await app.getSpokenTexts()).at(-1) !== String(repIndex)) await app.advanceTime(1000);
}

test('acceptance 2: "count 20" is echoed and shown', async ({ app, page }) => {
  await app.turnMicrophoneOn();
  await app.sayCommand('count twenty');
  await expect(page.getByTestId('counter-value')).toHaveText('20');
  await expect(getCaption(app)).toContainText('“count twenty”');
  await expect(getCaption(app)).toContainText('Count 20');
  expect(await app.getSpokenTexts()).toEqual(['Count 20']);
});

test('acceptance 3: "count 6" at rep 8 of 20 ends the set with 8 reps', async ({ app, page }) => {
  await app.turnMicrophoneOn();
  await app.pauseClock();
  await app.sayCommand('count 20, start');
  await advanceToRep(app, 8);
  await app.sayCommand('count 6');
  await page.clock.resume();
  await expect(getPhase(app)).toHaveText('Rest');
  await app.openTab('History');
  await expect(app.getText(/1 set · 8 reps/)).toBeVisible();
});

test('acceptance 4: with the microphone denied, a hint shows and the buttons work', async ({
  app,
  page,
}) => {
  await page.evaluate(() => devControls.setPermissionDenied(true));
  await getMicrophone(app).click();
  await expect(getMicrophone(app)).toHaveAccessibleName(/permission denied/);
  await app.getButton('Start').click();
  await app.advanceToPhase('rest');
  await app.getButton('Skip rest').click();
  await app.advanceToPhase('work');
  await expect(page.getByTestId('counter-detail')).toContainText('set 2 of 3');
  await expect(
    page.getByRole('link', { name: /Microphone access is off.*Open settings/ }),
  ).toBeVisible();
});

test.describe('in Chinese', () => {
  test.use({ language: 'zh' });

  test('acceptance 11: commands are recognised in Chinese', async ({ app, page }) => {
    await app.turnMicrophoneOn();
    await app.sayCommand('深蹲，三组每组八个，开始');
    await app.advanceToPhase('work');
    await expect(page.getByRole('heading', { name: '深蹲' })).toBeVisible();
    await app.sayCommand('暂停');
    await expect(getPhase(app)).toHaveText(app.t('train.phases.paused'));
    expect((await app.getSpokenTexts())[0]).toContain('每组 8 次');
    const starts = await page.evaluate(() => devControls.fakes.recognizer.getStarts());
    expect(new Set(starts.map(({ languageTag }) => languageTag))).toEqual(new Set(['zh-CN']));
  });
});

test('earbuds are used while connected, and the controls never move', async ({ app, page }) => {
  const getControlBox = () => app.getButton('Increase Count').boundingBox();
  const initialBox = await getControlBox();
  await page.evaluate(() => devControls.setEarbudsConnected(true));
  await app.turnMicrophoneOn();
  await expect(getMicrophone(app)).toHaveAccessibleName(/earbuds/);
  await expect(getCaption(app)).toHaveText('Listening through your earbuds');

  await page.evaluate(() => devControls.setEarbudsConnected(false));
  await expect(page.getByTestId('toast')).toContainText('Switched to the phone microphone.');
  await expect(getMicrophone(app)).toHaveAccessibleName(/phone microphone/);

  await app.sayCommand(
    'could you please set the count to twelve and then rest for one and a half minutes',
  );
  await expect(getCaption(app)).toContainText('Rest 1:30');
  expect(await getControlBox()).toEqual(initialBox);
});

test('a call pauses the set, and "resume" continues with the next rep', async ({ app, page }) => {
  await app.turnMicrophoneOn();
  await app.pauseClock();
  await app.sayCommand('start');
  await advanceToRep(app, 2);
  await page.evaluate(() => devControls.setCallActive(true));
  await app.advanceTime(5000);
  await expect(getCaption(app)).toContainText('Waiting for the call to end');

  await page.evaluate(() => devControls.setCallActive(false));
  await app.advanceTime(5000);
  await expect(getPhase(app)).toHaveText('Paused for call');
  await app.sayCommand('resume');
  await app.advanceTime(5500);
  expect((await app.getSpokenTexts()).slice(-3)).toEqual(['2', '1', '3']);
});

test('offline shows a toast, leaves the buttons working and recovers', async ({ app, page }) => {
  await app.turnMicrophoneOn();
  await page.evaluate(() => devControls.setOffline(true));
  await expect(page.getByTestId('toast')).toContainText('offline');
  await app.getButton('Increase Count').click();
  await expect(page.getByTestId('counter-value')).toHaveText('11');

  await page.evaluate(() => devControls.setOffline(false));
  await app.sayCommand('count 15');
  await expect(page.getByTestId('counter-value')).toHaveText('15');
});

test('the iOS speech prompt is explained first', async ({ app, page }) => {
  await page.evaluate(() => (devControls.fakes.recognizer.speechPermission = 'undetermined'));
  await getMicrophone(app).click();
  await expect(app.getSheet()).toContainText('Apple’s speech service');
  await app.getButton('Continue').click();
  await expect(getMicrophone(app)).toHaveAccessibleName(/^Listening/);
});
