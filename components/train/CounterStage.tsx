import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { fromKilograms } from '../../src/domain/units/weight';
import { findNextExercise } from '../../src/domain/workout/exerciseQueue';
import { isResting } from '../../src/domain/workout/workoutState';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import type { EntryName } from '../../src/hooks/train/useValueEntry';
import { useCatalog, useSetting, useWorkoutStore } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatClock, formatDecimal } from '../../src/i18n/formatNumber';
import { spacing } from '../../src/theme';
import { CORNER_BUTTON_SIZE, CornerButton } from './CornerButton';
import { Counter } from './Counter';

const MIN_RING_SIZE = 156;
const REST_EXTENSION_SEC = 30;

/** The counter, sized to the free space, with the controls that apply only at times around it. */
export function CounterStage({
  onEnterValue,
}: {
  onEnterValue: (name: EntryName) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const unit = useSetting('unit');
  const catalog = useCatalog();
  const sendCommand = useSendCommand();
  const [ringSize, setRingSize] = useState<number | null>(null);

  const loadKg = useWorkoutStore(({ workout }) => workout.loadKg);
  const hasEquipment = useWorkoutStore(({ workout }) =>
    Boolean(workout.exercise?.equipment.length),
  );
  const lastSetText = useWorkoutStore(({ workout }) => {
    const lastSet = workout.session?.lastSet;
    if (!lastSet) return null;
    return lastSet.countMode === 'seconds'
      ? formatClock(lastSet.repsDone)
      : String(lastSet.repsDone);
  });
  const canExtendRest = useWorkoutStore(({ workout }) => isResting(workout));
  const hasNextExercise = useWorkoutStore(
    ({ workout }) => findNextExercise(workout, catalog) !== undefined,
  );
  const loadText = loadKg === null ? null : formatDecimal(fromKilograms(loadKg, unit), language);
  const unitText = t(`common.units.${unit}`);

  return (
    <View style={styles.stage} onLayout={(event) => setRingSize(fitRingSize(event))}>
      <View style={styles.center}>{ringSize !== null && <Counter size={ringSize} />}</View>
      {lastSetText !== null && (
        <CornerButton
          corner="topLeft"
          label={t('train.entry.lastSet')}
          value={lastSetText}
          caption={t('train.lastSet')}
          onPress={() => onEnterValue('lastSet')}
        />
      )}
      {hasNextExercise && (
        <CornerButton
          corner="topRight"
          label={t('train.nextExercise')}
          icon="play-skip-forward"
          caption={t('train.next')}
          onPress={() => sendCommand({ type: 'advanceExercise' })}
        />
      )}
      {loadText !== null && (
        <CornerButton
          corner="bottomLeft"
          label={`${t('train.entry.load')}: ${loadText} ${unitText}`}
          value={loadText}
          caption={unitText}
          onPress={() => onEnterValue('load')}
        />
      )}
      {loadText === null && hasEquipment && (
        <CornerButton
          corner="bottomLeft"
          label={t('train.addLoad')}
          icon="barbell-outline"
          caption={t('train.entry.load')}
          onPress={() => onEnterValue('load')}
        />
      )}
      {canExtendRest && (
        <CornerButton
          corner="bottomRight"
          label={t('train.extendRest', { value: REST_EXTENSION_SEC })}
          value={`+${REST_EXTENSION_SEC}`}
          caption={t('train.secondsUnit')}
          onPress={() => sendCommand({ type: 'extendRest', value: REST_EXTENSION_SEC })}
        />
      )}
    </View>
  );
}

/** Returns the diameter of the largest centred ring that leaves a gap to the corner buttons. */
function fitRingSize({ nativeEvent: { layout } }: LayoutChangeEvent): number | null {
  // A hidden tab is laid out with no size.
  if (layout.width === 0) return null;
  const cornerDistance = Math.hypot(
    layout.width / 2 - CORNER_BUTTON_SIZE.width,
    layout.height / 2 - CORNER_BUTTON_SIZE.height,
  );
  return Math.floor(Math.min(layout.height, layout.width - 2 * spacing.lg, 1.92 * cornerDistance));
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_RING_SIZE },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
