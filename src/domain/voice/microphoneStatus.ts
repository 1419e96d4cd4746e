import type { RecognitionProblem, RecognitionState } from './recognitionState';

export type MicrophoneStatus =
  'off' | 'starting' | 'listening' | 'speaking' | 'inCall' | 'retrying' | 'denied' | 'unavailable';

export function isDenial(problem: RecognitionProblem | null): boolean {
  return problem === 'denied' || problem === 'speechDenied';
}

/** Routine restarts of the recogniser count as 'listening', so that the button does not flicker. */
export function getMicrophoneStatus(state: RecognitionState): MicrophoneStatus {
  const { problem } = state;
  if (!state.isEnabled) {
    if (problem === null) return 'off';
    return isDenial(problem) ? 'denied' : 'unavailable';
  }
  if (state.isCallActive) return 'inCall';
  if (problem !== null) return 'retrying';
  if (state.route === null) return 'starting';
  if (state.isAppSpeaking) return 'speaking';
  return state.failureCount > 0 && state.sessionStatus !== 'open' ? 'starting' : 'listening';
}
