import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type {} from '../../dev/devControls';
import type { Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import type { TabParamList } from '../../src/routes';
import { auditScreen } from './auditScreen';

/** Long enough for a sheet or a screen transition to end. */
const ANIMATION_SETTLE_MS = 500;

/** `pauseAt` rejects a time that has passed by the moment it arrives. */
const PAUSE_LEAD_MS = 1500;

/** The running app, as a test drives it. */
export class AppPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly fontScale: number,
    private readonly screenshotDirectory: string,
  ) {
    this.t = createI18n(language).t;
  }

  /** Starts the app. A second call is a kill and a relaunch: only stored data survives it. */
  async launch(): Promise<void> {
    await this.page.goto(`/?fontScale=${this.fontScale}`);
    await expect(this.page.getByTestId('counter')).toBeVisible({ timeout: 120_000 });
  }

  async loadSampleData(workoutCount?: number, setsPerWorkout?: number): Promise<void> {
    await this.page.evaluate((counts) => devControls.loadSampleData(...counts), [
      workoutCount,
      setsPerWorkout,
    ] as const);
    await this.launch();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A segment or a chip. */
  getOption(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Ignores the tabs and stacked screens that stay mounted behind the visible one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** The topmost sheet. */
  getSheet(): Locator {
    return this.page.getByRole('dialog').last();
  }

  async pressButton(key: 'back' | 'done' | 'edit' | 'save'): Promise<void> {
    await this.getButton(this.t(`common.${key}`)).click();
  }

  async pressInSheet(name: string): Promise<void> {
    await this.getSheet().getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button of the topmost sheet, and waits until no sheet is left. */
  async closeSheetWith(name: string): Promise<void> {
    await this.pressInSheet(name);
    await this.waitForSheetsToClose();
  }

  async saveSheet(): Promise<void> {
    await this.closeSheetWith(this.t('common.save'));
  }

  async waitForSheetsToClose(): Promise<void> {
    await expect(this.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }

  async openTab(tab: keyof TabParamList): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tab}`) }).click();
  }

  /** Fires every timer on the way. Time also passes at its normal rate between calls. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.page.clock.runFor(durationMs);
  }

  /** Stops the natural flow of time, so that cue times do not depend on the machine's load. */
  async pauseClock(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  }

  /** Advances in small steps until the ring shows `phase`. */
  async advanceToPhase(phase: 'idle' | 'work' | 'rest'): Promise<void> {
    const phaseLabel = this.page.getByTestId('counter-phase');
    while ((await phaseLabel.textContent()) !== this.t(`train.phases.${phase}`))
      await this.advanceTime(500);
  }

  /** Counts the first set of whatever Train has loaded, and returns during its rest. */
  async countOneSet(): Promise<void> {
    await this.getButton(this.t('train.commands.startCounting')).click();
    await this.advanceToPhase('rest');
  }

  async turnMicrophoneOn(): Promise<void> {
    await this.page.getByTestId('microphone-button').click();
    await this.page.waitForFunction(() => devControls.isListening());
  }

  /** Waits until the app listens, then delivers `transcript` as a final result. */
  async sayCommand(transcript: string): Promise<void> {
    while (!(await this.page.evaluate((text) => devControls.emitTranscript(text), transcript))) {
      await this.advanceTime(200);
    }
  }

  async getSpokenTexts(): Promise<string[]> {
    return this.page.evaluate(() => devControls.getUtterances().map(({ text }) => text));
  }

  async setDatabaseFaults(faults: { failsReads?: boolean; failsWrites?: boolean }): Promise<void> {
    await this.page.evaluate(
      (changes) => void Object.assign(devControls.fakes.databaseFaults, changes),
      faults,
    );
  }

  /** Changes stored data behind the app, so the app must be launched again afterwards. */
  async executeSql(sql: string): Promise<void> {
    await this.page.evaluate(
      async (statements) => (await devControls.fakes.openConnection()).execAsync(statements),
      sql,
    );
  }

  /** Saves a screenshot, and fails the test at its end if the screen has an audit fault. */
  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.waitForFunction(() => {
      // A lazy image far below the fold would never load.
      for (const image of document.images) image.loading = 'eager';
      return [...document.images].every((image) => image.complete);
    });
    await this.page.screenshot({ path: path.join(this.screenshotDirectory, `${name}.png`) });
    expect.soft(await auditScreen(this.page), `Audit of ${name}`).toEqual([]);
  }
}
