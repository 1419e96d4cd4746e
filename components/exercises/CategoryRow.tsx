import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../src/domain/exercises/exercise';
import { useCategoryExercises } from '../../src/hooks/exercises/useCategoryExercises';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useStartExercises } from '../../src/hooks/useStartExercises';
import { CatalogRow } from './CatalogRow';

export function CategoryRow({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { startCategory } = useStartExercises();
  const exercises = useCategoryExercises(category.id);
  const firstExercise = exercises.at(0);

  return (
    <CatalogRow
      name={category.names[language]}
      caption={t('exercises.exerciseCount', { count: exercises.length })}
      posterId={firstExercise?.id ?? null}
      onOpen={() => navigation.navigate('Category', { categoryId: category.id })}
      onStart={firstExercise && (() => startCategory(category.id))}
    />
  );
}
