import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakePictureStore } from '../../dev/fakes/FakePictureStore';
import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import { openDatabase } from '../../src/db/openDatabase';
import { loadCatalogRecords } from '../../src/db/repositories/catalogRepository';
import { BUNDLED_EXERCISES_BY_ID } from '../../src/domain/exercises/bundledCatalog';
import type { ExerciseDraft } from '../../src/domain/exercises/catalogEdits';
import type { Language } from '../../src/domain/language';
import { createCatalogStore } from '../../src/store/catalogStore';

export const WALL_SIT: ExerciseDraft = {
  name: 'Wall sit',
  categoryId: 'core',
  steps: ['Slide down the wall.'],
  primaryMuscles: ['quadriceps'],
  secondaryMuscles: ['glutes'],
  equipment: [],
  countMode: 'seconds',
  isUnilateral: false,
  reps: 45,
  speedSec: 1,
  restSec: 30,
  sets: 2,
  pictureFileName: null,
};

/** Returns the draft of a built-in exercise whose form was not changed. */
export function createBundledDraft(id: string, language: Language): ExerciseDraft {
  const bundled = BUNDLED_EXERCISES_BY_ID.get(id)!;
  return {
    ...bundled,
    name: bundled.names[language],
    steps: bundled.steps[language],
    pictureFileName: null,
  };
}

/** Items added through the store get the ids custom-1, custom-2 and so on. */
export async function createCatalogFixture() {
  const connection = await openMemoryConnection();
  const database = await openDatabase(connection);
  let idCount = 0;
  const services = {
    clock: new FakeClock(),
    pictures: new FakePictureStore(),
    createId: () => `custom-${(idCount += 1)}`,
  };
  const store = await createCatalogStore({ database, services });
  const getCatalog = () => store.getState().catalog;
  return {
    ...services,
    connection,
    store,
    actions: store.getState(),
    getCatalog,
    listExerciseIds: (categoryId: string) =>
      getCatalog()
        .exercisesByCategoryId.get(categoryId)!
        .map(({ id }) => id),
    loadRecords: () => database.read(loadCatalogRecords),
    reopenStore: () => createCatalogStore({ database, services }),
  };
}
