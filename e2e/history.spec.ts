import { expect, test } from './support/fixtures';
import { GalleryPage } from './support/GalleryPage';
import { HistoryPage } from './support/HistoryPage';

test('acceptance 12: sets on three consecutive days show a streak of 3', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.openTab('History');
  await expect(app.getText('No workouts yet — start one on Train.')).toBeVisible();

  for (const date of ['2027-01-10', '2027-01-11', '2027-01-12']) {
    await app.page.clock.setSystemTime(`${date}T20:00:00+07:00`);
    await app.openTab('Train');
    await app.countOneSet();
    await history.finishWorkout();
    await app.getButton('Save').click();
  }

  await expect(app.page.getByTestId('streak')).toContainText('3day streak');
  await expect(app.page.getByRole('img', { name: /: trained$/ })).toHaveCount(2);
  await expect(app.getText('3 workouts · 30 reps')).toBeVisible();
});

test('the summary keeps its name and notes through Continue workout and Back', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.countOneSet();
  await history.finishWorkout();
  await history.openRenameSheet();
  await app.getField('Name').fill('Quick one');
  await app.saveSheet();
  await history.getNotes().fill('Misheard');
  await app.getButton('Continue workout').click();

  await app.countOneSet();
  await history.finishWorkout();
  await expect(history.getSetRows()).toHaveCount(2);
  await expect(history.getNotes()).toHaveValue('Misheard');
  await history.getNotes().fill('Two sets after all');
  await app.pressButton('back');
  await expect(history.getNotes()).toHaveCount(0);

  await app.launch();
  await history.openWorkout(0);
  await expect(app.getText('Quick one')).toBeVisible();
  await expect(history.getNotes()).toHaveValue('Two sets after all');
});

test('an open workout is listed as in progress and is read-only', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.countOneSet();
  await app.openTab('History');
  await expect(history.getWorkoutRows()).toContainText(['In progress']);
  await history.openWorkout(0);
  await expect(history.getSetRows()).toContainText(['10 reps']);
  await expect(app.getButton('Delete workout')).toHaveCount(0);
  await app.getButton('Go to Train').click();
  await expect(app.page.getByTestId('counter-phase')).toHaveText('Rest');
});

test('sets are edited, added and deleted, and the list follows', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.loadSampleData(3, 2);
  await app.openTab('Settings');
  await app.getOption('lb').click();
  await history.openWorkout(0);

  await history.getSetRows().first().click();
  await app.getField('Reps').fill('1000');
  await app.pressInSheet('Save');
  await expect(app.getText('Enter a whole number from 1 to 999.')).toBeVisible();
  await app.getField('Reps').fill('6');
  await app.getField('Weight').fill('137,5');
  await app.saveSheet();

  await app.getButton('Add set: Bench press').click();
  await app.closeSheetWith('Add set');
  await app.getButton('Add exercise').click();
  await app.getField('Search exercises').fill('deadl');
  await app.pressInSheet('Deadlift');
  await app.getField('Reps').fill('5');
  await app.closeSheetWith('Add set');
  const expectedSets = ['6 reps × 137.5 lb', '6 reps × 137.5 lb', '18 reps', '5 reps'];
  await expect(history.getSetRows()).toContainText(expectedSets);

  await history.getSetRows().nth(2).click();
  await app.closeSheetWith('Delete set');
  await app.getButton('Undo').click();
  await expect(history.getSetRows()).toContainText(expectedSets);
  await history.getSetRows().nth(2).click();
  await app.closeSheetWith('Delete set');

  await app.pressButton('back');
  await expect(history.getWorkoutRows().first()).toContainText(
    'Bench press, Deadlift3 sets · 17 reps',
  );
});

test('deleting a workout, or its only set, asks first and updates the streak', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.loadSampleData(3, 1);
  await history.openWorkout(2);
  await app.getButton('Delete workout').click();
  await app.closeSheetWith('Cancel');
  await app.getButton('Delete workout').click();
  await app.closeSheetWith('Delete workout');
  await expect(history.getWorkoutRows()).toHaveCount(2);

  await history.openWorkout(1);
  await history.getSetRows().click();
  await app.pressInSheet('Delete set');
  await app.closeSheetWith('Delete workout');
  await expect(history.getWorkoutRows()).toHaveCount(1);
  await expect(app.page.getByTestId('streak')).toContainText('1day streak');
});

test('notes that cannot be saved are not lost without a question', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.loadSampleData(1);
  await history.openWorkout(0);
  await app.setDatabaseFaults({ failsWrites: true });
  await history.getNotes().fill('Sore shoulder');
  await app.pressButton('back');
  await expect(app.page.getByTestId('toast')).toContainText('Couldn’t save');
  await app.closeSheetWith('Keep editing');

  await app.setDatabaseFaults({ failsWrites: false });
  await app.pressButton('back');
  await history.openWorkout(0);
  await expect(history.getNotes()).toHaveValue('Sore shoulder');
});

test('scrolling loads older pages', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.loadSampleData(45);
  await app.openTab('History');
  await expect(async () => {
    await history.getWorkoutRows().last().scrollIntoViewIfNeeded();
    await expect(app.getText('October 2026')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('exercise detail shows progress, and the summary marks a set that beats it', async ({
  app,
}) => {
  const history = new HistoryPage(app);
  const gallery = new GalleryPage(app);
  await app.loadSampleData(20);
  await gallery.openCategory('Chest');
  await gallery.openRow('Bench press');
  const progress = app.page.getByTestId('exercise-progress');
  await expect(progress).toContainText('Best set · 10 Jan 20278 reps × 70 kg');
  await expect(progress).toContainText('Top weight, last 4 workouts');
  await expect(history.getSetRows()).toHaveCount(3);

  await app.getButton('Start').click();
  await app.getButton('Increase Count').click();
  await app.countOneSet();
  await history.finishWorkout();
  await expect(history.getSetRows()).toContainText([/9 reps × 70 kg.*New best/]);
});
