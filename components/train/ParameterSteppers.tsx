import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PARAMETER_COMMANDS } from '../../src/domain/workout/commands';
import {
  PARAMETER_LIMITS,
  stepParameter,
  type ParameterName,
} from '../../src/domain/workout/parameters';
import { getCountMode } from '../../src/domain/workout/workoutState';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatClock, formatDecimal } from '../../src/i18n/formatNumber';
import { spacing } from '../../src/theme';
import { Stepper } from '../ui/Stepper';

const PARAMETER_NAMES: ParameterName[] = ['reps', 'speedSec', 'restSec', 'sets'];

export function ParameterSteppers({
  onEnterValue,
}: {
  onEnterValue: (name: ParameterName) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const sendCommand = useSendCommand();
  const parameters = useWorkoutStore(({ workout }) => workout.parameters);
  const countMode = useWorkoutStore(({ workout }) => getCountMode(workout));
  const isTimed = countMode === 'seconds';

  const valueTexts: Record<ParameterName, string> = {
    reps: isTimed ? formatClock(parameters.reps) : String(parameters.reps),
    speedSec: isTimed ? '–' : formatDecimal(parameters.speedSec, language),
    restSec: formatClock(parameters.restSec),
    sets: String(parameters.sets),
  };

  return (
    <View style={styles.grid}>
      {PARAMETER_NAMES.map((name) => {
        const isFixed = isTimed && name === 'speedSec';
        return (
          <Stepper
            key={name}
            label={isTimed && name === 'reps' ? t('train.time') : t(`common.parameters.${name}`)}
            valueText={valueTexts[name]}
            unit={name === 'speedSec' && !isTimed ? t('common.units.seconds') : undefined}
            canDecrease={!isFixed && parameters[name] > PARAMETER_LIMITS[name].min}
            canIncrease={!isFixed && parameters[name] < PARAMETER_LIMITS[name].max}
            onStep={(direction) =>
              sendCommand({
                type: PARAMETER_COMMANDS[name],
                value: stepParameter(name, parameters[name], direction, countMode),
              })
            }
            onPressValue={isFixed ? undefined : () => onEnterValue(name)}
            style={isLargeText ? styles.fullWidth : styles.halfWidth}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
