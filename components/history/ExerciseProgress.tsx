import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import type { Trend } from '../../src/domain/history/progress';
import type { SetRecord } from '../../src/domain/history/workoutRecords';
import type { CountMode } from '../../src/domain/workout/parameters';
import { useHistoryFormat } from '../../src/hooks/history/useHistoryFormat';
import { useExerciseProgress } from '../../src/hooks/history/useHistoryQueries';
import { formatDate } from '../../src/i18n/formatDate';
import { formatCount, formatLoad, formatSetResult } from '../../src/i18n/formatSet';
import { colors, getTint, radius, spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryFallback } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { SetRow } from './SetRow';
import { TrendChart } from './TrendChart';

/** The best set, the trend and the last workout's sets of one exercise. */
export function ExerciseProgress({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const query = useExerciseProgress(exercise);
  const progress = query.data;
  return (
    <View testID="exercise-progress" style={styles.container}>
      <Text role="heading" variant="subheading">
        {t('history.progress.title')}
      </Text>
      <Card style={styles.card}>
        {progress === undefined && <QueryFallback query={query} />}
        {progress === null && <Text color="textMuted">{t('history.progress.empty')}</Text>}
        {progress?.bestSet && <BestSet set={progress.bestSet} />}
        {progress && progress.trend.points.length > 1 && (
          <TrendSection trend={progress.trend} countMode={exercise.countMode} />
        )}
        {progress && <LastSets sets={progress.lastSets} />}
      </Card>
    </View>
  );
}

function BestSet({ set }: { set: SetRecord }): ReactNode {
  const format = useHistoryFormat();
  const { t, language } = format;
  return (
    <View accessible style={styles.bestSet}>
      <View style={styles.trophy}>
        <Icon name="trophy" size={22} color="caution" />
      </View>
      <View style={styles.bestSetText}>
        <Text variant="caption" color="textMuted">
          {t('history.progress.bestSet', { date: formatDate(set.localDate, 'date', language) })}
        </Text>
        <Text variant="heading">{formatSetResult(set, format)}</Text>
      </View>
    </View>
  );
}

function TrendSection({
  trend: { metric, points },
  countMode,
}: {
  trend: Trend;
  countMode: CountMode;
}): ReactNode {
  const format = useHistoryFormat();
  const { t, language } = format;
  return (
    <View accessible style={[styles.section, styles.trend]}>
      <Text variant="caption" color="textMuted">
        {t(`history.progress.trend.${metric === 'load' ? metric : countMode}`, {
          count: points.length,
        })}
      </Text>
      <TrendChart values={points.map((point) => point.value)} />
      <View style={styles.trendLabels}>
        {[points[0], points[points.length - 1]].map(({ date, value }, index) => (
          <View key={index} style={[styles.trendLabel, index > 0 && styles.lastTrendLabel]}>
            <Text variant="smallLabel">
              {metric === 'load' ? formatLoad(value, format) : formatCount(value, countMode, t)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDate(date, 'dayMonth', language)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function LastSets({ sets }: { sets: SetRecord[] }): ReactNode {
  const { t, language } = useHistoryFormat();
  return (
    <View style={styles.section}>
      <Text variant="caption" color="textMuted">
        {t('history.progress.lastTime', { date: formatDate(sets[0].localDate, 'date', language) })}
      </Text>
      {sets.map((set, index) => (
        <SetRow key={set.id} set={set} setNumber={index + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.xs },
  card: { gap: spacing.md },
  bestSet: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  trophy: { padding: 11, backgroundColor: getTint('caution'), borderRadius: radius.control },
  bestSetText: { flex: 1 },
  section: { paddingTop: spacing.md, borderTopColor: colors.border, borderTopWidth: 1 },
  trend: { gap: spacing.sm },
  trendLabels: { flexDirection: 'row' },
  trendLabel: { flex: 1 },
  lastTrendLabel: { alignItems: 'flex-end' },
});
