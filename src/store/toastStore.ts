import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimeout, Clock } from '../services/clock';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(clock: Clock): ToastStore {
  let cancelTimeout: CancelTimeout | undefined;

  return createStore<ToastState>((setState, getState) => ({
    toast: null,
    showToast(toast) {
      cancelTimeout?.();
      const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
      cancelTimeout = clock.scheduleTimeout(getState().hideToast, durationMs);
      setState({ toast });
    },
    hideToast() {
      cancelTimeout?.();
      setState({ toast: null });
    },
  }));
}
