import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const CORNER_BUTTON_SIZE = { width: 60, height: 50 };

interface CornerButtonProps {
  corner: 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';
  /** The accessible name. */
  label: string;
  caption: string;
  /** Shown when there is no `icon`. */
  value?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A secondary control in the free space beside the ring, so that it takes no row of its own. */
export function CornerButton({
  corner,
  label,
  caption,
  value,
  icon,
  onPress,
}: CornerButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[corner]]}>
      {icon ? (
        <Icon name={icon} size={21} />
      ) : (
        <Numeral size={20} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {value}
        </Numeral>
      )}
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CORNER_BUTTON_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  caption: { fontSize: 11, lineHeight: 14 },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
});
