import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { parseGuidePreferences, type GuidePreferences } from '../../domain/guides/guidePreferences';

/** Loads at start-up, so the stored choices are ready before a guide opens. */
export const useGuidePreferences = create<GuidePreferences>()(
  persist(() => parseGuidePreferences({}), {
    name: 'guidePreferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: parseGuidePreferences,
  }),
);

export function saveGuidePreferences(changes: Partial<GuidePreferences>): void {
  useGuidePreferences.setState(changes);
}
