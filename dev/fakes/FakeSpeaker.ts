import type { Language, Localized } from '../../src/domain/language';
import type { CancelTimeout, Clock } from '../../src/services/clock';
import type { Speaker } from '../../src/services/speaker';

const BASE_DURATION_MS = 250;
const DURATION_PER_CHARACTER_MS: Localized<number> = { en: 55, id: 55, zh: 150 };

export interface RecordedUtterance {
  text: string;
  language: Language;
  /** Monotonic time at which the utterance started. */
  timeMs: number;
}

/** Receives each utterance, and null when the current one is cut off. */
type SpeechOutput = (utterance: RecordedUtterance | null) => void;

/** Records utterances, each of which lasts about as long on `clock` as real speech would. */
export class FakeSpeaker implements Speaker {
  /** Overrides the estimated duration of every utterance. */
  durationMs: number | null = null;
  /** When true, `speak` never resolves. */
  losesCompletions = false;
  languagesWithoutVoice: Language[] = [];

  private readonly utterances: RecordedUtterance[] = [];
  private current: { complete: () => void; cancelTimeout: CancelTimeout } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly output?: SpeechOutput,
  ) {}

  async hasVoice(language: Language): Promise<boolean> {
    return !this.languagesWithoutVoice.includes(language);
  }

  speak(text: string, language: Language): Promise<void> {
    this.stop();
    const utterance = { text, language, timeMs: this.clock.getMonotonicMs() };
    this.utterances.push(utterance);
    this.output?.(utterance);
    const durationMs =
      this.durationMs ?? BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS[language];

    return new Promise((resolve) => {
      const complete = (): void => {
        this.current = null;
        if (!this.losesCompletions) resolve();
      };
      this.current = { complete, cancelTimeout: this.clock.scheduleTimeout(complete, durationMs) };
    });
  }

  stop(): void {
    if (!this.current) return;
    this.output?.(null);
    this.current.cancelTimeout();
    this.current.complete();
  }

  isSpeaking(): boolean {
    return this.current !== null;
  }

  getUtterances(): RecordedUtterance[] {
    return [...this.utterances];
  }

  clearUtterances(): void {
    this.utterances.length = 0;
  }
}
