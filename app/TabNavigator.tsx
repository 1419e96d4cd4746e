import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSummaryRouting } from '../src/hooks/history/useSummaryRouting';
import type { TabParamList } from '../src/routes';
import { BodyScreen } from './body/BodyScreen';
import { ExercisesScreen } from './exercises/ExercisesScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TabBar } from './TabBar';
import { TrainScreen } from './train/TrainScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useSummaryRouting();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Train" component={TrainScreen} />
      <Tabs.Screen name="Exercises" component={ExercisesScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Body" component={BodyScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
