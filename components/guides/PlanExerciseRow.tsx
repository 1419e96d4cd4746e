import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { estimateMinutes } from '../../src/domain/guides/weekPlans';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatVolume } from '../../src/i18n/formatVolume';
import { spacing } from '../../src/theme';
import { ExercisePoster } from '../exercises/ExercisePoster';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const POSTER_SIZE = 52;

interface PlanExerciseRowProps {
  exercise: Exercise;
  onPress: () => void;
}

export function PlanExerciseRow({ exercise, onPress }: PlanExerciseRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityHint={t('guides.week.loadHint')}
      onPress={onPress}
      style={[styles.exercise, !isLargeText && styles.row]}
    >
      <ExercisePoster exerciseId={exercise.id} size={POSTER_SIZE} />
      <View style={[styles.details, !isLargeText && styles.rowDetails]}>
        <Text variant="label">{exercise.names[language]}</Text>
        <Text variant="caption" color="textMuted">
          {formatVolume(exercise, t)}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {t('common.minutes', { value: estimateMinutes(exercise) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  exercise: { columnGap: spacing.md, rowGap: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { gap: 2 },
  rowDetails: { flex: 1 },
});
