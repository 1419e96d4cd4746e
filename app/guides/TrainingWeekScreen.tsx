import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { GoalPicker } from '../../components/guides/GoalPicker';
import { Note } from '../../components/guides/Note';
import { PlanDayCard } from '../../components/guides/PlanDayCard';
import { WeekOverview } from '../../components/guides/WeekOverview';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { listUpcomingDays, type UpcomingDay } from '../../src/domain/guides/upcomingDays';
import { buildWeekPlan, PLACES } from '../../src/domain/guides/weekPlans';
import { useGoalSelection } from '../../src/hooks/guides/useGoalSelection';
import {
  saveGuidePreferences,
  useGuidePreferences,
} from '../../src/hooks/guides/useGuidePreferences';
import { useCatalog } from '../../src/hooks/useAppStores';
import { useToday } from '../../src/hooks/useToday';

export function TrainingWeekScreen(): ReactNode {
  const { t } = useTranslation();
  const days = listUpcomingDays(useToday());
  const goalSelection = useGoalSelection();
  const { goal } = goalSelection;
  const place = useGuidePreferences((preferences) => preferences.place);
  const week = buildWeekPlan(goal, place, useCatalog());

  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef(new Map<number, number>());

  function scrollToDay({ weekdayIndex }: UpcomingDay): void {
    const y = cardOffsetsRef.current.get(weekdayIndex);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <Screen title={t('guides.week.title')} isScrollable={false}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={screenStyles.content}>
        <GoalPicker {...goalSelection} />
        <ChipGroup
          label={t('guides.week.place')}
          options={PLACES}
          chipRole="radio"
          selectedOptions={[place]}
          getOptionLabel={(option) => t(`guides.week.places.${option}`)}
          onPress={(option) => saveGuidePreferences({ place: option })}
        />
        <WeekOverview days={days} week={week} onSelectDay={scrollToDay} />
        {days.map((day) => (
          <PlanDayCard
            key={`${goal}/${place}/${day.date}`}
            day={day}
            plan={week[day.weekdayIndex]}
            onLayout={({ nativeEvent }) =>
              cardOffsetsRef.current.set(day.weekdayIndex, nativeEvent.layout.y)
            }
          />
        ))}
        <Note icon="bulb-outline" iconColor="caution" text={t(`guides.week.tips.${goal}`)} />
        <Note icon="information-circle-outline" text={t('guides.week.disclaimer')} />
      </ScrollView>
    </Screen>
  );
}
