export interface SpeechQueue {
  /**
   * A 'reply' interrupts whatever is being spoken. A 'reminder' waits for replies and for the
   * user's speech, and is dropped once stale. Resolves when the sentence ends, times out or is
   * dropped; never rejects.
   */
  speakSentence(text: string, priority: 'reply' | 'reminder'): Promise<void>;
  /** Speaks a rep or countdown number now, or drops it. Never queued. Beeps without a voice. */
  speakNumber(value: number): void;
  /** Stops the current speech and drops everything queued. */
  clearSpeech(): void;
}
