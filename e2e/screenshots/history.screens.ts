import {
  BUNDLED_CATEGORIES,
  BUNDLED_EXERCISES_BY_ID,
} from '../../src/domain/exercises/bundledCatalog';
import { test } from '../support/fixtures';
import { GalleryPage } from '../support/GalleryPage';
import { HistoryPage } from '../support/HistoryPage';

test('a first workout, from the empty history to its summary', async ({ app }) => {
  const history = new HistoryPage(app);
  await app.setDatabaseFaults({ failsReads: true });
  await app.openTab('History');
  await app.captureScreen('history-error');
  await app.setDatabaseFaults({ failsReads: false });
  await app.getButton(app.t('common.retry')).click();
  await app.captureScreen('history-empty');

  await app.openTab('Train');
  await app.countOneSet();
  await app.openTab('History');
  await app.captureScreen('history-in-progress');
  await history.openWorkout(0);
  await app.captureScreen('workout-in-progress');
  await app.getButton(app.t('history.goToTrain')).click();
  await history.finishWorkout();
  await app.captureScreen('summary');
});

test('a long history and its editing', async ({ app }) => {
  const { t } = app;
  const history = new HistoryPage(app);
  await app.loadSampleData();
  await app.openTab('History');
  await app.captureScreen('history');
  await history.getWorkoutRows().nth(9).scrollIntoViewIfNeeded();
  await app.captureScreen('history-scrolled');

  await history.openWorkout(0);
  await app.captureScreen('workout-detail');
  await history.getSetRows().first().click();
  await app.captureScreen('workout-set');
  await app.getField(t('history.set.reps')).fill('1000');
  await app.pressInSheet(t('common.save'));
  await app.captureScreen('workout-set-invalid');
  await app.closeSheetWith(t('history.set.delete'));
  await app.captureScreen('workout-set-deleted');
  await app.getButton(t('common.undo')).click();

  await history.openRenameSheet();
  await app.captureScreen('workout-rename');
  await app.closeSheetWith(t('common.close'));
  await app.getButton(t('history.workout.addExercise')).click();
  await app.captureScreen('workout-add-exercise');
  await app.closeSheetWith(t('common.close'));
  await app.getButton(t('history.workout.delete')).scrollIntoViewIfNeeded();
  await app.captureScreen('workout-detail-end');
  await app.getButton(t('history.workout.delete')).click();
  await app.captureScreen('workout-delete');
  await app.closeSheetWith(t('common.cancel'));

  await app.pressButton('back');
  await history.openWorkout(1);
  await history.getSetRows().first().click();
  await app.captureScreen('workout-set-per-side');
});

test('progress and a new best', async ({ app, language }) => {
  const history = new HistoryPage(app);
  const gallery = new GalleryPage(app);
  await app.loadSampleData();
  await gallery.openCategory(BUNDLED_CATEGORIES[0].names[language]);
  await gallery.openRow(BUNDLED_EXERCISES_BY_ID.get('bench-press')!.names[language]);
  await history.getSetRows().last().scrollIntoViewIfNeeded();
  await app.captureScreen('exercise-progress');

  await app.getButton(app.t('common.start')).click();
  await app.getButton(app.t('common.increase', { name: app.t('common.parameters.reps') })).click();
  await app.countOneSet();
  await app.getButton(app.t('train.commands.skipRest')).click();
  await app.advanceToPhase('work');
  await app.advanceTime(10_000);
  await history.finishWorkout();
  await app.captureScreen('summary-new-best');
});
