import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import type { AppPage } from './AppPage';

const DRAG_STEP_COUNT = 20;
const LIFTED_ROW_COLOR = 'rgb(79, 172, 254)';

/** The Exercises tab and the screens behind it. */
export class GalleryPage {
  constructor(private readonly app: AppPage) {}

  getSearchBox(): Locator {
    return this.app.page.getByRole('searchbox');
  }

  getHandle(name: string): Locator {
    return this.app.getButton(this.app.t('exercises.editing.reorderNamed', { name }));
  }

  async openCategory(name: string): Promise<void> {
    await this.app.openTab('Exercises');
    await this.openRow(name);
  }

  async openRow(name: string): Promise<void> {
    await this.app.page
      .getByRole('button')
      .filter({ has: this.app.page.getByText(name, { exact: true }) })
      .click();
  }

  async openNewExerciseForm(categoryName: string): Promise<void> {
    await this.openCategory(categoryName);
    await this.app.pressButton('edit');
    await this.app.getButton(this.app.t('exercises.editing.addExercise')).click();
  }

  async requestDeletion(name: string): Promise<void> {
    await this.app.getButton(this.app.t('exercises.editing.deleteNamed', { name })).click();
  }

  async deleteRow(name: string): Promise<void> {
    await this.requestDeletion(name);
    await this.app
      .getSheet()
      .getByRole('button', { name: this.app.t('common.delete') })
      .click();
    await expect(this.getHandle(name)).toHaveCount(0);
  }

  /** Presses the handle of `name` and moves the pointer vertically, without releasing it. */
  async dragRow(name: string, getTargetY: (startY: number) => number): Promise<void> {
    const { mouse } = this.app.page;
    await this.getHandle(name).hover();
    // In a browser the list measures its rows in a timeout after layout.
    await this.app.advanceTime(100);
    const { x, y, width, height } = (await this.getHandle(name).boundingBox())!;
    const startY = y + height / 2;
    const distance = getTargetY(startY) - startY;
    await mouse.down();
    // A browser delays `onPressIn` by 50 ms. A move before the row is lifted would scroll the list.
    await expect(this.getHandle(name).locator('..')).toHaveCSS('border-color', LIFTED_ROW_COLOR);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await this.app.advanceTime(32);
      await mouse.move(x + width / 2, startY + (distance * step) / DRAG_STEP_COUNT);
    }
    await this.app.advanceTime(100);
  }

  async choosePicture(buffer: Buffer): Promise<void> {
    const { page, t } = this.app;
    const chooser = page.waitForEvent('filechooser');
    await this.app
      .getButton(t('exercises.form.choosePicture'))
      .or(this.app.getButton(t('exercises.form.changePicture')))
      .click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  async listPictureFiles(): Promise<string[]> {
    return this.app.page.evaluate(() => devControls.fakes.pictures.listFileNames());
  }
}

/** Returns a JPEG of the size that a phone camera takes. */
export function createPhoto(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000" viewBox="0 0 40 30">
    <rect width="40" height="30" fill="#c9b79c"/><rect y="25" width="40" height="5" fill="#6b4f35"/>
    <rect width="15" height="25" fill="#a8957a"/><circle cx="17" cy="6" r="2" fill="#27364a"/>
    <path d="M16.5 10v8h7v6" fill="none" stroke="#27364a" stroke-width="2.5" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
