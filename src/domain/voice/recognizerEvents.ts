/** The error codes of expo-speech-recognition that a microphone session can raise. */
export type RecognizerErrorCode =
  | 'aborted'
  | 'audio-capture'
  | 'bad-grammar'
  | 'busy'
  | 'client'
  | 'interrupted'
  | 'language-not-supported'
  | 'network'
  | 'no-speech'
  | 'not-allowed'
  | 'service-not-allowed'
  | 'speech-timeout'
  | 'too-many-requests'
  | 'unknown';

export type RecognizerEvent =
  | { type: 'start' }
  /** `transcripts` holds the alternatives, most likely first, and can be empty. */
  | { type: 'result'; transcripts: string[]; isFinal: boolean }
  | { type: 'error'; code: RecognizerErrorCode }
  | { type: 'end' };

/** The microphone that recognition records from. */
export type InputRoute = 'phone' | 'earbuds';
