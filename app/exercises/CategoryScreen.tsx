import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogList } from '../../components/exercises/CatalogList';
import { DeletedItemScreen } from '../../components/exercises/DeletedItemScreen';
import { EditToggle } from '../../components/exercises/EditToggle';
import { ExerciseEditor } from '../../components/exercises/ExerciseEditor';
import { ExerciseRow } from '../../components/exercises/ExerciseRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useCategoryExercises } from '../../src/hooks/exercises/useCategoryExercises';
import { useCatalog } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useStartExercises } from '../../src/hooks/useStartExercises';
import type { RootStackParamList } from '../../src/routes';

export function CategoryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Category'>): ReactNode {
  const { categoryId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const category = useCatalog().categories.find(({ id }) => id === categoryId);
  const exercises = useCategoryExercises(categoryId);
  const { startCategory } = useStartExercises();
  const [isEditing, setIsEditing] = useState(false);
  if (!category) return <DeletedItemScreen />;

  const title = category.names[language];
  const addExercise = {
    label: t('exercises.editing.addExercise'),
    onPress: () => navigation.navigate('ExerciseForm', { categoryId }),
  };

  if (exercises.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="barbell-outline"
          title={t('exercises.empty.categoryTitle')}
          message={t('exercises.empty.categoryMessage')}
          action={addExercise}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerAction={<EditToggle isEditing={isEditing} onPress={() => setIsEditing(!isEditing)} />}
      footer={
        isEditing ? (
          <Button variant="tonal" icon="add" {...addExercise} />
        ) : (
          <Button
            icon="play"
            label={t('exercises.category.startAll')}
            onPress={() => startCategory(categoryId)}
          />
        )
      }
    >
      {isEditing ? (
        <ExerciseEditor exercises={exercises} />
      ) : (
        <CatalogList
          data={exercises}
          renderItem={({ item }) => <ExerciseRow exercise={item} />}
          ListFooterComponent={<Button size="small" variant="plain" icon="add" {...addExercise} />}
        />
      )}
    </Screen>
  );
}
