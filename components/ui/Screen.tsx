import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../src/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Keeps a focused field clear of the keyboard and of a footer above it. */
const FOCUSED_FIELD_OFFSET = 110;

interface ScreenProps extends ScreenHeaderProps {
  /** False when the children bring their own list, styled with `screenStyles.content`. */
  isScrollable?: boolean;
  /** Pinned to the bottom, and lifted above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar covers the bottom inset.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  return (
    <View style={[screenStyles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenStyles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={screenStyles.footer}>
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
});
