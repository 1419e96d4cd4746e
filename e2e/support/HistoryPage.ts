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

  getField(label: string): Locator {
    return this.app.page.getByRole('textbox', { name: label, exact: true });
  }

  getNotes(): Locator {
    return this.getField(this.app.t('history.workout.notes'));
  }

  async openWorkout(index: number): Promise<void> {
    await this.app.openTab('History');
    await this.getWorkoutRows().nth(index).click();
  }

  async openRenameSheet(): Promise<void> {
    await this.app.getButton(new RegExp(`^${this.app.t('history.workout.rename')}`)).click();
  }

  async pressInSheet(name: string): Promise<void> {
    await this.app.getSheet().getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button of the topmost sheet, and waits until no sheet is left. */
  async closeSheetWith(name: string): Promise<void> {
    await this.pressInSheet(name);
    await expect(this.app.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }

  async goBack(): Promise<void> {
    await this.app.getButton(this.app.t('common.back')).click();
  }

  /** Counts the first set of whatever Train has loaded, and returns during its rest. */
  async countOneSet(): Promise<void> {
    await this.app.getButton(this.app.t('train.commands.startCounting')).click();
    await this.app.advanceToPhase('rest');
  }

  async finishWorkout(): Promise<void> {
    await this.app.getButton(this.app.t('train.commands.finishWorkout')).click();
    await expect(this.app.getText(this.app.t('history.summary.title'))).toBeVisible();
  }

  async setDatabaseFaults(faults: { failsReads?: boolean; failsWrites?: boolean }): Promise<void> {
    await this.app.page.evaluate(
      (changes) => void Object.assign(devControls.fakes.databaseFaults, changes),
      faults,
    );
  }

  /** Changes stored data behind the app, so the app must be launched again afterwards. */
  async executeSql(sql: string): Promise<void> {
    await this.app.page.evaluate(
      async (statements) => (await devControls.fakes.openConnection()).execAsync(statements),
      sql,
    );
  }
}
