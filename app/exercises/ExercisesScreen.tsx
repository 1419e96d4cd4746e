import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryEditor } from '../../components/exercises/CategoryEditor';
import { CategoryNameSheet } from '../../components/exercises/CategoryNameSheet';
import { EditToggle } from '../../components/exercises/EditToggle';
import { ExerciseBrowser } from '../../components/exercises/ExerciseBrowser';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useCatalog } from '../../src/hooks/useAppStores';
import { spacing } from '../../src/theme';

export function ExercisesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCategories = useCatalog().categories.length > 0;
  const [isEditing, setIsEditing] = useState(false);
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const addCategory = {
    label: t('exercises.editing.addCategory'),
    onPress: () => setIsAddingCategory(true),
  };

  const addButtons = (
    <View style={styles.addButtons}>
      <Button size="small" variant="tonal" {...addCategory} style={styles.addButton} />
      <Button
        size="small"
        variant="tonal"
        label={t('exercises.editing.addExercise')}
        onPress={() => navigation.navigate('ExerciseForm', {})}
        style={styles.addButton}
      />
    </View>
  );

  return (
    <Screen
      isTab
      isScrollable={!hasCategories}
      title={t('common.tabs.Exercises')}
      headerAction={
        hasCategories && (
          <EditToggle isEditing={isEditing} onPress={() => setIsEditing(!isEditing)} />
        )
      }
      footer={hasCategories && isEditing && addButtons}
    >
      {hasCategories && (isEditing ? <CategoryEditor /> : <ExerciseBrowser />)}
      {!hasCategories && (
        <EmptyState
          icon="grid-outline"
          title={t('exercises.empty.catalogTitle')}
          message={t('exercises.empty.catalogMessage')}
          action={addCategory}
        />
      )}
      <CategoryNameSheet
        isVisible={isAddingCategory}
        category={null}
        onClose={() => setIsAddingCategory(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButtons: { flexDirection: 'row', gap: spacing.sm },
  addButton: { flex: 1, paddingHorizontal: spacing.sm },
});
