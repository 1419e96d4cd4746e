import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { colors, radius, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The main muscles and the equipment, as chips that cannot be pressed. */
export function ExerciseTags({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const equipment = exercise.equipment.length > 0 ? exercise.equipment : (['none'] as const);
  return (
    <View style={styles.tags}>
      {exercise.primaryMuscles.map((muscle) => (
        <View key={muscle} style={[styles.tag, styles.muscleTag]}>
          <Text variant="smallLabel" color="muscle">
            {t(`exercises.muscles.${muscle}`)}
          </Text>
        </View>
      ))}
      {equipment.map((item) => (
        <View key={item} style={styles.tag}>
          <Icon
            name={item === 'none' ? 'body-outline' : 'barbell-outline'}
            size={16}
            color="textMuted"
          />
          <Text variant="smallLabel">{t(`exercises.equipment.${item}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  muscleTag: { borderColor: colors.muscle },
});
