import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { screenStyles } from '../components/ui/Screen';
import { createDefaultSettings } from '../src/domain/settings';
import { createI18n } from '../src/i18n/createI18n';
import type { Services } from '../src/services/services';

interface StartupErrorScreenProps {
  services: Services;
  onRetry: () => void;
}

/** Uses the phone's language, since the chosen one is in the database that failed to open. */
export function StartupErrorScreen({ services, onRetry }: StartupErrorScreenProps): ReactNode {
  const i18n = useMemo(
    () => createI18n(createDefaultSettings(services.getDeviceLanguageCodes()).language),
    [services],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('common.openFailed.title')}
          message={i18n.t('common.openFailed.message')}
          action={{ label: i18n.t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </I18nextProvider>
  );
}
