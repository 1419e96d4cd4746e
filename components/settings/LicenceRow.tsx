import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Lets a long package name wrap after its scope. */
const ZERO_WIDTH_SPACE = '\u200B';

interface LicenceRowProps {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** Empty when the package has no licence file. */
  text: string;
}

export function LicenceRow({ name, licence, text }: LicenceRowProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}, ${licence}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.title}>
          <Text variant="label">{name.replace('/', `/${ZERO_WIDTH_SPACE}`)}</Text>
          <Text variant="caption" color="textMuted">
            {licence}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Text selectable variant="caption" color="textMuted" style={styles.text}>
          {text || t('settings.licences.noText', { licence })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopColor: colors.border, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  text: { paddingBottom: spacing.lg },
});
