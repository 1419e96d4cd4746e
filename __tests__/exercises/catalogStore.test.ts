import { buildCatalog } from '../../src/domain/exercises/buildCatalog';
import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import { createExerciseRecord } from '../../src/domain/exercises/catalogRecords';
import { createBundledDraft, createCatalogFixture, WALL_SIT } from './createCatalogFixture';

describe('editing', () => {
  test('a fresh install shows the bundled exercises in order', async () => {
    const { getCatalog } = await createCatalogFixture();
    expect(getCatalog().exercises).toMatchObject([...BUNDLED_EXERCISES]);
  });

  test('an edit stores only the fields that differ', async () => {
    const { actions, clock, loadRecords } = await createCatalogFixture();
    await actions.saveExercise('squat', { ...createBundledDraft('squat', 'zh'), reps: 20 }, 'zh');
    expect((await loadRecords()).exercises).toEqual([
      { ...createExerciseRecord('squat'), reps: 20, updatedAt: clock.getEpochMs() },
    ]);
  });

  test('a rename shows in every language and keeps the original names as aliases', async () => {
    const { actions, getCatalog } = await createCatalogFixture();
    await actions.saveExercise(
      'squat',
      { ...createBundledDraft('squat', 'en'), name: 'Deep squats' },
      'en',
    );
    const { names, aliases } = getCatalog().exercisesById.get('squat')!;
    expect(names).toEqual({ en: 'Deep squats', id: 'Deep squats', zh: 'Deep squats' });
    expect(aliases.zh).toContain('深蹲');
  });

  test('renaming back brings the translations back', async () => {
    const { actions, getCatalog } = await createCatalogFixture();
    await actions.saveCategory('chest', 'Push', 'en');
    await actions.saveCategory('chest', 'Chest', 'en');
    expect(getCatalog().categories[0].names).toEqual({ en: 'Chest', id: 'Dada', zh: '胸部' });
  });

  test('a custom exercise survives a restart with all its fields', async () => {
    const { actions, reopenStore } = await createCatalogFixture();
    await actions.saveExercise(null, WALL_SIT, 'en');
    const exercise = (await reopenStore()).getState().catalog.exercisesById.get('custom-1')!;
    expect({ ...exercise, name: exercise.names.zh, steps: exercise.steps.id }).toMatchObject({
      ...WALL_SIT,
      isBuiltIn: false,
    });
  });

  test('a failed write rejects and changes nothing', async () => {
    const { actions, connection, getCatalog, loadRecords } = await createCatalogFixture();
    const catalog = getCatalog();
    await connection.execAsync(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON exercises BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await expect(actions.deleteCategory('legs')).rejects.toThrow('disk full');
    expect(getCatalog()).toBe(catalog);
    expect(await loadRecords()).toEqual({ categories: [], exercises: [] });
  });

  test('an edit is newer than the previous one after the clock is set back', async () => {
    const { actions, clock, loadRecords } = await createCatalogFixture();
    const firstEditMs = clock.getEpochMs();
    await actions.saveCategory('chest', 'Push', 'en');
    clock.shiftEpoch(-60_000);
    await actions.saveCategory('chest', 'Push day', 'en');
    expect((await loadRecords()).categories[0].updatedAt).toBeGreaterThan(firstEditMs);
  });

  test('an edit of a built-in exercise that this version lacks stays hidden', () => {
    const record = { ...createExerciseRecord('future-exercise'), categoryId: 'core', reps: 5 };
    expect(buildCatalog({ categories: [], exercises: [record] }).exercises).toHaveLength(121);
  });
});

describe('order', () => {
  test('added and moved exercises go to the end of their category', async () => {
    const { actions, listExerciseIds } = await createCatalogFixture();
    await actions.saveExercise(null, WALL_SIT, 'en');
    await actions.saveExercise(
      'push-up',
      { ...createBundledDraft('push-up', 'en'), categoryId: 'core' },
      'en',
    );
    expect(listExerciseIds('core').slice(-3)).toEqual(['hollow-hold', 'custom-1', 'push-up']);
  });

  test('an edit keeps the order of the exercises', async () => {
    const { actions, listExerciseIds } = await createCatalogFixture();
    const expectedIds = listExerciseIds('legs').reverse();
    await actions.reorderExercises(expectedIds);
    await actions.saveExercise('lunge', { ...createBundledDraft('lunge', 'en'), sets: 5 }, 'en');
    expect(listExerciseIds('legs')).toEqual(expectedIds);
  });

  test('a new category follows the reordered ones, also after a restart', async () => {
    const { actions, getCatalog, reopenStore } = await createCatalogFixture();
    const reversedIds = getCatalog()
      .categories.map(({ id }) => id)
      .reverse();
    await actions.reorderCategories(reversedIds);
    await actions.saveCategory(null, 'Rehab', 'en');
    const { categories } = (await reopenStore()).getState().catalog;
    expect(categories.map(({ id }) => id)).toEqual([...reversedIds, 'custom-1']);
  });

  test('edits that overlap in time are all kept', async () => {
    const { actions, listExerciseIds } = await createCatalogFixture();
    const reversedIds = listExerciseIds('core').reverse();
    await Promise.all([actions.deleteExercise('plank'), actions.reorderExercises(reversedIds)]);
    expect(listExerciseIds('core')).toEqual(reversedIds.filter((id) => id !== 'plank'));
  });
});

describe('deletion', () => {
  test('a category takes its exercises with it', async () => {
    const { actions, getCatalog, store } = await createCatalogFixture();
    await actions.deleteCategory('legs');
    expect(getCatalog().exercises).toHaveLength(121 - 13);
    expect(store.getState().deletedBuiltInCount).toBe(1 + 13);
  });

  test('restoring brings back built-ins with their edits, but no custom exercise', async () => {
    const { actions, getCatalog, store } = await createCatalogFixture();
    await actions.saveExercise(null, WALL_SIT, 'en');
    await actions.saveExercise('plank', { ...createBundledDraft('plank', 'en'), reps: 90 }, 'en');
    await actions.deleteCategory('core');
    await actions.restoreBuiltIns();
    expect(getCatalog().exercisesById.get('plank')?.reps).toBe(90);
    expect(getCatalog().exercisesById.has('custom-1')).toBe(false);
    expect(store.getState().deletedBuiltInCount).toBe(0);
  });

  test('a built-in from a deleted custom category is restored to its original one', async () => {
    const { actions, listExerciseIds } = await createCatalogFixture();
    await actions.saveCategory(null, 'Rehab', 'en');
    await actions.saveExercise(
      'plank',
      { ...createBundledDraft('plank', 'en'), categoryId: 'custom-1' },
      'en',
    );
    await actions.deleteCategory('custom-1');
    await actions.restoreBuiltIns();
    expect(listExerciseIds('core')).toContain('plank');
  });
});

describe('picture files', () => {
  async function createPictureFixture() {
    const fixture = await createCatalogFixture();
    await fixture.pictures.writeBase64('first.jpg', 'AAAA');
    await fixture.actions.saveExercise(null, { ...WALL_SIT, pictureFileName: 'first.jpg' }, 'en');
    return fixture;
  }

  test('a replaced picture is deleted', async () => {
    const { actions, pictures } = await createPictureFixture();
    await pictures.writeBase64('second.jpg', 'BBBB');
    await actions.saveExercise('custom-1', { ...WALL_SIT, pictureFileName: 'second.jpg' }, 'en');
    expect(pictures.listFileNames()).toEqual(['second.jpg']);
  });

  test('deleting a category deletes the pictures of custom exercises, not of restorable ones', async () => {
    const { actions, pictures } = await createPictureFixture();
    await pictures.writeBase64('plank.jpg', 'BBBB');
    await actions.saveExercise(
      'plank',
      { ...createBundledDraft('plank', 'en'), pictureFileName: 'plank.jpg' },
      'en',
    );
    await actions.deleteCategory('core');
    expect(pictures.listFileNames()).toEqual(['plank.jpg']);
  });

  test('a picture that a pending save uses is not deleted', async () => {
    const { actions, pictures } = await createCatalogFixture();
    await pictures.writeBase64('saved.jpg', 'AAAA');
    await pictures.writeBase64('unused.jpg', 'BBBB');
    await Promise.all([
      actions.saveExercise(null, { ...WALL_SIT, pictureFileName: 'saved.jpg' }, 'en'),
      actions.deleteUnusedPictures(['saved.jpg', 'unused.jpg']),
    ]);
    expect(pictures.listFileNames()).toEqual(['saved.jpg']);
  });

  test('a file that cannot be deleted does not fail the edit', async () => {
    const { actions, getCatalog, pictures } = await createPictureFixture();
    pictures.deletePicture = () => Promise.reject(new Error('EBUSY'));
    await actions.deleteExercise('custom-1');
    expect(getCatalog().exercisesById.has('custom-1')).toBe(false);
  });
});
