import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutSection } from '../../components/settings/AboutSection';
import { DataSection } from '../../components/settings/DataSection';
import { GeneralSection } from '../../components/settings/GeneralSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { TrainingSection } from '../../components/settings/TrainingSection';
import { Screen } from '../../components/ui/Screen';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.Settings')}>
      <GeneralSection />
      <TrainingSection />
      <ProfileSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
