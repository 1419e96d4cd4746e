import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import { getTint, radius, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WriteFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const hasWriteFailed = useWorkoutStore((state) => state.hasWriteFailed);
  useAnnouncement(hasWriteFailed ? t('train.writeFailed') : undefined);
  if (!hasWriteFailed) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-circle" color="danger" />
      <Text variant="caption" style={styles.message}>
        {t('train.writeFailed')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: getTint('danger'),
  },
  message: { flex: 1 },
});
