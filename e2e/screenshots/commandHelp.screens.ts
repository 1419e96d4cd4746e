import { test } from '../support/fixtures';

test('the voice commands sheet', async ({ app }) => {
  const { t } = app;
  await app.getButton(t('voice.caption.help')).click();
  await app.captureScreen('command-help');
  await app.getText(t('commandHelp.commands.finishWorkout.title')).scrollIntoViewIfNeeded();
  await app.captureScreen('command-help-end');
});
