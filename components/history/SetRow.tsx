import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SetRecord } from '../../src/domain/history/workoutRecords';
import { useHistoryFormat } from '../../src/hooks/history/useHistoryFormat';
import { formatSetResult, formatSetTiming } from '../../src/i18n/formatSet';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../src/theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SetRowProps {
  set: SetRecord;
  setNumber: number;
  isNewBest?: boolean;
  onPress?: () => void;
}

export function SetRow({ set, setNumber, isNewBest = false, onPress }: SetRowProps): ReactNode {
  const format = useHistoryFormat();
  const content = (
    <>
      <Text variant="caption" color="textMuted" style={styles.number}>
        {setNumber}
      </Text>
      <View style={[styles.values, !onPress && styles.inlineValues]}>
        <View style={styles.result}>
          <Text variant="label">{formatSetResult(set, format)}</Text>
          {isNewBest && (
            <Badge label={format.t('history.set.newBest')} icon="trophy" color="caution" />
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {formatSetTiming(set, format)}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible testID="set-row" style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID="set-row"
      accessibilityHint={format.t('common.edit')}
      onPress={onPress}
      style={[styles.row, styles.editableRow]}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, paddingVertical: 6 },
  editableRow: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  number: { minWidth: 16 },
  values: { flex: 1 },
  inlineValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  result: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
