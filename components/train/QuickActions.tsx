import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { PARAMETER_LIMITS } from '../../src/domain/workout/parameters';
import { getCountMode, isResting, isSetUnderway } from '../../src/domain/workout/workoutState';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COMMAND_TYPES = [
  'increaseRepDuration',
  'decreaseRepDuration',
  'skipRest',
  'advanceSet',
] as const;

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const sendCommand = useSendCommand();
  const isEnabledByType = useWorkoutStore(
    useShallow(({ workout }) => {
      const hasSpeed = getCountMode(workout) === 'reps';
      return {
        increaseRepDuration:
          hasSpeed && workout.parameters.speedSec < PARAMETER_LIMITS.speedSec.max,
        decreaseRepDuration:
          hasSpeed && workout.parameters.speedSec > PARAMETER_LIMITS.speedSec.min,
        skipRest: isResting(workout),
        advanceSet: isResting(workout) || isSetUnderway(workout),
      };
    }),
  );

  return (
    <View style={styles.row}>
      {COMMAND_TYPES.map((type) => (
        <Touchable
          key={type}
          disabled={!isEnabledByType[type]}
          onPress={() => sendCommand({ type })}
          style={[styles.action, isLargeText && styles.halfWidth]}
        >
          <Text variant="smallLabel" isCentered style={styles.label}>
            {t(`train.commands.${type}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  halfWidth: { flexBasis: '40%' },
  label: { fontSize: 13, lineHeight: 16 },
});
