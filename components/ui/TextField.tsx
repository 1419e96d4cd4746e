import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePlatform } from '../../src/hooks/usePlatform';
import { colors, spacing } from '../../src/theme';
import { Field, fieldStyles, type FieldProps } from './Field';
import { IsInSheetContext } from './SheetPanel';
import { MAX_FONT_SCALE, Text, useFontStyle } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit, shown after the text. */
  suffix?: string;
  /** Marks the field without a message, for an error that several fields share. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  suffix,
  isInvalid = error !== undefined,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { SheetTextInput } = usePlatform();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const fontStyle = useFontStyle(400);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} containerStyle={containerStyle}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          isInvalid && fieldStyles.invalidBox,
        ]}
      >
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, fontStyle, inputProps.multiline && styles.multilineInput, style]}
        />
        {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
});
