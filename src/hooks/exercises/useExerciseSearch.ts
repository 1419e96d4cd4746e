import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/exercises/exercise';
import { indexById } from '../../domain/exercises/indexById';
import {
  createSearchIndex,
  searchExercises,
  type EquipmentFilter,
} from '../../domain/exercises/searchExercises';
import { useCatalog } from '../useAppStores';
import { useLanguage } from '../useLanguage';

interface ExerciseSearch {
  query: string;
  setQuery(query: string): void;
  equipmentFilter: EquipmentFilter | null;
  setEquipmentFilter(filter: EquipmentFilter | null): void;
  /** Null without a query and a filter. */
  results: Exercise[] | null;
}

export function useExerciseSearch(): ExerciseSearch {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const [equipmentFilter, setEquipmentFilter] = useState<EquipmentFilter | null>(null);

  const index = useMemo(() => {
    const categoriesById = indexById(catalog.categories);
    return createSearchIndex(catalog.exercises, language, (exercise) => [
      ...Object.values(categoriesById.get(exercise.categoryId)?.names ?? {}),
      ...exercise.primaryMuscles.map((muscle) => t(`exercises.muscles.${muscle}`)),
      ...exercise.equipment.map((equipment) => t(`exercises.equipment.${equipment}`)),
    ]);
  }, [catalog, language, t]);

  const results = useMemo(
    () =>
      query.trim() === '' && equipmentFilter === null
        ? null
        : searchExercises(index, query, equipmentFilter),
    [equipmentFilter, index, query],
  );

  return { query, setQuery, equipmentFilter, setEquipmentFilter, results };
}
