import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RootStackParamList, TabParamList } from '../routes';

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that closes every stacked screen and shows a tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab })),
    [navigation],
  );
}
