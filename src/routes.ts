import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Train: undefined;
  Exercises: undefined;
  History: undefined;
  Body: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Category: { categoryId: string };
  ExerciseDetail: { exerciseId: string };
  /** With `exerciseId`, edits that exercise. Otherwise adds one, to `categoryId` by default. */
  ExerciseForm: { exerciseId?: string; categoryId?: string };
  WorkoutSummary: { workoutId: string };
  WorkoutDetail: { workoutId: string };
  ShapePicker: { entryId?: string };
  BodyEntries: { kind: 'weight' | 'height' | 'shape' };
  FoodGuide: undefined;
  TrainingWeek: undefined;
  Privacy: undefined;
  Licences: undefined;
};
