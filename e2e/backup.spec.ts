import { readFileSync } from 'node:fs';
import type { AppPage } from './support/AppPage';
import { BodyPage } from './support/BodyPage';
import { expect, test } from './support/fixtures';
import { createPhoto, GalleryPage } from './support/GalleryPage';
import { HistoryPage } from './support/HistoryPage';
import { SettingsPage } from './support/SettingsPage';

const VALID_FILE = readFileSync('__tests__/backup/fixtures/requiredFieldsOnly.json', 'utf8');

async function reinstallApp(app: AppPage): Promise<void> {
  const { page } = app;
  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  // Leaving the page closes the database file.
  await page.goto('about:blank');
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await app.launch();
}

test('acceptance 10: export, reinstall and import restore workouts and weights', async ({
  app,
}) => {
  const history = new HistoryPage(app);
  const settings = new SettingsPage(app);
  await app.countOneSet();
  await history.finishWorkout();
  await history.getNotes().fill('很好 💪');
  await app.getButton('Save').click();
  await app.openTab('Body');
  await new BodyPage(app).addWeight('80.5');
  await app.openTab('Settings');
  const { name, text } = await settings.exportFile('export');
  expect(name).toBe('repcall-backup-2027-01-10.json');
  await expect(app.getText(/^Last export: 10 Jan 2027/)).toBeVisible();

  await reinstallApp(app);
  await app.openTab('Settings');
  await settings.chooseFile(text.slice(0, -30));
  await expect(app.getSheet()).toContainText('The file is cut off or damaged.');
  await app.closeSheetWith('Done');
  await app.openTab('Body');
  await expect(app.getText(/80\.5/)).toHaveCount(0);
  await app.openTab('History');
  await expect(app.getText('No workouts yet — start one on Train.')).toBeVisible();

  await app.openTab('Settings');
  await settings.chooseFile(text);
  await expect(app.page.getByTestId('import-count')).toHaveText(['Workouts1 new', 'Weights1 new']);
  await app.closeSheetWith('Import');
  await app.openTab('Body');
  await expect(app.getText(/^80\.5/).first()).toBeVisible();
  await history.openWorkout(0);
  await expect(history.getSetRows()).toContainText(['10 reps']);
  await expect(history.getNotes()).toHaveValue('很好 💪');
});

test('a custom exercise and its picture return once after two imports', async ({ app }) => {
  const gallery = new GalleryPage(app);
  const settings = new SettingsPage(app);
  await gallery.openNewExerciseForm('Core');
  await app.getField('Name').fill('Wall sit');
  await gallery.choosePicture(await createPhoto());
  await expect.poll(() => gallery.listPictureFiles()).toHaveLength(1);
  await app.pressButton('save');
  await expect(gallery.getHandle('Wall sit')).toBeVisible();
  await app.launch();
  await app.openTab('Settings');
  const { text } = await settings.exportFile('export');

  await reinstallApp(app);
  expect(await gallery.listPictureFiles()).toEqual([]);
  await app.openTab('Settings');
  await settings.chooseFile(text);
  await app.closeSheetWith('Import');
  await settings.chooseFile(text);
  await expect(app.getSheet()).toContainText('Nothing new to import');
  await app.closeSheetWith('Done');

  await gallery.openCategory('Core');
  await expect(app.getText('Wall sit')).toHaveCount(1);
  await expect(app.page.locator('img[src^="data:image/jpeg;base64,/9j/"]')).toHaveCount(1);
  expect(await gallery.listPictureFiles()).toHaveLength(1);
});

test('a refused or failed import changes nothing, and a re-saved file then applies at once', async ({
  app,
}) => {
  const settings = new SettingsPage(app);
  const retryButton = app.getButton('Choose a file');
  await app.openTab('Settings');
  await settings.chooseFile(VALID_FILE.replace('61.5', '935'));
  await expect(app.getSheet()).toContainText(
    'Weight 1 (id “weight-1”) has a value out of range in “kg”.',
  );

  await settings.chooseFile(VALID_FILE, retryButton);
  await app.setDatabaseFaults({ failsWrites: true });
  await app.pressInSheet('Import');
  await expect(app.getSheet()).toContainText('Check that the phone has free space');
  await app.setDatabaseFaults({ failsWrites: false });

  await settings.chooseFile(`\uFEFF${VALID_FILE.replaceAll('\n', '\r\n')}`, retryButton);
  await expect(app.page.getByTestId('import-count').first()).toHaveText('Workouts2 new');
  await app.pressInSheet('Import');
  await expect(app.page.getByTestId('toast')).toContainText('Cadangan diimpor');
  await expect(app.getOption('lb')).toBeChecked();
});

test('export and import wait for the rest to pause', async ({ app }) => {
  const settings = new SettingsPage(app);
  await app.countOneSet();
  await app.openTab('Settings');
  await expect(settings.getRow('Export backup')).toBeDisabled();
  await expect(settings.getRow('Import backup')).toBeDisabled();
  await app.getButton('Pause').click();
  const { text } = await settings.exportFile('export');
  expect(JSON.parse(text).workouts).toMatchObject([{ name: 'Counter', status: 'finished' }]);
});

test.describe('in Chinese', () => {
  test.use({ language: 'zh' });

  test('the CSV file has a byte-order mark and Chinese names', async ({ app }) => {
    await app.loadSampleData(1, 1);
    await app.openTab('Settings');
    const { name, text } = await new SettingsPage(app).exportFile('exportCsv');
    expect(name).toBe('repcall-sets-2027-01-10.csv');
    expect(text).toMatch(
      /^\uFEFF日期,时间,.*负重（公斤）.*\r\n2027-01-10,07:.*卧推,1,8,,,70,3,24,0,/,
    );
  });
});
