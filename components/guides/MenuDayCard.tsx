import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPortion, type Dish } from '../../src/domain/guides/dishes';
import type { Goal } from '../../src/domain/guides/goal';
import type { Meal } from '../../src/domain/guides/menus';
import type { UpcomingDay } from '../../src/domain/guides/upcomingDays';
import { useDayLabel } from '../../src/hooks/guides/useDayLabel';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useLanguage } from '../../src/hooks/useLanguage';
import { spacing } from '../../src/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayCard } from './DayCard';
import { DishImage } from './DishImage';

const THUMBNAIL_SIZE = 84;

interface MenuDayCardProps {
  day: UpcomingDay;
  meals: Meal[];
  goal: Goal;
  onSelectDish: (dish: Dish) => void;
}

export function MenuDayCard({ day, meals, goal, onSelectDish }: MenuDayCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const dayLabel = useDayLabel(day);
  return (
    <DayCard day={day}>
      <Text role="heading" variant="subheading" color={day.isToday ? 'primary' : 'text'}>
        {dayLabel}
      </Text>
      {meals.map(({ slot, dish }) => (
        <Touchable
          key={slot}
          onPress={() => onSelectDish(dish)}
          style={[styles.meal, !isLargeText && styles.mealRow]}
        >
          <DishImage dishId={dish.id} size={THUMBNAIL_SIZE} />
          <View style={styles.details}>
            <Text variant="overline" color="textMuted">
              {t(`guides.food.slots.${slot}`)}
            </Text>
            <Text variant="label">{dish.names[language]}</Text>
            <Text variant="caption" color="textMuted">
              {formatPortion(dish, goal, language).join(t('guides.food.servingSeparator'))}
            </Text>
          </View>
        </Touchable>
      ))}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  meal: { gap: spacing.md },
  mealRow: { flexDirection: 'row', alignItems: 'center' },
  details: { flexShrink: 1, gap: 2 },
});
