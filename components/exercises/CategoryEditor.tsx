import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../src/domain/exercises/exercise';
import { useCatalogActions } from '../../src/hooks/exercises/useCatalogActions';
import { useCategoryExercises } from '../../src/hooks/exercises/useCategoryExercises';
import { useCatalog } from '../../src/hooks/useAppStores';
import { CategoryNameSheet } from './CategoryNameSheet';
import { DeleteSheet } from './DeleteSheet';
import { EditableList } from './EditableList';

/** Renames, deletes and reorders the categories. */
export function CategoryEditor(): ReactNode {
  const { t } = useTranslation();
  const { categories, exercisesByCategoryId } = useCatalog();
  const { deleteCategory, reorderCategories } = useCatalogActions();
  const [categoryToRename, setCategoryToRename] = useState<Category | null>(null);
  const [categoryToDelete, setCategoryToDelete] = useState<Category | null>(null);
  const exercisesToDelete = useCategoryExercises(categoryToDelete?.id ?? null);

  return (
    <>
      <EditableList
        items={categories}
        getPosterId={({ id }) => exercisesByCategoryId.get(id)?.at(0)?.id ?? null}
        onEdit={setCategoryToRename}
        onDelete={setCategoryToDelete}
        onReorder={reorderCategories}
      />
      <CategoryNameSheet
        isVisible={categoryToRename !== null}
        category={categoryToRename}
        onClose={() => setCategoryToRename(null)}
      />
      <DeleteSheet
        item={categoryToDelete}
        contents={exercisesToDelete}
        message={
          exercisesToDelete.length === 0
            ? t('exercises.editing.deleteEmptyCategoryMessage')
            : t('exercises.editing.deleteCategoryMessage', { count: exercisesToDelete.length })
        }
        onDelete={deleteCategory}
        onClose={() => setCategoryToDelete(null)}
      />
    </>
  );
}
