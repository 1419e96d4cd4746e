import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, spacing } from '../../src/theme';
import { fieldStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MAX_FONT_SCALE, useFontStyle } from '../ui/Text';

interface SearchBarProps {
  query: string;
  exerciseCount: number;
  onChange: (query: string) => void;
}

export function SearchBar({ query, exerciseCount, onChange }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = t('exercises.search.label');
  const fontStyle = useFontStyle(400);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.bar, isFocused && fieldStyles.focusedBox]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={
          isLargeText ? label : t('exercises.search.placeholder', { count: exerciseCount })
        }
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        style={[styles.input, fontStyle]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textMuted"
          label={t('exercises.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    color: colors.text,
  },
});
