import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../src/theme';
import { Chip } from './Chip';

interface ChipGroupProps<Option> {
  /** The accessible name of the group. */
  label: string;
  chipRole: 'radio' | 'checkbox';
  accent?: ColorName;
  options: readonly Option[];
  selectedOptions: readonly Option[];
  getOptionLabel: (option: Option) => string;
  onPress: (option: Option) => void;
}

export function ChipGroup<Option extends string>({
  label,
  chipRole,
  accent,
  options,
  selectedOptions,
  getOptionLabel,
  onPress,
}: ChipGroupProps<Option>): ReactNode {
  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role={chipRole}
          accent={accent}
          label={getOptionLabel(option)}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onPress(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

export function toggleOption<Option>(selectedOptions: readonly Option[], option: Option): Option[] {
  return selectedOptions.includes(option)
    ? selectedOptions.filter((other) => other !== option)
    : [...selectedOptions, option];
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { maxWidth: '100%' },
});
