import { isRunning, type WorkoutState } from '../../domain/workout/workoutState';
import type { CancelTimeout } from '../../services/clock';
import type { Services } from '../../services/services';

/** Without this limit, a forgotten Finish would keep the screen on until the battery is empty. */
const IDLE_TIMEOUT_MS = 15 * 60_000;

/** Returns the function to call with each new state. It keeps the screen on during a workout. */
export function createKeepAwakeUpdater({
  clock,
  keepAwake,
}: Pick<Services, 'clock' | 'keepAwake'>): (state: WorkoutState) => void {
  let isEnabled = false;
  let cancelIdleTimeout: CancelTimeout | undefined;

  function setEnabled(shouldEnable: boolean): void {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    keepAwake.setKeepAwake(isEnabled);
  }

  return (state) => {
    cancelIdleTimeout?.();
    setEnabled(state.session !== null);
    if (isEnabled && !isRunning(state))
      cancelIdleTimeout = clock.scheduleTimeout(() => setEnabled(false), IDLE_TIMEOUT_MS);
  };
}
