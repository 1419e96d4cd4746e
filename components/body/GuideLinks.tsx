import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSuggestedGoal } from '../../src/hooks/body/useSuggestedGoal';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { spacing } from '../../src/theme';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LINKS = [
  { route: 'FoodGuide', icon: 'restaurant' },
  { route: 'TrainingWeek', icon: 'calendar' },
] as const;

/** At the default text size. The links stack when two no longer fit side by side. */
const MINIMUM_LINK_WIDTH = 130;

export function GuideLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const suggestion = useSuggestedGoal();
  const flexBasis = MINIMUM_LINK_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {LINKS.map(({ route, icon }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[cardStyles.card, styles.link, { flexBasis }]}
        >
          <Icon name={icon} size={22} color="primary" />
          <Text variant="label" style={styles.title}>
            {t(`body.links.${route}.title`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {suggestion ? t(`guides.goals.${suggestion.goal}`) : t(`body.links.${route}.hint`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  link: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  title: { marginTop: spacing.xs },
});
