import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getMicrophoneStatus, type MicrophoneStatus } from '../../domain/voice/microphoneStatus';
import type { RecognitionProblem } from '../../domain/voice/recognitionState';
import type { InputRoute } from '../../domain/voice/recognizerEvents';
import type { CancelTimeout } from '../../services/clock';
import { createMicrophoneSwitch, type AccessStep, type MicrophoneSwitch } from './microphoneSwitch';
import { createRecognitionLoop } from './recognitionLoop';
import { respondToOutcome, type VoiceFeedback } from './respondToOutcome';
import type { VoiceDependencies } from './voiceDependencies';
import { watchAudioDemand } from './watchAudioDemand';
import { watchSpeechVoice } from './watchSpeechVoice';

const FEEDBACK_DURATION_MS = 8000;

interface ListeningView {
  status: MicrophoneStatus;
  /** Null while the microphone is off. */
  route: InputRoute | null;
  problem: RecognitionProblem | null;
  /** The words of the utterance in progress. */
  interimText: string | null;
  isSpeechExplanationVisible: boolean;
}

export interface VoiceState extends ListeningView, MicrophoneSwitch {
  feedback: VoiceFeedback | null;
  isVoiceMissing: boolean;
}

export type VoiceStore = StoreApi<VoiceState>;

export function createVoiceStore(dependencies: VoiceDependencies): VoiceStore {
  const { services, workoutStore } = dependencies;
  let accessStep: AccessStep = 'none';
  let cancelFeedbackTimeout: CancelTimeout | undefined;

  const loop = createRecognitionLoop(dependencies, (outcome) => {
    showFeedback(respondToOutcome(dependencies, outcome));
  });
  const microphoneSwitch = createMicrophoneSwitch(dependencies, loop, (step) => {
    accessStep = step;
    showFeedback(null);
    publishView();
  });
  let view = createView();
  const store = createStore<VoiceState>(() => ({
    ...view,
    ...microphoneSwitch,
    feedback: null,
    isVoiceMissing: false,
  }));

  function createView(): ListeningView {
    const recognition = loop.getState();
    const { utterance } = recognition;
    return {
      status: accessStep === 'requesting' ? 'starting' : getMicrophoneStatus(recognition),
      route: recognition.route,
      problem: recognition.problem,
      interimText: utterance && !utterance.isSentenceEcho ? utterance.text : null,
      isSpeechExplanationVisible: accessStep === 'explaining',
    };
  }

  function publishView(): void {
    const previousView = view;
    view = createView();
    if (!shallow(view, previousView)) store.setState(view);
  }

  function showFeedback(feedback: VoiceFeedback | null): void {
    cancelFeedbackTimeout?.();
    store.setState({ feedback });
    if (!feedback) return;
    cancelFeedbackTimeout = services.clock.scheduleTimeout(
      () => showFeedback(null),
      FEEDBACK_DURATION_MS,
    );
  }

  loop.subscribe(publishView);
  services.audioSession.subscribe((event) => {
    if (event.type === 'callChange') workoutStore.getState().setCallActive(event.isActive);
  });
  watchAudioDemand(dependencies, loop);
  watchSpeechVoice(dependencies, (isVoiceMissing) => store.setState({ isVoiceMissing }));
  return store;
}
