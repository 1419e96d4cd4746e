import type { InputRoute } from '../domain/voice/recognizerEvents';
import type { Unsubscribe } from './emitter';

export type SoundName = 'tick' | 'start' | 'beep';

export interface AudioRequest {
  /** The preferred microphone, or null for playback only. 'earbuds' falls back to the phone. */
  input: InputRoute | null;
  /** The translated notification of the Android foreground service. */
  notification: { title: string; text: string };
}

export type AudioSessionEvent =
  { type: 'routeChange'; route: InputRoute } | { type: 'callChange'; isActive: boolean };

/** The only owner of the phone's audio configuration. */
export interface AudioSession {
  /**
   * Keeps audio and timers running with the screen off, and selects the microphone. A later call
   * replaces the request. Resolves to the confirmed input route; never rejects.
   */
  acquire(request: AudioRequest): Promise<InputRoute>;
  /** Releases the route, the foreground service, the wake lock and the session. */
  release(): void;
  playSound(name: SoundName): void;
  /** 'routeChange' is emitted only while an input is requested. */
  subscribe(listener: (event: AudioSessionEvent) => void): Unsubscribe;
}
