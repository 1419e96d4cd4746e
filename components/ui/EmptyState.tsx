import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, spacing } from '../../src/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  /** A picture to show in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconBadge}>
          <Icon name={icon} size={36} color="primary" />
        </View>
      )}
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  iconBadge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 40,
    backgroundColor: getTint('primary'),
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
