import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, SqlConnection } from '../db/database';
import {
  loadCatalogRecords,
  upsertCategoryRecord,
  upsertExerciseRecord,
} from '../db/repositories/catalogRepository';
import { getNextUpdatedAt } from '../domain/backup/getNextUpdatedAt';
import { buildCatalog } from '../domain/exercises/buildCatalog';
import {
  applyBuiltInRestoration,
  applyCategoryDeletion,
  applyCategoryName,
  applyCategoryOrder,
  applyExerciseDeletion,
  applyExerciseDraft,
  applyExerciseOrder,
  countDeletedBuiltIns,
  type CatalogChanges,
  type ExerciseDraft,
} from '../domain/exercises/catalogEdits';
import type { CatalogRecords } from '../domain/exercises/catalogRecords';
import type { Catalog } from '../domain/exercises/exercise';
import type { Language } from '../domain/language';
import type { Services } from '../services/services';

/**
 * A reorder rewrites every item of a list. With the current time as `updatedAt`, those records
 * would win an import against real edits, so they advance by only 1 ms.
 */
const REORDER_EPOCH_MS = 0;

interface CatalogSnapshot {
  catalog: Catalog;
  /** Categories and exercises together. */
  deletedBuiltInCount: number;
}

/** Each action rejects, and changes nothing, when its write fails. */
export interface CatalogState extends CatalogSnapshot {
  reloadCatalog(): Promise<void>;
  restoreBuiltIns(): Promise<void>;
  /** A null `id` adds a category. `language` is the one that the user edited in. */
  saveCategory(id: string | null, name: string, language: Language): Promise<void>;
  /** A null `id` adds an exercise. `language` is the one that the user edited in. */
  saveExercise(id: string | null, draft: ExerciseDraft, language: Language): Promise<void>;
  /** Also deletes the exercises of the category. */
  deleteCategory(id: string): Promise<void>;
  deleteExercise(id: string): Promise<void>;
  reorderCategories(ids: string[]): Promise<void>;
  /** `ids` holds the exercises of one category. */
  reorderExercises(ids: string[]): Promise<void>;
  /** Deletes those of `fileNames`, by default all, that no saved exercise uses. Never rejects. */
  deleteUnusedPictures(fileNames?: string[]): Promise<void>;
}

export type CatalogStore = StoreApi<CatalogState>;

interface CatalogDependencies {
  database: Database;
  services: Pick<Services, 'clock' | 'createId' | 'pictures'>;
}

export async function createCatalogStore({
  database,
  services,
}: CatalogDependencies): Promise<CatalogStore> {
  const initialRecords = await database.read(loadCatalogRecords);

  return createStore<CatalogState>((setState) => {
    async function commitEdit(
      edit: (records: CatalogRecords) => CatalogChanges,
      epochMs = services.clock.getEpochMs(),
    ): Promise<void> {
      const { previous, current } = await database.write(async (connection) => {
        const records = await loadCatalogRecords(connection);
        await writeChanges(connection, edit(records), epochMs);
        return { previous: records, current: await loadCatalogRecords(connection) };
      });
      setState(createSnapshot(current));
      await deleteUnusedPictures(listPictureFileNames(previous));
    }

    async function deleteUnusedPictures(fileNames?: string[]): Promise<void> {
      try {
        const candidates = fileNames ?? services.pictures.listFileNames();
        if (candidates.length === 0) return;
        // The read is queued behind any pending save, which may be about to use one of the files.
        const usedFileNames = new Set(
          listPictureFileNames(await database.read(loadCatalogRecords)),
        );
        for (const fileName of candidates) {
          if (!usedFileNames.has(fileName)) await services.pictures.deletePicture(fileName);
        }
      } catch {
        // A file left behind costs only space, so it must not make a committed edit look failed.
      }
    }

    return {
      ...createSnapshot(initialRecords),
      reloadCatalog: async () => setState(createSnapshot(await database.read(loadCatalogRecords))),
      deleteUnusedPictures,
      restoreBuiltIns: () => commitEdit(applyBuiltInRestoration),
      saveCategory: (id, name, language) =>
        commitEdit((records) =>
          applyCategoryName(records, id ?? services.createId(), name, language),
        ),
      saveExercise: (id, draft, language) =>
        commitEdit((records) =>
          applyExerciseDraft(records, id ?? services.createId(), draft, language),
        ),
      deleteCategory: (id) => commitEdit((records) => applyCategoryDeletion(records, id)),
      deleteExercise: (id) => commitEdit((records) => applyExerciseDeletion(records, [id])),
      reorderCategories: (ids) =>
        commitEdit((records) => applyCategoryOrder(records, ids), REORDER_EPOCH_MS),
      reorderExercises: (ids) =>
        commitEdit((records) => applyExerciseOrder(records, ids), REORDER_EPOCH_MS),
    };
  });
}

function createSnapshot(records: CatalogRecords): CatalogSnapshot {
  const catalog = buildCatalog(records);
  return { catalog, deletedBuiltInCount: countDeletedBuiltIns(catalog) };
}

async function writeChanges(
  connection: SqlConnection,
  { categories = [], exercises = [] }: CatalogChanges,
  epochMs: number,
): Promise<void> {
  for (const record of categories) {
    await upsertCategoryRecord(connection, {
      ...record,
      updatedAt: getNextUpdatedAt(record, epochMs),
    });
  }
  for (const record of exercises) {
    await upsertExerciseRecord(connection, {
      ...record,
      updatedAt: getNextUpdatedAt(record, epochMs),
    });
  }
}

function listPictureFileNames({ exercises }: CatalogRecords): string[] {
  return exercises.flatMap((record) => record.pictureFileName ?? []);
}
