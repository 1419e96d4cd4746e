import { BodyPage } from './support/BodyPage';
import { expect, test } from './support/fixtures';
import { GalleryPage } from './support/GalleryPage';
import { SettingsPage } from './support/SettingsPage';

test('every setting survives a relaunch', async ({ app }) => {
  await app.openTab('Settings');
  await app.getOption('lb').click();
  await app.getButton('Increase Countdown').click();
  await app.getButton('Increase Reminders').click();
  await app.page.getByRole('switch', { name: 'Use phone microphone' }).click();
  await app.getOption('Female').click();
  await new BodyPage(app).chooseDate('1992-06-15', 'Birth date');
  await app.getOption('中文').click();
  await expect(app.page.getByRole('heading', { name: '设置' })).toBeVisible();

  await app.launch();
  await app.page.getByRole('tab', { name: '设置' }).click();
  for (const option of ['中文', '磅', '女']) await expect(app.getOption(option)).toBeChecked();
  for (const text of ['4 秒', '45 秒', '1992年6月15日'])
    await expect(app.getText(text)).toBeVisible();
  await expect(app.page.getByRole('switch')).toBeChecked();
});

test('a new countdown length applies to the next set', async ({ app }) => {
  await app.openTab('Settings');
  await app.getButton('Increase Countdown').click();
  await expect(app.getText('4 s')).toBeVisible();
  await app.openTab('Train');
  await app.getButton('Start').click();
  await app.advanceToPhase('work');
  expect((await app.getSpokenTexts()).slice(1, 5)).toEqual(['4', '3', '2', '1']);
});

test('a setting that cannot be saved says so and keeps its value', async ({ app }) => {
  await app.openTab('Settings');
  await app.setDatabaseFaults({ failsWrites: true });
  await app.getOption('lb').click();
  await expect(app.page.getByTestId('toast')).toContainText('Couldn’t save');
  await expect(app.getOption('kg')).toBeChecked();
});

test('a deleted built-in exercise is restored', async ({ app }) => {
  const gallery = new GalleryPage(app);
  const restoreRow = new SettingsPage(app).getRow('Restore built-in exercises');
  await gallery.openCategory('Legs');
  await app.pressButton('edit');
  await gallery.deleteRow('Squats');

  await app.launch();
  await app.openTab('Settings');
  await expect(restoreRow).toContainText('Brings back 1 deleted item');
  await restoreRow.click();
  await expect(restoreRow).toBeDisabled();
  await gallery.openCategory('Legs');
  await expect(app.getText('Squats')).toBeVisible();
});

test('Privacy names the speech service, and Licences shows licence texts', async ({ app }) => {
  const settings = new SettingsPage(app);
  await app.openTab('Settings');
  await settings.getRow('Privacy').click();
  await expect(app.getText(/speech service.*may send that audio/)).toBeVisible();
  await app.getButton('Back').click();
  await settings.getRow('Licences').click();
  await settings.getRow('@expo-google-fonts/inter').click();
  await expect(app.getText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
