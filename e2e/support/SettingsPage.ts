import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The Settings tab, with its export and import. */
export class SettingsPage {
  constructor(private readonly app: AppPage) {}

  /** A row's accessible name starts with `label` and continues with its description. */
  getRow(label: string): Locator {
    return this.app.page.getByRole('button', { name: label });
  }

  async exportFile(kind: 'export' | 'exportCsv'): Promise<{ name: string; text: string }> {
    const downloadEvent = this.app.page.waitForEvent('download');
    await this.getRow(this.app.t(`backup.${kind}`)).click();
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Presses `trigger`, by default the import row, and answers the file chooser with `text`. */
  async chooseFile(
    text: string,
    trigger = this.getRow(this.app.t('backup.import')),
  ): Promise<void> {
    const chooserEvent = this.app.page.waitForEvent('filechooser');
    await trigger.click();
    const file = { name: 'repcall-backup-2027-01-10.json', mimeType: 'application/json' };
    await (await chooserEvent).setFiles({ ...file, buffer: Buffer.from(text) });
  }
}
