import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { isResting } from '../../src/domain/workout/workoutState';
import { useCounterDisplay } from '../../src/hooks/train/useCounterDisplay';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { colors, getTint, radius, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WriteFailureBanner } from './WriteFailureBanner';

interface WorkoutBarProps {
  onOpenTrain: () => void;
}

/** Shows the running workout on the other tabs, and leads back to Train. */
export function WorkoutBar(props: WorkoutBarProps): ReactNode {
  const isIdle = useWorkoutStore(({ workout }) => workout.phase === 'idle');
  return (
    <>
      <WriteFailureBanner />
      {!isIdle && <ActiveWorkoutBar {...props} />}
    </>
  );
}

function ActiveWorkoutBar({ onOpenTrain }: WorkoutBarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sendCommand = useSendCommand();
  const { workout, color, phaseLabel, value } = useCounterDisplay();
  const name = workout.exercise?.names[language] ?? t('common.counter');
  const toggleType = workout.phase === 'paused' ? 'resumeCounting' : 'pauseCounting';

  return (
    <Animated.View
      testID="workout-bar"
      entering={FadeInDown.duration(180)}
      style={[styles.bar, { backgroundColor: colors[color] }]}
    >
      <Touchable
        accessibilityHint={t('train.openTrain')}
        onPress={onOpenTrain}
        style={styles.summary}
      >
        <Text
          variant="smallLabel"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {phaseLabel} · {name}
        </Text>
        <Numeral size={28} color="onAccent">
          {value}
        </Numeral>
      </Touchable>
      {isResting(workout) && (
        <Button
          variant="secondary"
          size="small"
          label={t('train.skipRestShort')}
          aria-label={t('train.commands.skipRest')}
          onPress={() => sendCommand({ type: 'skipRest' })}
          style={styles.action}
        />
      )}
      <IconButton
        icon={toggleType === 'pauseCounting' ? 'pause' : 'play'}
        label={t(`train.commands.${toggleType}`)}
        onPress={() => sendCommand({ type: toggleType })}
        style={styles.action}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    boxShadow: '0 -6px 16px rgba(0, 0, 0, 0.45)',
  },
  summary: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 6 },
  label: { fontSize: 12, lineHeight: 16 },
  action: {
    maxWidth: '45%',
    borderRadius: radius.control,
    backgroundColor: getTint('backdrop', 0.82),
  },
});
