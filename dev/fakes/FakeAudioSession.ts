import type { InputRoute } from '../../src/domain/voice/recognizerEvents';
import type {
  AudioRequest,
  AudioSession,
  AudioSessionEvent,
  SoundName,
} from '../../src/services/audioSession';
import type { Clock } from '../../src/services/clock';
import { createEmitter } from '../../src/services/emitter';

export interface RecordedSound {
  name: SoundName;
  /** Monotonic time at which the sound started. */
  timeMs: number;
}

/** Records sounds and requests, and simulates earbuds and calls. */
export class FakeAudioSession implements AudioSession {
  private readonly emitter = createEmitter<AudioSessionEvent>();
  private readonly sounds: RecordedSound[] = [];
  private request: AudioRequest | null = null;
  private areEarbudsConnected = false;

  readonly subscribe = this.emitter.subscribe;

  constructor(
    private readonly clock: Clock,
    private readonly output?: (name: SoundName) => void,
  ) {}

  async acquire(request: AudioRequest): Promise<InputRoute> {
    this.request = request;
    return this.getRoute();
  }

  release(): void {
    this.request = null;
  }

  playSound(name: SoundName): void {
    this.sounds.push({ name, timeMs: this.clock.getMonotonicMs() });
    this.output?.(name);
  }

  setEarbudsConnected(isConnected: boolean): void {
    const previousRoute = this.getRoute();
    this.areEarbudsConnected = isConnected;
    const route = this.getRoute();
    if (route !== previousRoute) this.emitter.emit({ type: 'routeChange', route });
  }

  setCallActive(isActive: boolean): void {
    this.emitter.emit({ type: 'callChange', isActive });
  }

  /** Null while the session is released. */
  getRequest(): AudioRequest | null {
    return this.request;
  }

  getSounds(): RecordedSound[] {
    return [...this.sounds];
  }

  clearSounds(): void {
    this.sounds.length = 0;
  }

  private getRoute(): InputRoute {
    return this.areEarbudsConnected && this.request?.input === 'earbuds' ? 'earbuds' : 'phone';
  }
}
