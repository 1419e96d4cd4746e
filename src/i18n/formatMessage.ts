import { fromKilograms } from '../domain/units/weight';
import type { Message } from '../domain/workout/messages';
import type { CountMode } from '../domain/workout/parameters';
import {
  getCountMode,
  getSetCount,
  isResting,
  type WorkoutState,
} from '../domain/workout/workoutState';
import { formatClock, formatDecimal } from './formatNumber';
import { formatLoad, type SetFormatContext } from './formatSet';

export interface MessageStyle extends SetFormatContext {
  /** Speech spells units out ("1 minute 30 seconds"); a caption is short ("1:30"). */
  medium: 'speech' | 'caption';
}

/** Words `messages` as one utterance or one caption line. Empty when there is nothing to say. */
export function formatMessages(messages: readonly Message[], style: MessageStyle): string {
  return joinSentences(
    messages.map((message) => formatMessage(message, style)),
    style,
  );
}

function formatMessage(message: Message, style: MessageStyle): string {
  const { t, language } = style;
  switch (message.type) {
    case 'notice':
      // The countdown is its own acknowledgement, and a sentence would replace its first digit.
      if (message.notice === 'countdownStarted' && style.medium === 'speech') return '';
      return t(`speech.notices.${message.notice}`);
    case 'refusal':
      return t(`speech.refusals.${message.refusal}`);
    case 'outOfRange':
      return formatRange(message, style);
    case 'parameterChanged':
      return formatParameter(message, style);
    case 'loadChanged':
      return t('speech.load', { load: formatMessageLoad(message.loadKg, style) });
    case 'setCorrected':
      return t('speech.setCorrected', {
        amount: formatAmount(message.value, message.countMode, style),
      });
    case 'exerciseLoaded':
    case 'nextExercise':
      return t(`speech.${message.type}`, { name: message.names[language] });
    case 'restStarted':
      return t('speech.rest', { duration: formatDuration(message.durationSec, style) });
    case 'timeRemaining':
      return t('speech.remaining', { amount: formatDuration(message.durationSec, style) });
    case 'timeElapsed':
      return formatDuration(message.durationSec, style);
    case 'readBack':
      return formatReadBack(message.state, style);
    case 'status':
      return formatStatus(message.state, message.restRemainingSec, style);
  }
}

function formatParameter(
  { name, value, countMode }: Omit<Extract<Message, { type: 'parameterChanged' }>, 'type'>,
  style: MessageStyle,
): string {
  const { t } = style;
  switch (name) {
    case 'reps':
      return countMode === 'seconds'
        ? t('speech.time', { duration: formatDuration(value, style) })
        : t('speech.count', { value });
    case 'speedSec':
      return formatSpeed(value, style);
    case 'restSec':
      return t('speech.rest', { duration: formatDuration(value, style) });
    case 'sets':
      return t('common.setCount', { count: value });
  }
}

function formatRange(
  { name, range }: Extract<Message, { type: 'outOfRange' }>,
  style: MessageStyle,
): string {
  const formatLimit = (value: number): string => {
    if (name === 'restSec') return formatDuration(value, style);
    return name === 'loadKg' ? formatMessageLoad(value, style) : String(value);
  };
  return style.t(`speech.ranges.${name}`, {
    min: formatLimit(range.min),
    max: formatLimit(range.max),
  });
}

function formatReadBack(state: WorkoutState, style: MessageStyle): string {
  const { t, language } = style;
  const { exercise, parameters, loadKg } = state;
  const countMode = getCountMode(state);
  const amount = formatAmount(parameters.reps, countMode, style);
  const volume = t('speech.volume', {
    sets: t('common.setCount', { count: parameters.sets }),
    amount: exercise?.isUnilateral ? t('common.eachSide', { value: amount }) : amount,
  });
  if (style.medium === 'caption') return volume;
  return joinSentences(
    [
      exercise ? exercise.names[language] : '',
      volume,
      loadKg === null ? '' : formatMessageLoad(loadKg, style),
      countMode === 'reps' ? formatSpeed(parameters.speedSec, style) : '',
      parameters.sets > 1
        ? t('speech.rest', { duration: formatDuration(parameters.restSec, style) })
        : '',
    ],
    style,
  );
}

function formatStatus(state: WorkoutState, restRemainingSec: number, style: MessageStyle): string {
  const { t } = style;
  if (state.phase === 'idle') return t('speech.idleStatus');
  const position = { setNumber: state.setIndex + 1, setCount: getSetCount(state) };
  const remainingCount = state.parameters.reps - state.progress.repIndex;
  const [setText, amount] = isResting(state)
    ? [t('speech.nextSet', position), formatDuration(restRemainingSec, style)]
    : [t('speech.currentSet', position), formatAmount(remainingCount, getCountMode(state), style)];
  const pauseText = state.phase === 'paused' ? t('speech.notices.paused') : '';
  return joinSentences([pauseText, setText, t('speech.remaining', { amount })], style);
}

function formatAmount(count: number, countMode: CountMode, style: MessageStyle): string {
  return countMode === 'seconds'
    ? formatDuration(count, style)
    : style.t('common.repCount', { count });
}

function formatSpeed(speedSec: number, { t, language, medium }: MessageStyle): string {
  const value = formatDecimal(speedSec, language);
  const duration =
    medium === 'speech'
      ? t('speech.seconds', { count: speedSec, value })
      : t('common.seconds', { value });
  return t('speech.speed', { duration });
}

function formatDuration(durationSec: number, { t, medium }: MessageStyle): string {
  if (medium === 'caption') return formatClock(durationSec);
  const minuteCount = Math.floor(durationSec / 60);
  const secondCount = durationSec % 60;
  const seconds = t('speech.seconds', { count: secondCount, value: secondCount });
  if (minuteCount === 0) return seconds;
  const minutes = t('speech.minutes', { count: minuteCount });
  return secondCount === 0
    ? minutes
    : t('speech.minutesAndSeconds', { minutes, seconds, minuteCount });
}

function formatMessageLoad(loadKg: number, style: MessageStyle): string {
  if (style.medium === 'caption') return formatLoad(loadKg, style);
  const count = fromKilograms(loadKg, style.unit);
  return style.t(`speech.units.${style.unit}`, {
    count,
    value: formatDecimal(count, style.language),
  });
}

function joinSentences(sentences: string[], { t, medium }: MessageStyle): string {
  const separator = medium === 'speech' ? t('speech.sentenceSeparator') : ' · ';
  return [...new Set(sentences)].filter((sentence) => sentence !== '').join(separator);
}
