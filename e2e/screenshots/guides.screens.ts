import { test } from '../support/fixtures';
import { GalleryPage } from '../support/GalleryPage';
import { GuidesPage } from '../support/GuidesPage';
import { BUNDLED_CATEGORIES_BY_ID } from '../../src/domain/exercises/bundledCatalog';

test('guides with a suggested goal', async ({ app }) => {
  const { t, page } = app;
  const guides = new GuidesPage(app);
  await app.loadSampleData(1);
  await guides.openGuide('FoodGuide');
  await app.captureScreen('food-guide');
  await guides.getDay(0).getByRole('button').nth(1).click();
  await app.captureScreen('food-dish');
  await app.getButton(t('common.close')).click();
  await app.getText(t('guides.food.disclaimer')).scrollIntoViewIfNeeded();
  await app.captureScreen('food-guide-end');
  await app.pressButton('back');

  await guides.openGuide('TrainingWeek');
  await app.captureScreen('week-rest-day');
  await app.pressButton('back');
  await page.clock.fastForward('24:00:00');
  await guides.openGuide('TrainingWeek');
  await app.captureScreen('week-gym');
  await app.getOption(t('guides.goals.loseFat')).click();
  await app.getOption(t('guides.week.places.home')).click();
  await app.captureScreen('week-home');
  await guides.getDay(3).scrollIntoViewIfNeeded();
  await app.captureScreen('week-recovery-day');
});

test('guides without a body result, after a deletion', async ({ app }) => {
  const { t, language } = app;
  const guides = new GuidesPage(app);
  const gallery = new GalleryPage(app);
  await guides.openGuide('FoodGuide');
  await app.getOption(t('guides.goals.gainWeight')).click();
  await app.getOption(t('guides.food.cuisines.indonesian')).click();
  await app.captureScreen('food-guide-no-result');
  await app.pressButton('back');

  await app.openTab('Exercises');
  await app.pressButton('edit');
  await gallery.deleteRow(BUNDLED_CATEGORIES_BY_ID.get('stretching')!.names[language]);
  await gallery.deleteRow(BUNDLED_CATEGORIES_BY_ID.get('cardio')!.names[language]);
  await guides.openGuide('TrainingWeek');
  await app.getText(t('guides.week.disclaimer')).scrollIntoViewIfNeeded();
  await app.captureScreen('week-deleted-exercises');
});
