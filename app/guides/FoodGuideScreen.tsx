import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { DishDetails } from '../../components/guides/DishDetails';
import { GoalPicker } from '../../components/guides/GoalPicker';
import { MenuDayCard } from '../../components/guides/MenuDayCard';
import { Note } from '../../components/guides/Note';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { CUISINES, DEFAULT_CUISINES, type Dish } from '../../src/domain/guides/dishes';
import { listMeals } from '../../src/domain/guides/menus';
import { listUpcomingDays } from '../../src/domain/guides/upcomingDays';
import { useGoalSelection } from '../../src/hooks/guides/useGoalSelection';
import {
  saveGuidePreferences,
  useGuidePreferences,
} from '../../src/hooks/guides/useGuidePreferences';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useToday } from '../../src/hooks/useToday';

export function FoodGuideScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const days = listUpcomingDays(useToday());
  const goalSelection = useGoalSelection();
  const { goal } = goalSelection;
  const cuisine =
    useGuidePreferences((preferences) => preferences.cuisine) ?? DEFAULT_CUISINES[language];
  const [selectedDish, setSelectedDish] = useState<Dish | null>(null);

  return (
    <Screen title={t('guides.food.title')}>
      <GoalPicker {...goalSelection} />
      <ChipGroup
        label={t('guides.food.cuisine')}
        options={CUISINES}
        chipRole="radio"
        selectedOptions={[cuisine]}
        getOptionLabel={(option) => t(`guides.food.cuisines.${option}`)}
        onPress={(option) => saveGuidePreferences({ cuisine: option })}
      />
      {days.map((day) => (
        <MenuDayCard
          key={day.date}
          day={day}
          meals={listMeals(goal, cuisine, day.weekdayIndex)}
          goal={goal}
          onSelectDish={setSelectedDish}
        />
      ))}
      <Note icon="bulb-outline" iconColor="caution" text={t(`guides.food.tips.${goal}`)} />
      <Note icon="information-circle-outline" text={t('guides.food.disclaimer')} />
      <Sheet
        isVisible={selectedDish !== null}
        title={selectedDish?.names[language] ?? ''}
        onClose={() => setSelectedDish(null)}
      >
        {selectedDish && <DishDetails dish={selectedDish} goal={goal} />}
      </Sheet>
    </Screen>
  );
}
