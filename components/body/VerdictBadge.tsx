import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../src/domain/body/evaluateBody';
import { getTint, radius, spacing } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { STATUS_COLORS } from './statusColors';

const VERDICT_ICONS: Record<Verdict, IconName> = {
  underweight: 'arrow-down-circle',
  healthy: 'checkmark-circle',
  muscular: 'barbell',
  slightlyHighFat: 'arrow-up-circle',
  excessFat: 'alert-circle',
};

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  const color = STATUS_COLORS[verdict];
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color, 0.12) }]}>
      <Icon name={VERDICT_ICONS[verdict]} size={18} color={color} />
      <Text testID="body-verdict" variant="smallLabel" color={color} style={styles.label}>
        {t(`body.verdicts.${verdict}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
