import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UpcomingDay } from '../../src/domain/guides/upcomingDays';
import type { DayFocus, PlanDay } from '../../src/domain/guides/weekPlans';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDate } from '../../src/i18n/formatDate';
import { getTint, spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Badge {
  icon: IconName;
  color: ColorName;
}

const STRENGTH_BADGE: Badge = { icon: 'barbell', color: 'primary' };

const OTHER_BADGES: Partial<Record<DayFocus, Badge>> = {
  cardioCore: { icon: 'flame', color: 'caution' },
  recovery: { icon: 'leaf', color: 'success' },
  rest: { icon: 'moon', color: 'textMuted' },
};

interface WeekOverviewProps {
  days: UpcomingDay[];
  /** Monday first. */
  week: PlanDay[];
  onSelectDay: (day: UpcomingDay) => void;
}

export function WeekOverview({ days, week, onSelectDay }: WeekOverviewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.overview}>
      {days.map((day) => {
        const { focus } = week[day.weekdayIndex];
        const { icon, color } = OTHER_BADGES[focus] ?? STRENGTH_BADGE;
        const label = t('guides.week.showDay', {
          weekday: formatDate(day.date, 'weekday', language),
          focus: t(`guides.week.focuses.${focus}`),
        });
        return (
          <Touchable
            key={day.date}
            aria-label={label}
            onPress={() => onSelectDay(day)}
            style={styles.day}
          >
            <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
              <Icon name={icon} size={18} color={color} />
            </View>
            <Text
              variant={day.isToday ? 'smallLabel' : 'caption'}
              color={day.isToday ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(day.date, 'shortWeekday', language)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps seven 44 pt targets on a 320 pt screen.
  overview: { flexDirection: 'row', marginHorizontal: -spacing.md },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },
});
