import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createCategorySchema } from '../../src/domain/exercises/catalogForms';
import type { Category } from '../../src/domain/exercises/exercise';
import { useCatalogActions } from '../../src/hooks/exercises/useCatalogActions';
import { useSchemaContext } from '../../src/hooks/exercises/useSchemaContext';
import { useCatalog } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useSave } from '../../src/hooks/useSave';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

interface CategoryNameSheetProps {
  isVisible: boolean;
  /** Null adds a category. */
  category: Category | null;
  onClose: () => void;
}

export function CategoryNameSheet({
  isVisible,
  category,
  onClose,
}: CategoryNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { categories } = useCatalog();
  const { saveCategory } = useCatalogActions();
  const save = useSave();
  const editedId = category?.id ?? null;

  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(createCategorySchema(useSchemaContext(categories, editedId))),
    values: { name: category?.names[language] ?? '' },
  });

  function closeSheet(): void {
    onClose();
    reset();
  }

  const submitForm = handleSubmit(async ({ name }) => {
    if (await save(saveCategory(editedId, name, language))) closeSheet();
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title={t(category ? 'exercises.editing.renameCategory' : 'exercises.editing.addCategory')}
      hasUnsavedInput={formState.isDirty}
      onClose={closeSheet}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('exercises.form.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('common.save')}
        disabled={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </FormSheet>
  );
}
