import { WorkoutAudio } from '../../../modules/workout-audio';
import { phoneClock } from './phoneClock';
import { setPlaybackMode, type PlatformAudio } from './platformAudio';

const EARBUD_ROUTE_TIMEOUT_MS = 5000;

function isEarbudRoute(): boolean {
  return WorkoutAudio.getInputRoute() === 'earbuds';
}

/** Resolves when the earbud route is confirmed, or after `EARBUD_ROUTE_TIMEOUT_MS`. */
function waitForEarbudRoute(): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      subscription.remove();
      cancelTimeout();
      resolve();
    };
    const subscription = WorkoutAudio.addListener('onInputRouteChange', () => {
      if (isEarbudRoute()) finish();
    });
    const cancelTimeout = phoneClock.scheduleTimeout(finish, EARBUD_ROUTE_TIMEOUT_MS);
  });
}

async function selectEarbuds(): Promise<void> {
  const isRequested = await WorkoutAudio.startBluetoothInput();
  if (isRequested && !isEarbudRoute()) await waitForEarbudRoute();
}

export const androidAudio: PlatformAudio = {
  async initialize() {
    // Called only here: it switches the speakerphone on, which would cancel the earbud route.
    await setPlaybackMode();
    await WorkoutAudio.stopBluetoothInput();
  },

  async activate({ input, notification }) {
    await Promise.all([
      WorkoutAudio.startWorkoutService(notification.title, notification.text, input !== null),
      input === 'earbuds' ? selectEarbuds() : WorkoutAudio.stopBluetoothInput(),
    ]);
  },

  async deactivate() {
    await Promise.all([WorkoutAudio.stopBluetoothInput(), WorkoutAudio.stopWorkoutService()]);
  },
};
