// Backups made and merged through the real stores.
import { FakeClock } from '../../dev/fakes/FakeClock';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createBundledDraft, WALL_SIT } from '../exercises/createCatalogFixture';
import { START_MS } from '../history/records';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { exportText, importText } from './install';

const DAY_MS = 86_400_000;

const getCatalogState = (app: TestApp) => app.catalogStore.getState();

function createPhone(dayOffset = 0): Promise<TestApp> {
  return createTestApp({ clock: new FakeClock(START_MS + dayOffset * DAY_MS) });
}

async function restoreBackup(target: TestApp, text: string): Promise<void> {
  await importText(target, text);
  await getCatalogState(target).reloadCatalog();
  await target.settingsStore.getState().reloadSettings();
}

function listLegExerciseIds(app: TestApp): string[] {
  return getCatalogState(app)
    .catalog.exercisesByCategoryId.get('legs')!
    .map(({ id }) => id);
}

function reverseLegExercises(app: TestApp): Promise<void> {
  return getCatalogState(app).reorderExercises(listLegExerciseIds(app).reverse());
}

describe('reordering before a restore', () => {
  test('does not discard the edit of an exercise', async () => {
    const [source, target] = [await createPhone(), await createPhone(1)];
    const draft = { ...createBundledDraft('squat', 'en'), name: 'Deep squats' };
    await getCatalogState(source).saveExercise('squat', draft, 'en');
    await reverseLegExercises(target);
    await restoreBackup(target, await exportText(source));
    expect(getCatalogState(target).catalog.exercisesById.get('squat')?.names.en).toBe(draft.name);
  });

  test('does not discard the name of a category', async () => {
    const [source, target] = [await createPhone(), await createPhone(1)];
    await getCatalogState(source).saveCategory('legs', 'Leg day', 'en');
    const { catalog, reorderCategories } = getCatalogState(target);
    await reorderCategories(catalog.categories.map(({ id }) => id).reverse());
    await restoreBackup(target, await exportText(source));
    expect(getCatalogState(target).catalog.categories.map(({ names }) => names.en)).toContain(
      'Leg day',
    );
  });
});

test('a new order reaches a phone that has the previous one', async () => {
  const [source, target] = [await createPhone(), await createPhone(1)];
  await reverseLegExercises(source);
  await restoreBackup(target, await exportText(source));
  await reverseLegExercises(source);
  await restoreBackup(target, await exportText(source));
  expect(listLegExerciseIds(target)).toEqual(listLegExerciseIds(source));
});

test('an exercise survives the deletion of its custom category on another phone', async () => {
  const [source, target] = [await createPhone(), await createPhone(1)];
  await getCatalogState(source).saveCategory(null, 'Rehab', 'en');
  const categoryId = getCatalogState(source).catalog.categories.at(-1)!.id;
  await restoreBackup(target, await exportText(source));
  await getCatalogState(source).deleteCategory(categoryId);
  await getCatalogState(target).saveExercise(null, { ...WALL_SIT, categoryId }, 'en');
  await restoreBackup(target, await exportText(source));
  expect(getCatalogState(target).catalog.exercisesByCategoryId.get(categoryId)).toHaveLength(1);
});

describe('settings', () => {
  test('a language chosen after a reinstall stays, and the other settings return', async () => {
    const [source, target] = [await createPhone(), await createPhone(1)];
    await source.settingsStore.getState().changeSetting('language', 'id');
    await source.settingsStore.getState().changeSetting('unit', 'lb');
    await target.settingsStore.getState().changeSetting('language', 'zh');
    await restoreBackup(target, await exportText(source));
    expect(target.settingsStore.getState().settings).toMatchObject({ language: 'zh', unit: 'lb' });
  });

  test('a change survives a second import from a phone whose clock is ahead', async () => {
    const [source, target] = [await createPhone(1), await createPhone()];
    await source.settingsStore.getState().changeSetting('unit', 'lb');
    const text = await exportText(source);
    await restoreBackup(target, text);
    await target.settingsStore.getState().changeSetting('unit', 'kg');
    await restoreBackup(target, text);
    expect(target.settingsStore.getState().settings.unit).toBe('kg');
  });
});

test('an exercise whose picture file is empty is exported without it', async () => {
  const app = await createPhone();
  await app.services.pictures.writeBase64('empty.jpg', '');
  const draft = { ...WALL_SIT, pictureFileName: 'empty.jpg' };
  await getCatalogState(app).saveExercise(null, draft, 'en');
  const { data } = parseBackup(await exportText(app), 'en');
  expect(data.exercises).toMatchObject([{ name: 'Wall sit', pictureBase64: null }]);
});
