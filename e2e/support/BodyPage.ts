import type { Locator } from '@playwright/test';
import type { EntryKind } from '../../src/domain/body/bodyHistory';
import type { LocalDate } from '../../src/domain/localDate';
import type { AppPage } from './AppPage';

/** The Body tab and its screens, as a test drives them. */
export class BodyPage {
  constructor(private readonly app: AppPage) {}

  /** Call it before the Body tab first opens, since the tab caches what it reads. */
  async insertDailyWeights(lastDate: LocalDate, weightsKg: number[]): Promise<void> {
    await this.app.page.evaluate(
      async (parameters) => {
        const connection = await devControls.fakes.openConnection();
        await connection.runAsync(
          `INSERT INTO weights (id, date, kg, updated_at)
           SELECT 'daily-' || key, date(?, -key || ' days'), value, 0 FROM json_each(?)`,
          parameters,
        );
      },
      [lastDate, JSON.stringify([...weightsKg].reverse())],
    );
  }

  getPlot(): Locator {
    return this.app.page.getByRole('slider');
  }

  async chooseDate(date: LocalDate, label: string = this.app.t('body.date')): Promise<void> {
    const { page } = this.app;
    const input = page.getByLabel(label, { exact: true });
    if (!(await input.isVisible())) await this.app.getButton(new RegExp(`^${label}:`)).click();
    await input.fill(date);
  }

  async addWeight(text: string, date?: LocalDate): Promise<void> {
    const { t } = this.app;
    await this.app.getButton(t('body.add.weight')).click();
    await this.app.getField(t('body.kinds.weight')).fill(text);
    if (date) await this.chooseDate(date);
    await this.app.saveSheet();
  }

  /** Answers the prompt for a missing height. */
  async addHeight(centimeters: string): Promise<void> {
    const { t } = this.app;
    await this.app.getButton(t('body.prompts.missingHeight.action')).click();
    await this.app.getField(t('body.kinds.height')).fill(centimeters);
    await this.app.saveSheet();
  }

  /** Selects a picture on the open shape picker. */
  async selectShape(bodyFatPercent: number): Promise<void> {
    const name = this.app.t('body.shapes.bodyFat', { percent: `${bodyFatPercent}%` });
    await this.app.page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  }

  /** Goes through the three steps of a first visit, as a man. */
  async enterMeasurements(weight: string, height: string, bodyFatPercent: number): Promise<void> {
    await this.addWeight(weight);
    await this.addHeight(height);
    await this.app.getButton(this.app.t('body.prompts.missingShape.action')).click();
    await this.selectShape(bodyFatPercent);
    await this.app.pressButton('save');
  }

  async openEntries(kind: EntryKind): Promise<void> {
    const title = this.app.t(`body.entries.titles.${kind}`);
    await this.app.page.getByRole('button', { name: title }).click();
  }
}
