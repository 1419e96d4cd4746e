import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { UpcomingDay } from '../../src/domain/guides/upcomingDays';
import type { PlanDay } from '../../src/domain/guides/weekPlans';
import { useDayLabel } from '../../src/hooks/guides/useDayLabel';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useStartExercises } from '../../src/hooks/useStartExercises';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DayCard } from './DayCard';
import { PlanExerciseRow } from './PlanExerciseRow';

interface PlanDayCardProps extends Pick<ViewProps, 'onLayout'> {
  day: UpcomingDay;
  plan: PlanDay;
}

export function PlanDayCard({ day, plan, onLayout }: PlanDayCardProps): ReactNode {
  const { t } = useTranslation();
  const { startPlanDay } = useStartExercises();
  const isLargeText = useIsLargeText();
  const dayLabel = useDayLabel(day);
  const focus = t(`guides.week.focuses.${plan.focus}`);
  // A no-break space keeps the number and its unit together when the heading wraps.
  const duration = t('common.minutes', { value: plan.minutes }).replace(' ', '\u00a0');
  const exerciseIds = plan.exercises.map(({ id }) => id);
  const hasExercises = exerciseIds.length > 0;

  return (
    <DayCard day={day} onLayout={onLayout}>
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
        <View style={styles.titles}>
          <Text variant="overline" color={day.isToday ? 'primary' : 'textMuted'}>
            {dayLabel}
          </Text>
          <Text role="heading" variant="subheading">
            {hasExercises ? `${focus} · ${duration}` : focus}
          </Text>
        </View>
        {hasExercises && (
          <Button
            label={t('common.start')}
            aria-label={t('guides.week.startDay', { weekday: dayLabel, focus })}
            icon="play"
            size="small"
            variant={day.isToday ? 'primary' : 'tonal'}
            onPress={() => startPlanDay(exerciseIds)}
          />
        )}
      </View>
      {plan.exercises.map((exercise) => (
        <PlanExerciseRow
          key={exercise.id}
          exercise={exercise}
          onPress={() => startPlanDay(exerciseIds, exercise.id)}
        />
      ))}
      {!hasExercises && (
        <Text color="textMuted">
          {t(plan.focus === 'rest' ? 'guides.week.restMessage' : 'guides.week.emptyMessage')}
        </Text>
      )}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
