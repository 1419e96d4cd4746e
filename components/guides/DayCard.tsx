import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import type { UpcomingDay } from '../../src/domain/guides/upcomingDays';
import { colors, spacing } from '../../src/theme';
import { Card } from '../ui/Card';

interface DayCardProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  day: UpcomingDay;
}

export function DayCard({ day, ...viewProps }: DayCardProps): ReactNode {
  return (
    <Card testID="day-card" {...viewProps} style={[styles.card, day.isToday && styles.today]} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  today: { borderColor: colors.primary },
});
