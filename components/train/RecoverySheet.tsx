import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isResting } from '../../src/domain/workout/workoutState';
import { useCounterDisplay } from '../../src/hooks/train/useCounterDisplay';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useLanguage } from '../../src/hooks/useLanguage';
import { colors, radius, spacing } from '../../src/theme';
import { ExercisePoster } from '../exercises/ExercisePoster';
import { Button } from '../ui/Button';
import { Numeral } from '../ui/Numeral';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Offers to resume the workout that was open when the app last stopped. */
export function RecoverySheet(): ReactNode {
  const { t } = useTranslation();
  const isVisible = useWorkoutStore(({ workout }) => workout.isRecoveryPending);
  const savedSetCount = useWorkoutStore(({ workout }) => workout.session?.savedSetCount ?? 0);
  const acceptRecovery = useWorkoutStore((state) => state.acceptRecovery);
  const declineRecovery = useWorkoutStore((state) => state.declineRecovery);

  return (
    <Sheet isVisible={isVisible} title={t('train.recovery.title')}>
      <Text color="textMuted">
        {savedSetCount > 0
          ? t('train.recovery.savedSets', { count: savedSetCount })
          : t('train.recovery.firstSet')}
      </Text>
      <InterruptedSet />
      <Button icon="play" label={t('train.commands.resumeCounting')} onPress={acceptRecovery} />
      <Button variant="secondary" label={t('train.recovery.finish')} onPress={declineRecovery} />
    </Sheet>
  );
}

function InterruptedSet(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const { workout, color, value, detail } = useCounterDisplay();
  return (
    <View style={styles.card}>
      {workout.exercise && <ExercisePoster exerciseId={workout.exercise.id} size={56} />}
      <View style={isLargeText ? styles.fullWidthTitles : styles.titles}>
        <Text variant="label">{workout.exercise?.names[language] ?? t('common.counter')}</Text>
        <Text variant="caption" color="textMuted">
          {isResting(workout)
            ? t('train.recovery.resting', {
                setNumber: workout.setIndex + 1,
                setCount: workout.parameters.sets,
              })
            : detail}
        </Text>
      </View>
      <Numeral testID="recovery-value" size={36} color={color}>
        {value}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  titles: { flex: 1 },
  fullWidthTitles: { flexBasis: '100%' },
});
