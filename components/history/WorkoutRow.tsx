import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorkoutWithSets } from '../../src/domain/history/historyPage';
import { calculateTotals } from '../../src/domain/history/totals';
import { getWorkoutName } from '../../src/domain/history/workoutName';
import { useHistoryFormat } from '../../src/hooks/history/useHistoryFormat';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { formatDate } from '../../src/i18n/formatDate';
import { formatWorkoutDuration } from '../../src/i18n/formatSet';
import { colors, spacing } from '../../src/theme';
import { Badge } from '../ui/Badge';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const WorkoutRow = memo(function WorkoutRow({ workout, sets }: WorkoutWithSets): ReactNode {
  const format = useHistoryFormat();
  const { t, language } = format;
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isActive = workout.status === 'active';
  const name = getWorkoutName(workout, sets, format);
  const { setCount, repCount, durationSec } = calculateTotals(workout, sets);
  const totals = [
    t('common.setCount', { count: setCount }),
    ...(repCount > 0 ? [t('common.repCount', { count: repCount })] : []),
    ...(durationSec > 0 ? [formatWorkoutDuration(durationSec, t)] : []),
  ].join(' · ');
  const status = isActive ? t('history.inProgress') : null;
  const date = formatDate(workout.localDate, 'dateWithWeekday', language);

  return (
    <Touchable
      testID="workout-row"
      aria-label={[name, status ?? date, totals].join(', ')}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={[cardStyles.card, styles.row, isActive && styles.activeRow]}
    >
      {!isLargeText && (
        <View style={styles.date}>
          <Numeral>{Number(workout.localDate.slice(8))}</Numeral>
          <Text variant="caption" color="textMuted">
            {formatDate(workout.localDate, 'shortWeekday', language)}
          </Text>
        </View>
      )}
      <View style={styles.text}>
        {isLargeText && (
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        )}
        {status !== null && <Badge label={status} icon="pulse" color="success" />}
        {/* The name of an open workout is unknown until its first set is saved. */}
        {(!isActive || setCount > 0) && (
          <Text variant="label" numberOfLines={isLargeText ? 4 : 2}>
            {name}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {totals}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  activeRow: { borderColor: colors.success },
  date: { minWidth: 40, alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
