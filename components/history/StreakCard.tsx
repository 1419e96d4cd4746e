import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { StreakSummary, WeekDay } from '../../src/domain/history/streakSummary';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDate } from '../../src/i18n/formatDate';
import { colors, getTint, spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';

const DAY_SIZE = 32;

export function StreakCard({ streak }: { streak: StreakSummary }): ReactNode {
  const { t } = useTranslation();
  const hasStreak = streak.dayCount > 0;
  const hasTrainedToday = streak.weekDays.some((day) => day.isToday && day.hasSets);
  return (
    <Card style={styles.card}>
      {hasStreak && <WarmGradient />}
      <View accessible testID="streak" style={styles.headline}>
        <Icon name="flame" size={34} color={hasStreak ? 'caution' : 'textMuted'} />
        <Numeral size={46}>{streak.dayCount}</Numeral>
        <View style={styles.label}>
          <Text variant="subheading">{t('history.streak.unit')}</Text>
          {!hasTrainedToday && (
            <Text variant="caption" color="textMuted">
              {t(hasStreak ? 'history.streak.keep' : 'history.streak.start')}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.week}>
        {streak.weekDays.map((day) => (
          <DayMarker key={day.date} day={day} />
        ))}
      </View>
    </Card>
  );
}

function DayMarker({ day: { date, hasSets, isToday } }: { day: WeekDay }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = t(hasSets ? 'history.streak.trained' : 'history.streak.notTrained', {
    day: formatDate(date, 'weekday', language),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={[styles.marker, isToday && styles.todayMarker, hasSets && styles.trainedMarker]}>
        {hasSets && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
      <Text variant={isToday ? 'smallLabel' : 'caption'} color={isToday ? 'text' : 'textMuted'}>
        {formatDate(date, 'narrowWeekday', language)}
      </Text>
    </View>
  );
}

function WarmGradient(): ReactNode {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="0.8">
            <Stop offset={0} stopColor={colors.caution} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.caution} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, overflow: 'hidden' },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, marginLeft: spacing.xs },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  marker: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint('text', 0.08),
    borderRadius: DAY_SIZE / 2,
  },
  todayMarker: { borderColor: colors.caution, borderWidth: 2 },
  trainedMarker: { backgroundColor: colors.caution },
});
