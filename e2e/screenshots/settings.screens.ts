import { test } from '../support/fixtures';
import { SettingsPage } from '../support/SettingsPage';

test('settings, privacy and licences', async ({ app }) => {
  const { t } = app;
  const settings = new SettingsPage(app);
  await app.openTab('Settings');
  await app.captureScreen('settings');
  await app.getOption(t('settings.sexes.f')).click();
  await settings.getRow(t('settings.birthDate')).click();
  await app.page.getByLabel(t('settings.birthDate'), { exact: true }).fill('1992-06-15');
  await settings.getRow(`${t('settings.birthDate')}:`).click();
  await app.captureScreen('settings-profile');
  await settings.getRow(t('settings.licences.title')).scrollIntoViewIfNeeded();
  await app.captureScreen('settings-end');
  await settings.getRow(t('settings.privacy.title')).click();
  await app.captureScreen('privacy');
  await app.pressButton('back');
  await settings.getRow(t('settings.licences.title')).click();
  await settings.getRow('@expo/vector-icons').click();
  await app.captureScreen('licences');
  await app.pressButton('back');

  await app.openTab('Train');
  await app.countOneSet();
  await app.openTab('Settings');
  await app.getText(t('backup.unavailable')).scrollIntoViewIfNeeded();
  await app.captureScreen('settings-during-rest');
});

test('export and import', async ({ app }) => {
  const { t } = app;
  const settings = new SettingsPage(app);
  await app.loadSampleData();
  await app.openTab('Settings');
  const { text } = await settings.exportFile('export');
  await settings.chooseFile(text);
  await app.captureScreen('import-up-to-date');
  await app.closeSheetWith(t('common.done'));

  await settings.chooseFile(text.replace(/"kg":[\d.]+/, '"kg":935'));
  await app.captureScreen('import-refused');
  await app.closeSheetWith(t('common.done'));

  await app.executeSql(`DELETE FROM workouts WHERE rowid > 12; DELETE FROM weights;
    UPDATE workouts SET updated_at = 0 WHERE rowid < 3`);
  await settings.chooseFile(text);
  await app.getButton(t('backup.preview.confirm')).waitFor();
  await app.captureScreen('import-preview');

  // The import waits at its first write, which keeps the progress on screen.
  await app.page.evaluate(async () => {
    const connection = await devControls.fakes.openConnection();
    Object.getPrototypeOf(connection).runAsync = () => new Promise(() => undefined);
  });
  await app.pressInSheet(t('backup.preview.confirm'));
  await app.captureScreen('import-progress');
});
