import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../src/domain/exercises/exercise';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useSave } from '../../src/hooks/useSave';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteSheetProps {
  /** The category or exercise to delete. Null hides the sheet. */
  item: Category | null;
  /** The exercises that are deleted with it. */
  contents?: readonly Pick<Category, 'isBuiltIn'>[];
  message: string;
  onDelete: (id: string) => Promise<void>;
  onClose: () => void;
}

export function DeleteSheet({
  item,
  contents = [],
  message,
  onDelete,
  onClose,
}: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const save = useSave();
  const deletedItems = item ? [item, ...contents] : [];

  const paragraphs = [message];
  if (deletedItems.some(({ isBuiltIn }) => isBuiltIn))
    paragraphs.push(t('exercises.editing.restoreHint'));
  if (deletedItems.some(({ isBuiltIn }) => !isBuiltIn))
    paragraphs.push(t('exercises.editing.permanentHint'));

  return (
    <ConfirmSheet
      isVisible={item !== null}
      title={t('exercises.editing.deleteTitle', { name: item?.names[language] })}
      message={paragraphs.join('\n')}
      confirmLabel={t('common.delete')}
      onCancel={onClose}
      onConfirm={() => {
        if (item) void save(onDelete(item.id));
        onClose();
      }}
    />
  );
}
