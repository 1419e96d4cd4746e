import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEXES } from '../../src/domain/body/bodyRecords';
import { findDateError } from '../../src/domain/body/entryForms';
import type { LocalDate } from '../../src/domain/localDate';
import { useChangeSetting } from '../../src/hooks/settings/useChangeSetting';
import { useSetting, useShowToast } from '../../src/hooks/useAppStores';
import { useToday } from '../../src/hooks/useToday';
import { spacing } from '../../src/theme';
import { BirthDateField } from '../body/BirthDateField';
import { Button } from '../ui/Button';
import { ControlRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsSection } from './SettingsSection';

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const changeSetting = useChangeSetting();
  const showToast = useShowToast();
  const today = useToday();
  const sex = useSetting('sex');
  const birthDate = useSetting('birthDate');
  const [dateErrorCode, setDateErrorCode] = useState<string>();

  function saveBirthDate(date: LocalDate): void {
    const errorCode = findDateError(date, today);
    setDateErrorCode(errorCode);
    if (!errorCode) void changeSetting('birthDate', date);
  }

  async function removeBirthDate(): Promise<void> {
    if (!(await changeSetting('birthDate', null))) return;
    const action = {
      label: t('common.undo'),
      onPress: () => void changeSetting('birthDate', birthDate),
    };
    showToast({ message: t('settings.birthDateRemoved'), tone: 'info', action });
  }

  return (
    <SettingsSection title={t('settings.sections.profile')} footnote={t('settings.profileHint')}>
      <ControlRow label={t('settings.sex')}>
        <SegmentedControl
          label={t('settings.sex')}
          options={SEXES}
          value={sex}
          getOptionLabel={(option) => t(`settings.sexes.${option}`)}
          onChange={(option) => void changeSetting('sex', option)}
        />
      </ControlRow>
      <View style={styles.birthDate}>
        <BirthDateField value={birthDate} errorCode={dateErrorCode} onChange={saveBirthDate} />
        {birthDate === null ? null : (
          <Button
            variant="plain"
            size="small"
            label={t('settings.removeBirthDate')}
            onPress={() => void removeBirthDate()}
            style={styles.removeButton}
          />
        )}
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  birthDate: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  removeButton: { marginTop: spacing.xs, marginBottom: -spacing.md },
});
