import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../src/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const SHEET_ANIMATION_MS = 220;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

export const IsInSheetContext = createContext(false);

export interface SheetPanelProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Android back and a swipe. Omit it to require a choice. */
  onClose?: () => void;
  /** Set it while `onClose` may keep the sheet open, for example to ask about unsaved text. */
  isSwipeDisabled?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  isVisible,
  title,
  onClose,
  isSwipeDisabled = false,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.65], 'clamp'),
  }));

  useEffect(() => {
    if (!isVisible) sheetRef.current?.close();
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal={isVisible}
      onAccessibilityEscape={onClose}
      aria-label={title}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + spacing.lg}
        enablePanDownToClose={onClose !== undefined && !isSwipeDisabled}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isVisible ? onClose : undefined}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.xl }}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {onClose && (
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
                style={styles.closeButton}
              />
            )}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.handle,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
});
