import { expect, test } from './support/fixtures';
import { GalleryPage } from './support/GalleryPage';

/** Long enough for the app to finish a spoken reply and to listen again. */
const REPLY_DURATION_MS = 4000;

test.beforeEach(async ({ app }) => {
  await app.turnMicrophoneOn();
  await app.sayCommand('count 1, start');
  await app.advanceToPhase('rest');
  await app.getButton('Pause').click();
  await app.advanceTime(REPLY_DURATION_MS);
});

test('"finish workout" closes an open sheet and shows the summary', async ({ app }) => {
  await app.getButton('Sets: 3').click();
  await app.sayCommand('finish workout');
  await expect(app.getText('Workout done')).toBeVisible();
  await app.waitForSheetsToClose();
});

test('the figures of one set of one rep are in the singular', async ({ app }) => {
  await app.getButton('Finish').click();
  await expect(app.getText('Set')).toBeVisible();
  await expect(app.getText('Rep')).toBeVisible();
});

test('"start" on the summary keeps the notes and shows the counter', async ({ app, page }) => {
  await app.sayCommand('finish workout');
  await app.advanceTime(REPLY_DURATION_MS);
  await app.getField('Notes').fill('Felt strong');
  await app.sayCommand('start');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.openTab('History');
  await page.getByTestId('workout-row').nth(1).click();
  await expect(app.getField('Notes')).toHaveValue('Felt strong');
});

test('"finish workout" leaves a sheet with unsaved input open, and offers Undo', async ({
  app,
  page,
}) => {
  await app.openTab('Body');
  await app.getButton('Add weight').click();
  await app.getField('Weight').fill('81');
  await app.sayCommand('finish workout');
  await expect(page.getByTestId('toast')).toContainText('Workout saved in History');
  await app.getButton('Undo').click();
  await expect(app.getField('Weight')).toHaveValue('81');
  await app.saveSheet();
  await app.openTab('History');
  await expect(app.getText('In progress')).toBeVisible();
});

test('"finish workout" leaves a screen with unsaved input open', async ({ app, page }) => {
  await new GalleryPage(app).openNewExerciseForm('Core');
  await app.getField('Name').fill('Wall sit');
  await app.sayCommand('finish workout');
  await expect(page.getByTestId('toast')).toContainText('Workout saved in History');
  await expect(app.getField('Name')).toHaveValue('Wall sit');
});
