import { BodyPage } from './support/BodyPage';
import { expect, test } from './support/fixtures';
import { GalleryPage } from './support/GalleryPage';
import { GuidesPage } from './support/GuidesPage';

// The clock starts on a Sunday, so the day at offset 1 is Monday.

test('a verdict leads to the suggested menu and to a plan day running on Train', async ({
  app,
}) => {
  const guides = new GuidesPage(app);
  await app.openTab('Body');
  await new BodyPage(app).enterMeasurements('95', '180', 32);
  await expect(app.getText('Excess fat')).toBeVisible();

  await guides.openGuide('FoodGuide');
  await expect(app.getOption('Lose fat')).toBeChecked();
  await expect(
    app.getText('Suggested: Lose fat. Your body fat is well above the healthy range.'),
  ).toBeVisible();
  await expect(app.page.getByTestId('day-card')).toHaveCount(7);
  await expect(guides.getDay(0)).toContainText('Sunday · Today');
  await expect(guides.getDay(1).getByRole('button')).toContainText([
    'Oatmeal with banana',
    'Chicken Caesar salad',
    'Baked salmon',
    'Hummus and vegetables',
  ]);
  await app.pressButton('back');

  await guides.openGuide('TrainingWeek');
  await expect(app.getOption('Lose fat')).toBeChecked();
  await app.getOption('Home').click();
  await app.getButton('Start Monday: Full body').click();
  await expect(guides.getStripChips()).toHaveText([
    'Jumping jacks',
    'Squats',
    'Push-ups',
    'Reverse snow angels',
    'Glute bridges',
    'Plank',
  ]);
  await expect(app.getOption('Jumping jacks')).toBeChecked();
  await app.getButton('Start').click();
  await app.advanceToPhase('rest');
  await app.openTab('History');
  await expect(
    app.page.getByRole('button', { name: /Jumping jacks.*In progress|In progress.*Jumping jacks/ }),
  ).toBeVisible();
});

test('losing fat is not suggested at a low weight, and the suggestion outranks the last choice', async ({
  app,
}) => {
  const guides = new GuidesPage(app);
  await guides.openGuide('FoodGuide');
  await expect(app.getText(app.t('guides.noSuggestion'))).toBeVisible();
  await app.getOption('Lose fat').click();
  await app.pressButton('back');

  await new BodyPage(app).enterMeasurements('55', '180', 32);
  await guides.openGuide('FoodGuide');
  await expect(app.getOption('Build muscle')).toBeChecked();
  await expect(app.getText(/but your weight is already low/)).toBeVisible();
});

test('a dish opens larger, with the portion for the selected goal', async ({ app }) => {
  const guides = new GuidesPage(app);
  await guides.openGuide('FoodGuide');
  await app.getOption('Gain weight').click();
  await guides.getDay(1).getByRole('button', { name: 'Baked salmon' }).click();
  await expect(app.getSheet()).toContainText('2 palms of salmon');
  await expect(app.getSheet().locator('img')).toHaveJSProperty('naturalWidth', 512);
  await app.getButton('Close').click();

  await app.getOption('Lose fat').click();
  await guides.getDay(1).getByRole('button', { name: 'Baked salmon' }).click();
  await expect(app.getSheet()).toContainText('1 palm of salmon');
});

test('the goal, cuisine and place are remembered after a relaunch', async ({ app }) => {
  const guides = new GuidesPage(app);
  await guides.openGuide('FoodGuide');
  await app.getOption('Gain weight').click();
  await app.getOption('Chinese').click();
  await app.pressButton('back');
  await guides.openGuide('TrainingWeek');
  await app.getOption('Home').click();

  await app.launch();
  await guides.openGuide('TrainingWeek');
  await expect(app.getOption('Gain weight')).toBeChecked();
  await expect(app.getOption('Home')).toBeChecked();
  await app.pressButton('back');
  await guides.openGuide('FoodGuide');
  await expect(app.getOption('Chinese')).toBeChecked();
});

test('the overview scrolls to a day, and tapping an exercise loads it on Train', async ({
  app,
}) => {
  const guides = new GuidesPage(app);
  await guides.openGuide('TrainingWeek');
  await app.getButton('Show Friday: Pull').click();
  await expect(app.getButton('Start Friday: Pull')).toBeInViewport();

  await guides.getDay(5).getByRole('button', { name: 'Seated cable row' }).click();
  await expect(app.getOption('Seated cable row')).toBeChecked();
  await expect(guides.getStripChips()).toHaveCount(5);
  await expect(app.page.getByTestId('counter-phase')).toHaveText('Ready');
});

test('a deleted exercise leaves the day, its minutes and the strip', async ({ app }) => {
  const guides = new GuidesPage(app);
  const gallery = new GalleryPage(app);
  await guides.openGuide('TrainingWeek');
  await expect(guides.getDay(1)).toContainText('Upper body · 42 min');
  await app.pressButton('back');

  await gallery.openCategory('Chest');
  await app.pressButton('edit');
  await gallery.deleteRow('Bench press');
  await app.pressButton('back');

  await guides.openGuide('TrainingWeek');
  await expect(guides.getDay(1)).toContainText('Upper body · 32 min');
  await app.getButton('Start Monday: Upper body').click();
  await expect(guides.getStripChips()).toHaveCount(5);
  await expect(app.getOption('Barbell row')).toBeChecked();
});

test.describe('in Indonesian', () => {
  test.use({ language: 'id' });

  test('the cuisine follows the app language', async ({ app }) => {
    const guides = new GuidesPage(app);
    await guides.openGuide('FoodGuide');
    await expect(app.getOption('Indonesia')).toBeChecked();
    await expect(guides.getDay(1)).toContainText('2 telapak tangan ayam, 2 centong nasi');
  });
});
