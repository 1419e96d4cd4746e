import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import type { AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';

async function startExercise(app: AppPage, exerciseId: string) {
  const exercise = BUNDLED_EXERCISES.find(({ id }) => id === exerciseId)!;
  await app.turnMicrophoneOn();
  await app.sayCommand(exercise.names[app.language]);
  await app.advanceTime(4000);
}

test('plain counter in every phase', async ({ app }) => {
  const { t } = app;
  await app.captureScreen('train-idle');
  await app.getButton(t('train.commands.startCounting')).click();
  await app.captureScreen('train-read-back');
  await app.advanceToPhase('work');
  await app.advanceTime(13_000);
  await app.captureScreen('train-work');
  await app.getButton(t('train.commands.pauseCounting')).click();
  await app.captureScreen('train-paused');
  await app.getButton(t('train.commands.resumeCounting')).click();
  await app.advanceToPhase('rest');
  await app.advanceTime(17_000);
  await app.captureScreen('train-rest');
  await app.openTab('Exercises');
  await app.captureScreen('workout-bar');
  await app.launch();
  await app.captureScreen('train-recovery');
});

test('an exercise with its strip, load and direct entry', async ({ app, page }) => {
  const { t } = app;
  await startExercise(app, 'overhead-triceps-extension');
  await app.captureScreen('train-exercise');
  await app.getButton(t('train.addLoad')).click();
  await app.captureScreen('train-load-entry');
  await app.getSheet().getByRole('radio', { name: '20', exact: true }).click();
  await app.getButton(new RegExp(`^${t('common.parameters.restSec')}: `)).click();
  await app.getSheet().getByLabel(t('train.entry.minutes')).fill('20');
  await app
    .getSheet()
    .getByRole('button', { name: t('common.done') })
    .click();
  await app.captureScreen('train-entry-error');
  await app.getButton(t('common.close')).click();

  await app.getButton(t('train.commands.startCounting')).click();
  await app.advanceToPhase('work');
  await app.advanceTime(10_000);
  await app.getButton(t('train.commands.advanceSet')).click();
  await app.advanceTime(15_000);
  await app.captureScreen('train-exercise-rest');
  await app.setDatabaseFaults({ failsWrites: true });
  await app.getButton(t('train.commands.skipRest')).click();
  await app.captureScreen('train-write-failed');
});

test('a timed exercise on each side', async ({ app }) => {
  await startExercise(app, 'side-plank');
  await app.captureScreen('train-timed-idle');
  await app.getButton(app.t('train.commands.startCounting')).click();
  await app.advanceToPhase('work');
  await app.advanceTime(8000);
  await app.captureScreen('train-timed-work');
});

test('a database that does not open', async ({ app, page }) => {
  await app.executeSql('PRAGMA user_version = 999');
  await page.reload();
  await app.getButton(app.t('common.retry')).waitFor();
  await app.captureScreen('startup-error');
});
