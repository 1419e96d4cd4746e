import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Catalog } from '../domain/exercises/exercise';
import type { Settings } from '../domain/settings';
import type { AppStores } from '../store/appStores';
import type { ToastState } from '../store/toastStore';
import type { WorkoutStoreState } from '../store/workout/workoutStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores was called outside AppStoresContext.');
  return stores;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppStores().settingsStore, (state) => state.settings[key]);
}

export function useCatalog(): Catalog {
  return useStore(useAppStores().catalogStore, (state) => state.catalog);
}

export function useWorkoutStore<Value>(selectValue: (state: WorkoutStoreState) => Value): Value {
  return useStore(useAppStores().workoutStore, selectValue);
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useAppStores().toastStore, (state) => state.showToast);
}
