import { LANGUAGE_TAGS, type Language } from '../../src/domain/language';
import type { RecognizerErrorCode, RecognizerEvent } from '../../src/domain/voice/recognizerEvents';
import type { CancelTimeout, Clock } from '../../src/services/clock';
import { createEmitter } from '../../src/services/emitter';
import type {
  PermissionStatus,
  RecognitionOptions,
  Recognizer,
} from '../../src/services/recognizer';

/** Emits scripted transcripts and errors in the order that the phone's speech service does. */
export class FakeRecognizer implements Recognizer {
  /** False stands for a phone without a speech service. */
  isInstalled = true;
  /** 'undetermined' stands for an iPhone without an on-device model for the language. */
  speechPermission: PermissionStatus = 'granted';
  /** The time from `start` to the 'start' event. With 0, the event is synchronous. */
  startDelayMs = 0;
  /** When true, sessions finish without an 'end' event. */
  omitsEnd = false;
  unsupportedLanguageTags: string[] = [];

  private readonly emitter = createEmitter<RecognizerEvent>();
  private readonly starts: (RecognitionOptions & { timeMs: number })[] = [];
  private isPermissionDenied = false;
  private isOffline = false;
  private isSessionOpen = false;
  private cancelStart: CancelTimeout | null = null;

  readonly subscribe = this.emitter.subscribe;

  constructor(private readonly clock: Clock) {}

  isAvailable(): boolean {
    return this.isInstalled;
  }

  getLanguageTags(language: Language): string[] {
    return language === 'zh' ? [LANGUAGE_TAGS.zh, 'cmn-Hans-CN'] : [LANGUAGE_TAGS[language]];
  }

  async hasMicrophonePermission(): Promise<boolean> {
    return !this.isPermissionDenied;
  }

  requestMicrophonePermission(): Promise<boolean> {
    return this.hasMicrophonePermission();
  }

  async getSpeechPermission(): Promise<PermissionStatus> {
    return this.speechPermission;
  }

  async requestSpeechPermission(): Promise<boolean> {
    if (this.speechPermission === 'undetermined') this.speechPermission = 'granted';
    return this.speechPermission === 'granted';
  }

  start(options: RecognitionOptions): void {
    this.starts.push({ ...options, timeMs: this.clock.getMonotonicMs() });
    if (this.isPermissionDenied) {
      this.emitError('not-allowed');
    } else if (this.unsupportedLanguageTags.includes(options.languageTag)) {
      this.emitError('language-not-supported');
    } else if (this.startDelayMs > 0) {
      this.cancelStart = this.clock.scheduleTimeout(() => this.openSession(), this.startDelayMs);
    } else {
      this.openSession();
    }
  }

  abort(): void {
    this.emitError('aborted');
  }

  /** Returns false when no session is open, in which case nothing hears `text`. */
  emitTranscript(text: string, { isFinal = true }: { isFinal?: boolean } = {}): boolean {
    if (!this.isSessionOpen) return false;
    this.emitEvent({ type: 'result', transcripts: [text], isFinal });
    return true;
  }

  /** Fails the session: an 'error' event, then 'end'. */
  emitError(code: RecognizerErrorCode): void {
    this.closeSilently();
    this.emitEvent({ type: 'error', code });
    if (!this.omitsEnd) this.emitEvent({ type: 'end' });
  }

  /** Emits `event` whatever the session's state, as a late native callback would. */
  emitEvent(event: RecognizerEvent): void {
    this.emitter.emit(event);
  }

  /** Stops hearing without any event. */
  closeSilently(): void {
    this.cancelStart?.();
    this.isSessionOpen = false;
  }

  setPermissionDenied(isDenied: boolean): void {
    this.isPermissionDenied = isDenied;
    if (isDenied && this.isSessionOpen) this.emitError('not-allowed');
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline && this.isSessionOpen) this.emitError('network');
  }

  isListening(): boolean {
    return this.isSessionOpen;
  }

  getStarts(): (RecognitionOptions & { timeMs: number })[] {
    return [...this.starts];
  }

  clearStarts(): void {
    this.starts.length = 0;
  }

  private openSession(): void {
    this.isSessionOpen = true;
    this.emitEvent({ type: 'start' });
    // The services report readiness before they find that the network is unreachable.
    if (this.isOffline && this.isSessionOpen) this.emitError('network');
  }
}
