import { expect, type Locator } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The food guide and the training week. */
export class GuidesPage {
  constructor(private readonly app: AppPage) {}

  /** `dayOffset` is 0 for today. */
  getDay(dayOffset: number): Locator {
    return this.app.page.getByTestId('day-card').nth(dayOffset);
  }

  /** The exercises of the strip on Train. */
  getStripChips(): Locator {
    const name = this.app.t('common.tabs.Exercises');
    return this.app.page.getByRole('radiogroup', { name }).getByRole('radio');
  }

  async openGuide(route: 'FoodGuide' | 'TrainingWeek'): Promise<void> {
    await this.app.openTab('Body');
    await this.app.page
      .getByRole('button', { name: this.app.t(`body.links.${route}.title`) })
      .click();
    await expect(this.getDay(0)).toBeVisible();
  }
}
