import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INSET = 3;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrappedTrack]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="smallLabel" color={isSelected ? 'onAccent' : 'textMuted'} isCentered>
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',

    backgroundColor: colors.raised,
    borderRadius: radius.control,
  },
  wrappedTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: INSET,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - INSET,
  },
  selectedThumb: { backgroundColor: colors.primary },
});
