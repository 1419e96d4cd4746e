import { expect, type Locator } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The History tab, Workout detail and the summary. */
export class HistoryPage {
  constructor(private readonly app: AppPage) {}

  getWorkoutRows(): Locator {
    return this.app.page.getByTestId('workout-row');
  }

  getSetRows(): Locator {
    return this.app.page.getByTestId('set-row');
  }

  getNotes(): Locator {
    return this.app.getField(this.app.t('history.workout.notes'));
  }

  async openWorkout(index: number): Promise<void> {
    await this.app.openTab('History');
    await this.getWorkoutRows().nth(index).click();
  }

  async openRenameSheet(): Promise<void> {
    await this.app.getButton(new RegExp(`^${this.app.t('history.workout.rename')}`)).click();
  }

  async finishWorkout(): Promise<void> {
    await this.app.getButton(this.app.t('train.commands.finishWorkout')).click();
    await expect(this.app.getText(this.app.t('history.summary.title'))).toBeVisible();
  }
}
