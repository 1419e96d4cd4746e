import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme';
import { IconButton } from './IconButton';
import { Numeral } from './Numeral';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REPEAT_INTERVAL_MS = 90;

/** Below this width the buttons lose their fill and inset, which leaves room for the value. */
const COMPACT_WIDTH = 156;

interface StepperProps {
  label: string;
  /** Set it where the row beside the stepper already names the value. */
  isLabelHidden?: boolean;
  valueText: string;
  unit?: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
  /** Opens direct entry. */
  onPressValue?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  isLabelHidden = false,
  valueText,
  unit,
  canDecrease,
  canIncrease,
  onStep,
  onPressValue,
  style,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const [isCompact, setIsCompact] = useState(false);
  const value = (
    <>
      <Numeral size={isCompact ? 20 : 24} unit={unit} numberOfLines={1} adjustsFontSizeToFit>
        {valueText}
      </Numeral>
      {!isLabelHidden && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isCompact ? styles.compactLabel : styles.label}
        >
          {label}
        </Text>
      )}
    </>
  );
  return (
    <View
      style={[styles.stepper, isCompact && styles.compactStepper, style]}
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.width < COMPACT_WIDTH)}
    >
      <StepButton
        icon="remove"
        label={t('common.decrease', { name: label })}
        isEnabled={canDecrease}
        isFilled={!isCompact}
        onStep={() => onStep(-1)}
      />
      {onPressValue ? (
        <Touchable
          aria-label={`${label}: ${valueText} ${unit ?? ''}`.trim()}
          onPress={onPressValue}
          style={styles.value}
        >
          {value}
        </Touchable>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
      <StepButton
        icon="add"
        label={t('common.increase', { name: label })}
        isEnabled={canIncrease}
        isFilled={!isCompact}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  isEnabled: boolean;
  isFilled: boolean;
  onStep: () => void;
}

/** Steps once on a press, and repeatedly during a long press. */
function StepButton({ icon, label, isEnabled, isFilled, onStep }: StepButtonProps): ReactNode {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while held may get no press-out event.
  if (isRepeating && !isEnabled) setIsRepeating(false);

  useEffect(() => {
    if (!isRepeating) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return (
    <IconButton
      icon={icon}
      label={label}
      disabled={!isEnabled}
      onPress={onStep}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={isFilled && styles.filledButton}
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  compactStepper: { paddingHorizontal: 0, paddingVertical: 2 },
  filledButton: { backgroundColor: colors.raised },
  value: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12 },
  compactLabel: { fontSize: 11 },
});
