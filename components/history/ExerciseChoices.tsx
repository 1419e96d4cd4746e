import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useExerciseSearch } from '../../src/hooks/exercises/useExerciseSearch';
import { useCatalog } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { spacing } from '../../src/theme';
import { ExercisePoster } from '../exercises/ExercisePoster';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const CHOICE_COUNT = 6;
const CHOICE_HEIGHT = 52;

/** A search field with its best matches. Without a query, it offers one exercise per category. */
export function ExerciseChoices({
  onChoose,
}: {
  onChoose: (exercise: Exercise) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exercisesByCategoryId } = useCatalog();
  const { query, setQuery, results } = useExerciseSearch();
  const choices =
    results ?? [...exercisesByCategoryId.values()].flatMap((exercises) => exercises.slice(0, 1));
  return (
    <>
      <TextField
        label={t('exercises.search.label')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={styles.choices}>
        {choices.slice(0, CHOICE_COUNT).map((exercise) => (
          <Touchable key={exercise.id} onPress={() => onChoose(exercise)} style={styles.choice}>
            <ExercisePoster exerciseId={exercise.id} size={44} />
            <Text variant="label" style={styles.name}>
              {exercise.names[language]}
            </Text>
          </Touchable>
        ))}
        {choices.length === 0 && (
          <Text color="textMuted">{t('history.workout.noExerciseFound')}</Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet keeps its height while the number of matches changes.
  choices: { minHeight: CHOICE_COUNT * CHOICE_HEIGHT },
  choice: { minHeight: CHOICE_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
