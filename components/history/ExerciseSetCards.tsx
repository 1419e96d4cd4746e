import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupSetsByExercise } from '../../src/domain/history/groupSets';
import { getSetName } from '../../src/domain/history/workoutName';
import type { SetRecord } from '../../src/domain/history/workoutRecords';
import { useHistoryFormat } from '../../src/hooks/history/useHistoryFormat';
import type { WorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { spacing } from '../../src/theme';
import { ExercisePoster } from '../exercises/ExercisePoster';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SetRow } from './SetRow';

interface ExerciseSetCardsProps {
  details: WorkoutDetails;
  /** Without it, the sets are read-only. */
  editor?: {
    editSet(set: SetRecord, setNumber: number): void;
    addSet(exerciseSets: readonly SetRecord[]): void;
  };
}

/** One card per exercise of a workout. The parent spaces the cards. */
export function ExerciseSetCards({ details, editor }: ExerciseSetCardsProps): ReactNode {
  const format = useHistoryFormat();
  const { t } = format;
  return groupSetsByExercise(details.sets).map((sets) => {
    const name = getSetName(sets[0], format);
    return (
      <Card key={sets[0].id} style={[styles.card, editor && styles.editableCard]}>
        <View style={styles.header}>
          <ExercisePoster exerciseId={sets[0].exerciseId} size={44} />
          <Text role="heading" variant="subheading" style={styles.name}>
            {name}
          </Text>
        </View>
        {sets.map((set, index) => (
          <SetRow
            key={set.id}
            set={set}
            setNumber={index + 1}
            isNewBest={details.newBestSetIds.includes(set.id)}
            onPress={editor && (() => editor.editSet(set, index + 1))}
          />
        ))}
        {editor && (
          <Button
            variant="plain"
            size="small"
            icon="add"
            label={t('history.set.add')}
            aria-label={t('history.set.addTo', { name })}
            onPress={() => editor.addSet(sets)}
          />
        )}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  editableCard: { paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  name: { flex: 1 },
});
