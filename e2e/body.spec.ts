import type { AppPage } from './support/AppPage';
import { BodyPage } from './support/BodyPage';
import { expect, test } from './support/fixtures';

const TODAY = '2027-01-10';

async function openBodyTab(app: AppPage): Promise<BodyPage> {
  await app.openTab('Body');
  return new BodyPage(app);
}

test('acceptance 8: 180 cm, 80 kg, male, 18 % is healthy', async ({ app, page }) => {
  const body = await openBodyTab(app);
  await body.enterMeasurements('80', '180', 18);
  await expect(page.getByTestId('body-verdict')).toHaveText('Healthy');

  await app.launch();
  await app.openTab('Body');
  await expect(page.getByTestId('body-verdict')).toHaveText('Healthy');
  await expect(app.getButton('BMI: 24.7')).toBeVisible();
  await expect(app.getButton('FFMI: 20.2')).toBeVisible();
  await expect(app.getText('Body figures are estimates, not medical advice.')).toBeVisible();
});

test('acceptance 9: 1M plots the last 30 days, in pounds too', async ({ app, page }) => {
  const body = new BodyPage(app);
  const weightsKg = Array.from({ length: 730 }, (_, index) => 80 + (729 - index) / 10);
  await body.insertDailyWeights(TODAY, weightsKg);
  await app.openTab('Body');
  const readout = page.getByTestId('chart-readout');

  await app.getOption('All').click();
  await expect(body.getPlot()).toHaveAccessibleName('Weight chart, 730 points');
  await app.getOption('1M').click();
  await expect(body.getPlot()).toHaveAccessibleName('Weight chart, 30 points');
  await body.getPlot().click({ position: { x: 2, y: 80 } });
  await expect(readout).toHaveText(/82\.9 kg.*12 Dec 2026/);

  await app.openTab('Settings');
  await app.getOption('lb').click();
  await app.openTab('Body');
  await expect(readout).toHaveText(/176\.4 lb.*10 Jan 2027/);

  const box = (await body.getPlot().boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + 80);
  await page.mouse.down();
  await page.mouse.move(box.x + 2, box.y + 80, { steps: 10 });
  await page.mouse.up();
  await expect(readout).toHaveText(/182\.8 lb.*12 Dec 2026/);
});

test('bad input gets a message at its field and saves nothing', async ({ app, page }) => {
  const body = await openBodyTab(app);
  await app.getButton('Add your weight').click();
  const message = app.getSheet().getByRole('alert');

  await app.getField('Weight').fill('935');
  await app.pressButton('save');
  await expect(message).toHaveText('Enter a value from 20.0 kg to 400.0 kg.');
  await app.getField('Weight').fill('abc');
  await expect(message).toHaveText('Enter a number, such as 72.5.');
  await app.getField('Weight').fill('93,5');
  await body.chooseDate('2027-01-11');
  await app.pressButton('save');
  await expect(message).toHaveText('The date can’t be in the future.');

  await body.chooseDate(TODAY);
  await app.saveSheet();
  await expect(page.getByTestId('latest-weight')).toHaveText('93.5');
  await expect(app.getText('93.5 kg · 1 entry')).toBeVisible();
});

test('typed input survives a failed save and an accidental close', async ({ app, page }) => {
  await app.openTab('Body');
  await app.getButton('Add your weight').click();
  await app.getField('Weight').fill('81');

  await app.setDatabaseFaults({ failsWrites: true });
  await app.pressButton('save');
  await expect(page.getByTestId('toast')).toContainText('Couldn’t save');
  await app.getButton('Close').click();
  await app.getButton('Keep editing').click();

  await app.setDatabaseFaults({ failsWrites: false });
  await app.saveSheet();
  await expect(page.getByTestId('latest-weight')).toHaveText('81.0');
});

test('pounds, feet and inches read back unchanged', async ({ app, page }) => {
  await app.openTab('Body');
  await app.getButton('Add your weight').click();
  await app.getOption('lb').click();
  await app.getField('Weight').fill('233');
  await app.saveSheet();
  await app.getButton('Add your height').click();
  await app.getField('Feet').fill('5');
  await app.getField('Inches').fill('11');
  await app.saveSheet();

  await app.openTab('Settings');
  await app.getOption('kg').click();
  await expect(page.getByTestId('latest-weight')).toHaveText('105.7');
  await app.getOption('lb').click();
  await app.openTab('Body');
  await expect(page.getByTestId('latest-weight')).toHaveText('233.0');
  await expect(app.getText('5 ft 11 in · 1 entry')).toBeVisible();
});

test('a weight can be edited, deleted and restored', async ({ app, page }) => {
  const body = await openBodyTab(app);
  await body.addWeight('82', '2027-01-01');
  await body.addWeight('80');
  await body.openEntries('weight');

  await app.getButton('Edit 80.0 kg, Sun, 10 Jan 2027').click();
  await app.getField('Weight').fill('79.5');
  await body.chooseDate('2027-01-09');
  await app.saveSheet();
  await app.getButton('Delete 79.5 kg, Sat, 9 Jan 2027').click();
  await expect(app.getButton(/^Edit /)).toHaveCount(1);
  await app.getButton('Undo').click();
  await expect(app.getButton(/^Edit /)).toHaveCount(2);

  await app.pressButton('back');
  await expect(page.getByTestId('latest-weight')).toHaveText('79.5');
  await expect(app.getText('−2.5 kg since 1 Jan')).toBeVisible();
});

test('editing a shape and deleting a height update the result', async ({ app, page }) => {
  const body = await openBodyTab(app);
  await body.enterMeasurements('80', '180', 18);
  await body.openEntries('shape');
  await app.getButton(/^Edit 18% body fat/).click();
  await app.getOption('Female').click();
  await body.selectShape(40);
  await app.pressButton('save');
  await expect(app.getButton(/^Edit /)).toHaveAccessibleName(/40% body fat/);
  await app.pressButton('back');
  await expect(page.getByTestId('body-verdict')).toHaveText('Excess fat');

  await body.openEntries('height');
  await app.getButton(/^Delete 180 cm/).click();
  await expect(app.getText('No entries yet')).toBeVisible();
  await app.pressButton('back');
  await expect(app.getButton('Add your height')).toBeVisible();
});

test('the verdict waits for a birth date, and later for a new shape', async ({ app, page }) => {
  const body = await openBodyTab(app);
  await body.enterMeasurements('80', '180', 22);
  await app.getButton('Add your birth date').click();
  await body.chooseDate('1995-06-01', 'Birth date');
  await app.saveSheet();
  await expect(page.getByTestId('body-verdict')).toHaveText('Body fat a bit high');

  await body.addWeight('90');
  await expect(page.getByTestId('body-verdict')).toBeHidden();
  await app.getButton('Update your body shape').click();
  await body.selectShape(27);
  await app.pressButton('save');
  await expect(page.getByTestId('body-verdict')).toHaveText('Excess fat');
});

for (const timezoneId of ['Africa/Johannesburg', 'Pacific/Pitcairn']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a weight dated 5 October is plotted on 5 October', async ({ app, page }) => {
      const body = new BodyPage(app);
      await body.insertDailyWeights('2026-10-05', [80]);
      await app.openTab('Body');
      await app.getOption('1Y').click();
      await expect(page.getByTestId('chart-readout')).toContainText('5 Oct 2026');
    });
  });
}
