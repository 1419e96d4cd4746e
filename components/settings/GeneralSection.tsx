import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Localized } from '../../src/domain/language';
import { WEIGHT_UNITS } from '../../src/domain/units/weight';
import { useChangeSetting } from '../../src/hooks/settings/useChangeSetting';
import { useSetting } from '../../src/hooks/useAppStores';
import { ControlRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsSection } from './SettingsSection';

/** Each language names itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Localized = { en: 'English', id: 'Bahasa Indonesia', zh: '中文' };

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const changeSetting = useChangeSetting();
  const language = useSetting('language');
  const unit = useSetting('unit');
  return (
    <SettingsSection title={t('settings.sections.general')}>
      <ControlRow label={t('settings.language')} description={t('settings.languageHint')} isStacked>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGES}
          value={language}
          getOptionLabel={(option) => LANGUAGE_NAMES[option]}
          onChange={(option) => void changeSetting('language', option)}
        />
      </ControlRow>
      <ControlRow label={t('settings.unit')}>
        <SegmentedControl
          label={t('settings.unit')}
          options={WEIGHT_UNITS}
          value={unit}
          getOptionLabel={(option) => t(`common.units.${option}`)}
          onChange={(option) => void changeSetting('unit', option)}
        />
      </ControlRow>
    </SettingsSection>
  );
}
