import {
  BUNDLED_CATEGORIES,
  BUNDLED_CATEGORIES_BY_ID,
  BUNDLED_EXERCISES_BY_ID,
} from '../../src/domain/exercises/bundledCatalog';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';
import { createPhoto, GalleryPage } from '../support/GalleryPage';

const LONG_NAMES = {
  en: 'Single-leg wall sit with a medicine ball held overhead',
  id: 'Duduk bersandar di dinding satu kaki sambil mengangkat bola',
  zh: '单腿靠墙静蹲同时双手把药球举过头顶并保持不动',
};

function getName({ language }: AppPage, id: string): string {
  return (BUNDLED_CATEGORIES_BY_ID.get(id) ?? BUNDLED_EXERCISES_BY_ID.get(id))!.names[language];
}

async function scrollToText(app: AppPage, text: string): Promise<void> {
  // A virtualised list mounts its last rows only after scrolling towards them.
  await expect(async () => {
    await app.page.mouse.move(100, 300);
    await app.page.mouse.wheel(0, 400);
    expect(await app.getText(text).count()).toBeGreaterThan(0);
  }).toPass();
  await app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('browsing and search', async ({ app }) => {
  const { t, page } = app;
  const gallery = new GalleryPage(app);
  await app.openTab('Exercises');
  await app.captureScreen('exercises-tab');
  await gallery.getSearchBox().fill(getName(app, 'push-up'));
  await app.captureScreen('exercises-search');
  await page.getByRole('radio', { name: t('exercises.equipment.dumbbell') }).click();
  await app.captureScreen('exercises-search-empty');
  await app.getButton(t('exercises.search.clear')).click();
  await app.captureScreen('exercises-filter');
  await page.getByRole('radio', { name: t('exercises.search.all') }).click();

  await gallery.openRow(getName(app, 'chest'));
  await app.captureScreen('exercises-category');
  await gallery.openRow(getName(app, 'bench-press'));
  await app.captureScreen('exercises-detail');
  await scrollToText(app, t('exercises.detail.muscles'));
  await app.captureScreen('exercises-detail-muscles');
  await app.getButton(t('common.start')).click();
  await app.captureScreen('exercises-started');
  await page
    .getByRole('radio', { name: getName(app, 'bench-press'), exact: true })
    .click({ delay: 1000 });
  await app.getSheet().waitFor();
  await app.captureScreen('exercises-detail-sheet');
});

test('editing categories', async ({ app }) => {
  const { t } = app;
  const gallery = new GalleryPage(app);
  await app.openTab('Exercises');
  await app.pressButton('edit');
  await gallery.dragRow(getName(app, 'back'), (startY) => startY + 50);
  await app.captureScreen('exercises-edit-categories');
  await app.page.mouse.up();
  await gallery.requestDeletion(getName(app, 'chest'));
  await app.captureScreen('exercises-delete-category');
  await app.getButton(t('common.cancel')).click();
  for (const { names } of BUNDLED_CATEGORIES) await gallery.deleteRow(names[app.language]);
  await app.captureScreen('exercises-tab-empty');

  await app.getButton(t('exercises.editing.addCategory')).click();
  await app.pressButton('save');
  await app.captureScreen('exercises-category-name-error');
  await app.getField(t('exercises.form.name')).fill(LONG_NAMES[app.language]);
  await app.pressButton('save');
  await app.pressButton('done');
  await gallery.openRow(LONG_NAMES[app.language]);
  await app.captureScreen('exercises-category-empty');
});

test('a custom exercise', async ({ app }) => {
  const { t, page } = app;
  const gallery = new GalleryPage(app);
  const name = LONG_NAMES[app.language];
  await gallery.openNewExerciseForm(getName(app, 'core'));
  await app.captureScreen('exercises-form');
  await app.getField(t('common.parameters.restSec')).fill('5');
  await app.pressButton('save');
  await app.captureScreen('exercises-form-errors');
  await app.getField(t('exercises.form.name')).fill(name);
  await app.getField(t('common.parameters.restSec')).fill('45');
  await page.getByRole('radio', { name: t('exercises.form.countModes.seconds') }).click();
  await page.getByRole('checkbox', { name: t('exercises.form.isUnilateral') }).click();
  await page.getByRole('checkbox', { name: t('exercises.muscles.quadriceps') }).click();
  await page.getByRole('radio', { name: t('exercises.detail.secondaryMuscles') }).click();
  await page.getByRole('checkbox', { name: t('exercises.muscles.glutes') }).click();
  await scrollToText(app, t('exercises.detail.muscles'));
  await app.captureScreen('exercises-form-muscles');
  await app.pressButton('back');
  await app.captureScreen('exercises-form-discard');
  await app.getButton(t('common.discard.cancel')).click();
  await app.pressButton('save');

  await scrollToText(app, name);
  await app.captureScreen('exercises-edit-exercises');
  await app.pressButton('done');
  await scrollToText(app, name);
  await gallery.openRow(name);
  await app.captureScreen('exercises-detail-custom');

  await app.pressButton('edit');
  await app
    .getField(t('exercises.form.steps'))
    .fill(BUNDLED_EXERCISES_BY_ID.get('plank')!.steps[app.language].join('\n'));
  await gallery.choosePicture(await createPhoto());
  await app.getButton(t('exercises.form.removePicture')).waitFor();
  await scrollToText(app, t('exercises.form.steps'));
  await app.captureScreen('exercises-form-picture');
  await app.pressButton('save');
  await app.captureScreen('exercises-detail-picture');
  await app.pressButton('back');
  await app.captureScreen('exercises-category-custom');
});
