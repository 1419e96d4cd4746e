import type { WorkoutCommand } from '../workout/commands';
import type { WorkoutState } from '../workout/workoutState';

/**
 * Drops "next set" when the set ended by itself after the utterance's first result, at the
 * monotonic time `firstResultMs`. The command would otherwise skip the whole rest.
 */
export function dropOutdatedCommands(
  commands: WorkoutCommand[],
  firstResultMs: number,
  { phase, interval }: WorkoutState,
): WorkoutCommand[] {
  const hasSetEndedSince = phase === 'rest' && interval.startMs > firstResultMs;
  return hasSetEndedSince ? commands.filter(({ type }) => type !== 'advanceSet') : commands;
}
