import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WorkoutBar } from '../components/train/WorkoutBar';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import type { TabParamList } from '../src/routes';
import { colors } from '../src/theme';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Train: { selected: 'barbell', unselected: 'barbell-outline' },
  Exercises: { selected: 'grid', unselected: 'grid-outline' },
  History: { selected: 'time', unselected: 'time-outline' },
  Body: { selected: 'body', unselected: 'body-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** The workout bar is laid out above the tabs, so it never covers the end of a list. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const selectedName = state.routes[state.index].name;
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      {selectedName !== 'Train' && <WorkoutBar onOpenTrain={() => navigation.navigate('Train')} />}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => {
          const name = route.name as keyof TabParamList;
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                size={24}
                color={color}
              />
              <Text
                variant="smallLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 14 },
});
