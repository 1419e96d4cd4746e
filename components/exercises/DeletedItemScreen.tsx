import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Replaces the screen of a category or an exercise that no longer exists. */
export function DeletedItemScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="trash-outline"
        title={t('exercises.empty.deletedTitle')}
        message={t('exercises.editing.deleteExerciseMessage')}
      />
    </Screen>
  );
}
