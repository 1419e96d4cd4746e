import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRunning } from '../../src/domain/workout/workoutState';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, radius, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { MicrophoneButton } from '../voice/MicrophoneButton';

const CONTROL_SIZE = 56;

/** The pinned bottom row: stop, the main button and the microphone. */
export function TransportControls(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const sendCommand = useSendCommand();
  const mainCommandType = useWorkoutStore(({ workout }) => {
    if (isRunning(workout)) return 'pauseCounting';
    return workout.phase === 'paused' ? 'resumeCounting' : 'startCounting';
  });

  const mainIcon = mainCommandType === 'pauseCounting' ? 'pause' : 'play';

  return (
    <View style={styles.row}>
      <IconButton
        icon="stop"
        label={t('train.commands.stopCounting')}
        disabled={mainCommandType === 'startCounting'}
        onPress={() => sendCommand({ type: 'stopCounting' })}
        style={styles.stopButton}
      />
      <Button
        icon={isLargeText ? undefined : mainIcon}
        label={t(`train.commands.${mainCommandType}`)}
        onPress={() => sendCommand({ type: mainCommandType })}
        style={styles.mainButton}
      />
      <MicrophoneButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  stopButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  mainButton: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    minHeight: CONTROL_SIZE,
    borderRadius: radius.pill,
  },
});
