import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, getTint, spacing } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowTextProps {
  label: string;
  description?: string;
}

function RowText({ label, description }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="label">{label}</Text>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

interface ControlRowProps extends RowTextProps {
  /** Puts the control below the text. Large text does so too. */
  isStacked?: boolean;
  children: ReactNode;
}

export function ControlRow({
  isStacked = false,
  children,
  ...textProps
}: ControlRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <RowText {...textProps} />
      <View style={isStacked || isLargeText ? styles.stackedControl : styles.control}>
        {children}
      </View>
    </View>
  );
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles, because a native switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...textProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
      <RowText {...textProps} />
      <Switch
        aria-label={textProps.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.handle, true: colors.primary }}
        thumbColor={colors.text}
      />
    </Pressable>
  );
}

interface ActionRowProps extends RowTextProps {
  icon: IconName;
  disabled?: boolean;
  /** Shows a chevron. */
  opensScreen?: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  disabled,
  opensScreen = false,
  onPress,
  ...textProps
}: ActionRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {!isLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      <RowText {...textProps} />
      {opensScreen && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  wrappingRow: { flexWrap: 'wrap' },
  // Beside the text a control keeps its width. When it wraps, it fills its own line.
  text: { flexGrow: 1000, flexShrink: 1, flexBasis: 96, gap: 2 },
  control: { flexGrow: 1, flexBasis: 156 },
  stackedControl: { width: '100%' },
  iconTile: { padding: spacing.sm, backgroundColor: getTint('primary'), borderRadius: 10 },
});
