import { BODY_METRICS } from '../../src/domain/body/chart/series';
import { BodyPage } from '../support/BodyPage';
import { test } from '../support/fixtures';

test('first visit and every prompt', async ({ app, page }) => {
  const { t } = app;
  const body = new BodyPage(app);
  await app.setDatabaseFaults({ failsReads: true });
  await app.openTab('Body');
  await app.captureScreen('body-error');
  await app.setDatabaseFaults({ failsReads: false });
  await app.getButton(t('common.retry')).click();
  await app.captureScreen('body-welcome');
  await body.openEntries('weight');
  await app.captureScreen('body-entries-empty');
  await app.pressButton('back');

  await app.getButton(t('body.add.weight')).click();
  await app.getField(t('body.kinds.weight')).fill('935');
  await app.pressButton('save');
  await app.captureScreen('body-weight-invalid');
  await app.getField(t('body.kinds.weight')).fill('84');
  await app.saveSheet();
  await app.getText(t('body.step', { number: 2 })).scrollIntoViewIfNeeded();
  await app.captureScreen('body-missing-height');
  await body.addHeight('180');
  await app.getOption(t('body.metrics.ffmi')).click();
  await app.captureScreen('body-missing-shape');

  await app.getButton(t('body.prompts.missingShape.action')).click();
  await app.getOption(t('settings.sexes.f')).click();
  await app.captureScreen('body-shapes-female');
  await app.getOption(t('settings.sexes.m')).click();
  await body.selectShape(22);
  await app.captureScreen('body-shapes-male');
  await app.pressButton('save');
  await app.captureScreen('body-missing-birth-date');

  await app.getButton(t('body.prompts.missingBirthDate.action')).click();
  await app.captureScreen('body-birth-date');
  await body.chooseDate('1995-06-01', t('settings.birthDate'));
  await app.saveSheet();
  await app.captureScreen('body-one-point');
  await body.addWeight('92');
  await app.captureScreen('body-outdated-shape');
});

test('two years of entries', async ({ app, page }) => {
  const { t } = app;
  const body = new BodyPage(app);
  await app.loadSampleData(0);
  await app.openTab('Body');
  await app.captureScreen('body-verdict');
  await app.getButton(/^FFMI:/).click();
  await app.captureScreen('body-explanation');
  await app.getButton(t('common.close')).click();

  await app.getOption(t('body.chart.periods.oneMonth')).click();
  await body.getPlot().click();
  await app.captureScreen('body-chart-touched');
  await app.getOption(t('body.chart.periods.all')).click();
  for (const metric of BODY_METRICS) {
    await app.getOption(t(`body.metrics.${metric}`)).click();
    await app.captureScreen(`body-chart-${metric}`);
  }
  await app.getText(t('body.disclaimer')).scrollIntoViewIfNeeded();
  await app.captureScreen('body-links');

  for (const kind of ['weight', 'shape'] as const) {
    await body.openEntries(kind);
    await app.captureScreen(`body-entries-${kind}`);
    await app.pressButton('back');
  }
  await app.getButton(t('body.add.weight')).click();
  await app.getOption(t('common.units.lb')).click();
  await app.getField(t('body.kinds.weight')).fill('176');
  await app.captureScreen('body-weight-form');
  await app.saveSheet();
  await body.openEntries('height');
  await page.getByRole('button', { name: /2026/ }).first().click();
  await app.getField(t('body.form.feet')).fill('9');
  await app.pressButton('save');
  await app.captureScreen('body-height-feet');
});

test('ten years of daily weights', async ({ app }) => {
  const { t } = app;
  const body = new BodyPage(app);
  const weightsKg = Array.from({ length: 3653 }, (_, day) =>
    Number((88 - day / 400 + 5 * Math.sin(day / 260) + 0.5 * Math.sin(day * 1.7)).toFixed(1)),
  );
  await body.insertDailyWeights('2026-12-01', weightsKg);
  await app.openTab('Body');
  await body.addHeight('178');
  await app.getButton(t('body.prompts.missingShape.action')).click();
  await body.selectShape(10);
  await app.pressButton('save');
  await app.getOption(t('body.chart.periods.all')).click();
  await app.captureScreen('body-chart-ten-years');
  await app.getOption(t('body.chart.periods.oneMonth')).click();
  await app.captureScreen('body-chart-empty');
});

test('under 18', async ({ app }) => {
  const { t } = app;
  const body = new BodyPage(app);
  await app.openTab('Body');
  await body.enterMeasurements('62', '168', 22);
  await app.getButton(t('body.prompts.missingBirthDate.action')).click();
  await body.chooseDate('2011-06-01', t('settings.birthDate'));
  await app.saveSheet();
  await app.captureScreen('body-minor');
});
