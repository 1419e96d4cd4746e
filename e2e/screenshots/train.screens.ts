import { test } from '../support/fixtures';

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
