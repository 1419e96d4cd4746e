import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, spacing } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const COMPACT_CONTROL_WIDTH = 148;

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
  /** The control moves below the text when this width does not fit beside it. */
  controlWidth?: number | '100%';
  children: ReactNode;
}

export function ControlRow({ controlWidth, children, ...textProps }: ControlRowProps): ReactNode {
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <RowText {...textProps} />
      <View style={{ width: controlWidth }}>{children}</View>
    </View>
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
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      <View style={styles.iconTile}>
        <Icon name={icon} color="primary" />
      </View>
      <RowText {...textProps} />
      {opensScreen && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  wrappingRow: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: 2 },
  iconTile: { padding: spacing.sm, backgroundColor: getTint('primary'), borderRadius: 10 },
});
