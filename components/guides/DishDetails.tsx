import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPortion, type Dish } from '../../src/domain/guides/dishes';
import type { Goal } from '../../src/domain/guides/goal';
import { useLanguage } from '../../src/hooks/useLanguage';
import { colors, radius, spacing } from '../../src/theme';
import { Text } from '../ui/Text';
import { DishImage } from './DishImage';
import { Note } from './Note';

const MAX_IMAGE_SIZE = 260;
/** Leaves room for the portion on a short screen. */
const MAX_IMAGE_HEIGHT_FRACTION = 0.3;

export function DishDetails({ dish, goal }: { dish: Dish; goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.picture}>
        <DishImage
          dishId={dish.id}
          size={Math.min(MAX_IMAGE_SIZE, height * MAX_IMAGE_HEIGHT_FRACTION)}
        />
      </View>
      <Text>{dish.descriptions[language]}</Text>
      <View style={styles.portion}>
        <Text variant="overline" color="primary">
          {t('guides.food.portion', { goal: t(`guides.goals.${goal}`) })}
        </Text>
        {formatPortion(dish, goal, language).map((serving) => (
          <Text key={serving} variant="label">
            {serving}
          </Text>
        ))}
      </View>
      <Note icon="hand-left-outline" text={t('guides.food.measures')} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  portion: {
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.raised,
    borderRadius: radius.card,
  },
});
