import type { Verdict } from '../../domain/body/evaluateBody';
import type { Goal } from '../../domain/guides/goal';
import { useBody } from './useBody';

/** Returns null whenever the Body tab shows no verdict. */
export function useSuggestedGoal(): { goal: Goal; verdict: Verdict } | null {
  const assessment = useBody().body?.summary.assessment;
  return assessment?.status === 'verdict' ? assessment : null;
}
