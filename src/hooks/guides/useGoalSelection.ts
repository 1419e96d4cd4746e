import { useState } from 'react';
import type { Goal } from '../../domain/guides/goal';
import { useSuggestedGoal } from '../body/useSuggestedGoal';
import { saveGuidePreferences, useGuidePreferences } from './useGuidePreferences';

export interface GoalSelection {
  goal: Goal;
  suggestion: ReturnType<typeof useSuggestedGoal>;
  selectGoal: (goal: Goal) => void;
}

/** Starts on the goal that the body result suggests, or else on the last one chosen. */
export function useGoalSelection(): GoalSelection {
  const suggestion = useSuggestedGoal();
  const lastGoal = useGuidePreferences((preferences) => preferences.goal);
  const [selectedGoal, setSelectedGoal] = useState<Goal | null>(null);

  function selectGoal(goal: Goal): void {
    setSelectedGoal(goal);
    saveGuidePreferences({ goal });
  }

  return { goal: selectedGoal ?? suggestion?.goal ?? lastGoal, suggestion, selectGoal };
}
