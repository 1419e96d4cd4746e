import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { RecoverySheet } from '../components/train/RecoverySheet';
import { SheetHost } from '../components/ui/SheetHost';
import { ToastHost } from '../components/ui/ToastHost';
import type { RootStackParamList } from '../src/routes';
import { colors } from '../src/theme';
import { BodyEntriesScreen } from './body/BodyEntriesScreen';
import { ShapePickerScreen } from './body/ShapePickerScreen';
import { CategoryScreen } from './exercises/CategoryScreen';
import { ExerciseDetailScreen } from './exercises/ExerciseDetailScreen';
import { ExerciseFormScreen } from './exercises/ExerciseFormScreen';
import { FoodGuideScreen } from './guides/FoodGuideScreen';
import { TrainingWeekScreen } from './guides/TrainingWeekScreen';
import { WorkoutDetailScreen } from './history/WorkoutDetailScreen';
import { WorkoutSummaryScreen } from './history/WorkoutSummaryScreen';
import { LicencesScreen } from './settings/LicencesScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Category" component={CategoryScreen} />
          <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
          <Stack.Screen name="ExerciseForm" component={ExerciseFormScreen} />
          <Stack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
          <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
          <Stack.Screen name="ShapePicker" component={ShapePickerScreen} />
          <Stack.Screen name="BodyEntries" component={BodyEntriesScreen} />
          <Stack.Screen name="FoodGuide" component={FoodGuideScreen} />
          <Stack.Screen name="TrainingWeek" component={TrainingWeekScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Navigator>
        <RecoverySheet />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
