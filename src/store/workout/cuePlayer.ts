import type { i18n as I18n } from 'i18next';
import { isRejection, type Message } from '../../domain/workout/messages';
import type { Cue, WorkoutEffects } from '../../domain/workout/transition';
import { formatMessages, type MessageStyle } from '../../i18n/formatMessage';
import type { Services } from '../../services/services';
import type { SentencePriority, SpeechQueue } from '../../services/speechQueue';
import type { SettingsStore } from '../settingsStore';

/** What caused a transition. 'system' covers everything that is not a command. */
export type EventSource = 'voice' | 'button' | 'system';

export interface CuePlayer {
  /** Resolves when the sentence, if there is one, has been spoken. */
  playEffects(effects: WorkoutEffects, source: EventSource): Promise<void>;
  formatCaption(effects: WorkoutEffects): string;
}

export interface CuePlayerDependencies {
  services: Services;
  speechQueue: SpeechQueue;
  settingsStore: SettingsStore;
  i18n: I18n;
}

export function createCuePlayer({
  services,
  speechQueue,
  settingsStore,
  i18n,
}: CuePlayerDependencies): CuePlayer {
  function formatText(messages: Message[], medium: MessageStyle['medium']): string {
    const { language, unit } = settingsStore.getState().settings;
    return formatMessages(messages, { t: i18n.t, language, unit, medium });
  }

  function playCue(cue: Cue): void {
    switch (cue.type) {
      case 'number':
        return speechQueue.speakNumber(cue.value);
      case 'sound':
        return services.audioSession.playSound(cue.name);
      case 'haptic':
        return services.haptics.playTap('rep');
      case 'clearSpeech':
        return speechQueue.clearSpeech();
    }
  }

  return {
    async playEffects(effects, source) {
      effects.cues.forEach(playCue);
      const messages = source === 'voice' ? mergeMessages(effects) : effects.announcements;
      if (messages.length === 0) return;
      const text = formatText(messages, 'speech');
      if (text !== '') await speechQueue.speakSentence(text, getPriority(messages, source));
    },
    formatCaption: (effects) => formatText(mergeMessages(effects), 'caption'),
  };
}

function getPriority(messages: Message[], source: EventSource): SentencePriority {
  if (source !== 'system' || messages.some(isReadBack)) return 'reply';
  return messages.every(isTimeReminder) ? 'reminder' : 'announcement';
}

function isTimeReminder(message: Message): boolean {
  if (message.type === 'notice') return message.notice === 'halfway';
  return message.type === 'timeRemaining' || message.type === 'timeElapsed';
}

function isReadBack({ type }: Message): boolean {
  return type === 'readBack';
}

/** An utterance gets one echo. The read-back already repeats every accepted setting. */
function mergeMessages({ replies, announcements }: WorkoutEffects): Message[] {
  if (!announcements.some(isReadBack)) return [...replies, ...announcements];
  const otherReplies = replies.filter(
    (reply) => isRejection(reply) || reply.type === 'setCorrected',
  );
  return [...otherReplies, ...announcements];
}
