import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../../app.json';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { ActionRow } from '../ui/ListRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, version } = appConfig.expo;
  return (
    <SettingsSection
      title={t('settings.sections.about')}
      footnote={t('settings.version', { name, version })}
    >
      <ActionRow
        icon="shield-checkmark-outline"
        label={t('settings.privacy.title')}
        opensScreen
        onPress={() => navigation.navigate('Privacy')}
      />
      <ActionRow
        icon="document-text-outline"
        label={t('settings.licences.title')}
        opensScreen
        onPress={() => navigation.navigate('Licences')}
      />
    </SettingsSection>
  );
}
