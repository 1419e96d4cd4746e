import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { GalleryPage } from './support/GalleryPage';

/** The names in a list, read from the accessible names of each row's `action` button. */
async function listRowNames({ page }: AppPage, action: 'Start' | 'Reorder') {
  const buttons = page.getByRole('button', { name: new RegExp(`^${action} (?!all$)`) });
  const labels = await buttons.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel ?? ''),
  );
  return labels.map((label) => label.slice(action.length + 1));
}

async function expectFirstRows(app: AppPage, action: 'Start' | 'Reorder', expectedNames: string[]) {
  await expect
    .poll(async () => (await listRowNames(app, action)).slice(0, expectedNames.length))
    .toEqual(expectedNames);
}

test.describe('browsing', () => {
  test('acceptance 5: Start on squats loads its defaults and the legs strip', async ({ app }) => {
    await new GalleryPage(app).openCategory('Legs');
    await app.getButton('Start Squats').click();

    for (const parameter of ['Count: 12', 'Speed: 2.5 s', 'Rest: 1:00', 'Sets: 3']) {
      await expect(app.getButton(parameter)).toBeVisible();
    }
    await expect(app.page.getByTestId('counter-phase')).toHaveText('Ready');
    await expect(
      app.page.getByRole('radiogroup', { name: 'Exercises' }).getByRole('radio'),
    ).toHaveCount(13);

    await app.getOption('Barbell back squat').click({ delay: 1000 });
    await expect(app.getSheet()).toContainText('Rest the bar on your upper back');
    await expect(app.getOption('Squats')).toBeChecked();
  });

  test('Start on a category loads its first exercise, as a poster under Reduce Motion', async ({
    app,
  }) => {
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch();
    await app.openTab('Exercises');
    await app.getButton('Start Back').click();
    await expect(app.getOption('Pull-ups')).toBeChecked();
    const demonstration = app.page.getByLabel('Demonstration of Pull-ups').locator('img');
    await expect(demonstration).toHaveAttribute('src', /posters/);
  });

  test('the detail screen shows the steps and muscles, and starts the exercise', async ({
    app,
  }) => {
    const gallery = new GalleryPage(app);
    await gallery.openCategory('Chest');
    await gallery.openRow('Bench press');
    await expect(app.page.getByRole('img', { name: 'Demonstration of Bench press' })).toBeVisible();
    await expect(app.page.getByRole('listitem')).toHaveCount(4);
    await expect(app.getText('Triceps · Shoulders')).toBeVisible();
    await app.getButton('Start').click();
    await expect(app.getOption('Bench press')).toBeChecked();
  });

  test('search takes any of the three languages and an equipment filter', async ({ app }) => {
    const searchBox = new GalleryPage(app).getSearchBox();
    await app.openTab('Exercises');
    await searchBox.fill('lompat tali');
    await expectFirstRows(app, 'Start', ['Jump rope']);
    await searchBox.fill('深蹲');
    await expectFirstRows(app, 'Start', ['Squats']);
    await app.page.getByRole('radio', { name: 'Barbell' }).click();
    await expect
      .poll(() => listRowNames(app, 'Start'))
      .toEqual(['Barbell back squat', 'Front squat']);
    await searchBox.fill('zzz');
    await expect(app.getText('No exercise matches')).toBeVisible();
  });
});

test.describe('in Chinese', () => {
  test.use({ language: 'zh' });

  test('acceptance 11: exercise names and steps appear in Chinese', async ({ app }) => {
    const gallery = new GalleryPage(app);
    await gallery.openCategory('腿部');
    await gallery.openRow('深蹲');
    await expect(app.getText('双脚与肩同宽站立，脚尖略向外。')).toBeVisible();
    await app.getButton('开始').click();
    await expect(app.getOption('深蹲')).toBeChecked();
    await expect(app.getOption('高脚杯深蹲')).toBeAttached();
  });
});

test.describe('editing', () => {
  test('acceptance 7: a custom exercise is added, moved to the top, performed and deleted', async ({
    app,
  }) => {
    const gallery = new GalleryPage(app);
    await gallery.openNewExerciseForm('Core');
    await app.getField('Name').fill('Wall sit');
    await app.getField('Reps').fill('3');
    await app.pressButton('save');

    // The list scrolls by itself while the row is held at its top edge.
    await gallery.dragRow('Wall sit', () => 60);
    await expect(gallery.getHandle('Plank')).toBeInViewport({ ratio: 1 });
    await app.advanceTime(1000);
    await app.page.mouse.up();
    await expectFirstRows(app, 'Reorder', ['Wall sit', 'Plank', 'Side plank']);

    await app.launch();
    await gallery.openCategory('Core');
    await expectFirstRows(app, 'Start', ['Wall sit', 'Plank', 'Side plank']);
    await app.getButton('Start Wall sit').click();
    await app.getButton('Start').click();
    await app.advanceToPhase('rest');
    await app.getButton('Finish').click();
    await expect(app.getText('Workout done')).toBeVisible();

    await app.launch();
    await gallery.openCategory('Core');
    await app.pressButton('edit');
    await gallery.deleteRow('Wall sit');

    await app.launch();
    await gallery.openCategory('Core');
    await expectFirstRows(app, 'Start', ['Plank', 'Side plank']);
    await app.pressButton('back');
    await app.openTab('History');
    await gallery.openRow('Wall sit');
    await expect(app.getText('3 reps')).toBeVisible();
    await expect(app.getButton('Add set: Wall sit')).toBeVisible();
  });

  test('categories are dragged twice in a row, renamed and added', async ({ app }) => {
    const gallery = new GalleryPage(app);
    await app.openTab('Exercises');
    await app.pressButton('edit');
    await gallery.dragRow('Chest', (startY) => startY + 140);
    await app.page.mouse.up();
    await expectFirstRows(app, 'Reorder', ['Back', 'Shoulders', 'Chest']);
    await gallery.dragRow('Shoulders', (startY) => startY - 70);
    await app.page.mouse.up();
    await expectFirstRows(app, 'Reorder', ['Shoulders', 'Back', 'Chest']);

    await app.getButton('Edit Back').click();
    await app.getField('Name').fill('Pull day');
    await app.pressButton('save');
    await app.getButton('Add category').click();
    await expect(app.getField('Name')).toHaveValue('');
    await app.getField('Name').fill('Rehab');
    await app.pressButton('save');
    await expect(gallery.getHandle('Rehab')).toBeAttached();

    await app.launch();
    await app.openTab('Exercises');
    await expectFirstRows(app, 'Start', ['Shoulders', 'Pull day', 'Chest']);
    await gallery.openRow('Rehab');
    await expect(app.getText('No exercises yet')).toBeVisible();
  });

  test('a row is dragged twice in a scrolled list, after a tap on its handle', async ({ app }) => {
    const gallery = new GalleryPage(app);
    await gallery.openCategory('Core');
    await app.pressButton('edit');
    await gallery.getHandle('Hollow hold').click();
    for (const expectedIndex of [9, 7]) {
      await gallery.dragRow('Hollow hold', (startY) => startY - 140);
      await app.page.mouse.up();
      await expect
        .poll(async () => (await listRowNames(app, 'Reorder')).indexOf('Hollow hold'))
        .toBe(expectedIndex);
    }
  });

  test('deleting a category says how many exercises go with it', async ({ app }) => {
    const gallery = new GalleryPage(app);
    await app.openTab('Exercises');
    await app.pressButton('edit');
    await gallery.requestDeletion('Legs');
    await expect(app.getSheet()).toContainText('Its 13 exercises will be deleted too.');
    await app.getSheet().getByRole('button', { name: 'Delete' }).click();
    await app.pressButton('done');
    await expect(gallery.getSearchBox()).toHaveAttribute('placeholder', 'Search 108 exercises');
  });

  test('an edited built-in exercise loads by its new spoken name with its new defaults', async ({
    app,
  }) => {
    const gallery = new GalleryPage(app);
    await gallery.openCategory('Legs');
    await gallery.openRow('Squats');
    await app.pressButton('edit');
    await app.getField('Name').fill('Knee benders');
    await app.getField('Speed').fill('3,5');
    await app.pressButton('save');
    await expect(app.page.getByRole('heading', { name: 'Knee benders' })).toBeVisible();

    await app.launch();
    await app.turnMicrophoneOn();
    await app.sayCommand('knee benders');
    await expect(app.getOption('Knee benders')).toBeChecked();
    await expect(app.getButton('Speed: 3.5 s')).toBeVisible();
  });

  test('deleting the loaded exercise mid-workout loses no set', async ({ app }) => {
    const gallery = new GalleryPage(app);
    await gallery.openCategory('Legs');
    await app.getButton('Start Squats').click();
    await app.getButton('Start').click();
    await app.advanceToPhase('rest');
    await app.getButton('Skip rest').click();
    await app.advanceToPhase('work');
    await app.advanceTime(6000);
    await app.getButton('Pause').click();
    const partialRepCount = await app.page.getByTestId('counter-value').textContent();

    await gallery.openCategory('Legs');
    await app.pressButton('edit');
    await gallery.deleteRow('Squats');
    await app.pressButton('back');
    await app.openTab('Train');
    await app.getButton('Finish').click();

    await expect(app.getText('Squats').first()).toBeVisible();
    await expect(app.getText('12 reps')).toBeVisible();
    await expect(app.getText(`${partialRepCount} reps`)).toBeVisible();
  });
});
