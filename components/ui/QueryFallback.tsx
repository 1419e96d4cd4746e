import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../src/theme';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
