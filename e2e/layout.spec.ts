import { BUNDLED_EXERCISES } from '../src/domain/exercises/bundledCatalog';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const [LONGEST_NAME] = BUNDLED_EXERCISES.map(({ names }) => names.id).sort(
  (left, right) => right.length - left.length,
);

test.describe('at 200 % text, 320 pt wide, with the longest Indonesian name', () => {
  test.use({ language: 'id', fontScale: 2, viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app }) => {
    await app.turnMicrophoneOn();
    await app.sayCommand(LONGEST_NAME);
    await app.getButton(app.t('train.commands.startCounting')).click();
    await app.advanceToPhase('work');
    await app.getButton(app.t('train.commands.pauseCounting')).click();
  });

  test('text wraps', async ({ page }) => {
    const heading = page.getByRole('heading', { name: LONGEST_NAME });
    expect(
      await heading.evaluate((element) => element.scrollHeight - element.clientHeight),
    ).toBeLessThanOrEqual(1);
    expect(await auditScreen(page)).toEqual([]);
  });

  test('every control is reachable', async ({ page }) => {
    const buttons = await page.getByRole('button', { disabled: false }).all();
    expect(buttons.length).toBeGreaterThan(15);
    // A trial click scrolls to the control, and fails if anything covers it.
    for (const button of buttons) await button.click({ trial: true });
  });
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a sheet opens and closes', async ({ app }) => {
    await app.getButton('Count: 10').click();
    await app.getSheet().getByRole('radio', { name: '12' }).click();
    await app.waitForSheetsToClose();
    await expect(app.getButton('Count: 12')).toBeVisible();
  });
});
