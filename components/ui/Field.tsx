import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { colors, radius, spacing } from '../../src/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Puts a label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[fieldStyles.field, containerStyle]}>
      <Text variant="smallLabel" color="textMuted">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {error}
    </Text>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
});
