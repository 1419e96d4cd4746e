import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useExerciseSearch } from '../../src/hooks/exercises/useExerciseSearch';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useCatalog } from '../../src/hooks/useAppStores';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { CatalogList } from './CatalogList';
import { CategoryRow } from './CategoryRow';
import { EquipmentFilterBar } from './EquipmentFilterBar';
import { ExerciseRow } from './ExerciseRow';
import { SearchBar } from './SearchBar';

/** The categories, replaced by matching exercises while there is a query or a filter. */
export function ExerciseBrowser(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { categories, exercises } = useCatalog();
  const { query, setQuery, equipmentFilter, setEquipmentFilter, results } = useExerciseSearch();
  const resultListRef = useRef<FlatList<Exercise>>(null);

  // The best match is first, so a new search starts at the top.
  useEffect(() => {
    resultListRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, equipmentFilter]);

  return (
    <>
      <SearchBar query={query} exerciseCount={exercises.length} onChange={setQuery} />
      <EquipmentFilterBar value={equipmentFilter} onChange={setEquipmentFilter} />
      {results === null ? (
        <CatalogList
          key="categories"
          data={categories}
          renderItem={({ item }) => <CategoryRow category={item} />}
        />
      ) : (
        <CatalogList
          ref={resultListRef}
          data={results}
          renderItem={({ item }) => <ExerciseRow exercise={item} />}
          ListHeaderComponent={
            results.length > 0 ? (
              <Text aria-live="polite" variant="caption" color="textMuted">
                {t('exercises.exerciseCount', { count: results.length })}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('exercises.search.emptyTitle')}
              message={t('exercises.search.emptyMessage')}
              action={{
                label: t('exercises.editing.addExercise'),
                onPress: () => navigation.navigate('ExerciseForm', {}),
              }}
            />
          }
        />
      )}
    </>
  );
}
