import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clampToRange, type Range } from '../../src/domain/range';
import { COUNTDOWN_LIMITS_SEC, REMINDER_LIMITS_SEC } from '../../src/domain/settings';
import { useChangeSetting } from '../../src/hooks/settings/useChangeSetting';
import { useSetting } from '../../src/hooks/useAppStores';
import { formatClock } from '../../src/i18n/formatNumber';
import { ControlRow, SwitchRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { SettingsSection } from './SettingsSection';

const REMINDER_STEP_SEC = 15;

export function TrainingSection(): ReactNode {
  const { t } = useTranslation();
  const changeSetting = useChangeSetting();
  const usesPhoneMicrophone = useSetting('usesPhoneMicrophone');
  return (
    <SettingsSection title={t('settings.sections.training')}>
      <DurationRow name="countdownSec" limits={COUNTDOWN_LIMITS_SEC} stepSec={1} />
      <DurationRow
        name="reminderEverySec"
        limits={REMINDER_LIMITS_SEC}
        stepSec={REMINDER_STEP_SEC}
      />
      <SwitchRow
        label={t('settings.phoneMicrophone')}
        description={t('settings.phoneMicrophoneHint')}
        value={usesPhoneMicrophone}
        onChange={(isEnabled) => void changeSetting('usesPhoneMicrophone', isEnabled)}
      />
    </SettingsSection>
  );
}

interface DurationRowProps {
  name: 'countdownSec' | 'reminderEverySec';
  limits: Range;
  stepSec: number;
}

function DurationRow({ name, limits, stepSec }: DurationRowProps): ReactNode {
  const { t } = useTranslation();
  const changeSetting = useChangeSetting();
  const valueSec = useSetting(name);
  const isInSeconds = valueSec > 0 && valueSec < 60;
  const duration = isInSeconds ? String(valueSec) : formatClock(valueSec);
  return (
    <ControlRow label={t(`settings.${name}.label`)} description={t(`settings.${name}.hint`)}>
      <Stepper
        label={t(`settings.${name}.label`)}
        isLabelHidden
        valueText={valueSec === 0 ? t('settings.off') : duration}
        unit={isInSeconds ? t('common.units.seconds') : undefined}
        canDecrease={valueSec > limits.min}
        canIncrease={valueSec < limits.max}
        onStep={(direction) =>
          void changeSetting(name, clampToRange(valueSec + direction * stepSec, limits))
        }
        style={styles.stepper}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: 0, paddingVertical: 0, borderWidth: 0 },
});
