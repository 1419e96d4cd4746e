import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { useAppStores } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, radius, spacing } from '../../src/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'primary' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

/** Shows the toast at the top, clear of the keyboard and the workout controls. */
export function ToastHost(): ReactNode {
  const { toast, hideToast } = useStore(useAppStores().toastStore);
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  if (!toast) return null;
  const { action } = toast;
  return (
    <Animated.View
      key={toast.message}
      testID="toast"
      entering={FadeInUp.duration(180)}
      style={[styles.toast, { top: insets.top + spacing.sm }, !action && styles.passive]}
    >
      <Icon {...TONE_ICONS[toast.tone]} size={22} />
      <View style={[styles.message, isLargeText && styles.fullWidthMessage]}>
        <Text>{toast.message}</Text>
      </View>
      {action && (
        <Button
          variant="plain"
          size="small"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.raised,
    borderColor: colors.handle,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: 0, paddingVertical: 14 },
  fullWidthMessage: { flexBasis: '80%' },
});
