import { dropOutdatedCommands } from '../../domain/voice/dropOutdatedCommands';
import type { RecognitionOutcome, RecognitionProblem } from '../../domain/voice/recognitionState';
import type { VoiceDependencies } from './voiceDependencies';

/** What was heard and what it did, for the caption line. */
export interface VoiceFeedback {
  heardText: string;
  text: string;
  isAccepted: boolean;
}

type SpeechOutcome = Extract<RecognitionOutcome, { type: 'speech' }>;

/** Applies `outcome` and tells the user about it. Returns the caption to show, if any. */
export function respondToOutcome(
  dependencies: VoiceDependencies,
  outcome: RecognitionOutcome,
): VoiceFeedback | null {
  const { speechQueue, i18n, toastStore } = dependencies;
  const { showToast } = toastStore.getState();
  switch (outcome.type) {
    case 'speech': {
      const { text, isAccepted } = respondToSpeech(dependencies, outcome);
      // The text is empty when every command was outdated.
      return text === '' ? null : { heardText: outcome.text, text, isAccepted };
    }
    case 'miss': {
      const text = i18n.t('voice.spoken.miss');
      if (outcome.isSpoken) void speechQueue.speakSentence(text, 'reply');
      return { heardText: outcome.text, text, isAccepted: false };
    }
    case 'problem':
      if (!outcome.hasStopped) {
        const key = outcome.problem === 'offline' ? 'retryingOffline' : 'retrying';
        showToast({ message: i18n.t(`voice.notices.${key}`), tone: 'error' });
        return null;
      }
      showProblemToast(dependencies, outcome.problem);
      speakNotice(dependencies, i18n.t('voice.spoken.unavailable'));
      return null;
    case 'routeChange':
      showToast({ message: i18n.t(`voice.notices.${outcome.route}`), tone: 'info' });
      return null;
    case 'idleTimeout': {
      const message = i18n.t('voice.spoken.idleTimeout');
      showToast({ message, tone: 'info' });
      speakNotice(dependencies, message);
      return null;
    }
  }
}

/** The phone may be in a pocket, where a toast goes unseen. */
function speakNotice({ speechQueue, workoutStore }: VoiceDependencies, text: string): void {
  if (workoutStore.getState().workout.isCallActive) return;
  void speechQueue.speakSentence(text, 'announcement');
}

export function showProblemToast(
  { i18n, toastStore }: VoiceDependencies,
  problem: RecognitionProblem,
): void {
  const message = i18n.t(`voice.problems.${problem}.explanation`);
  toastStore.getState().showToast({ message, tone: 'error' });
}

function respondToSpeech(
  { speechQueue, i18n, settingsStore, catalogStore, workoutStore }: VoiceDependencies,
  { interpretation, firstResultMs }: SpeechOutcome,
): Omit<VoiceFeedback, 'heardText'> {
  if (interpretation.type === 'commands') {
    const { workout, dispatchCommands } = workoutStore.getState();
    const commands = dropOutdatedCommands(interpretation.commands, firstResultMs, workout);
    return dispatchCommands(commands, 'voice');
  }
  let text: string = i18n.t('voice.spoken.repeatRequest');
  if (interpretation.type === 'ambiguousExercise') {
    const { exercisesById } = catalogStore.getState().catalog;
    const { language } = settingsStore.getState().settings;
    const [first, second] = interpretation.exerciseIds.map(
      (id) => exercisesById.get(id)?.names[language],
    );
    text = i18n.t('voice.spoken.exerciseQuestion', { first, second });
  }
  void speechQueue.speakSentence(text, 'reply');
  return { text, isAccepted: false };
}
