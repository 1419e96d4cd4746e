import { AppState, Linking } from 'react-native';
import type { AppLifecycle } from '../services';

export const phoneAppLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => void Linking.openSettings(),
};
