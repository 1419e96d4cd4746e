import type { WorkoutCommand } from '../workout/commands';
import {
  separateOwnNumbers,
  type OwnNumberContext,
  type Reading,
  type SeparatedTranscript,
} from './ownNumbers';
import { containsCommandKeyword } from './parser/containsCommandKeyword';
import type { Vocabulary } from './parser/createVocabulary';
import { parseCommands } from './parser/parseCommands';
import { splitWords } from './parser/splitWords';
import { isSentenceEcho } from './sentenceEcho';

export type Interpretation =
  | { type: 'commands'; commands: WorkoutCommand[] }
  | { type: 'ambiguousExercise'; exerciseIds: readonly string[] }
  /** A value can contain one of the app's own numbers. It is never shortened by guessing. */
  | { type: 'uncertainValue' }
  | { type: 'none' };

export interface HeardSpeech {
  /** For the caption. */
  text: string;
  /** Changes only when the user says more, and not for the app's numbers or for punctuation. */
  stableText: string;
  hasKeyword: boolean;
  /** One word at the time of a rep number, which the recogniser may have misheard. */
  canBeOwnNumber: boolean;
  /** The end of the app's own sentence. */
  isSentenceEcho: boolean;
  interpretation: Interpretation;
}

interface TranscriptContext extends OwnNumberContext {
  /** The sentence that the app has only just finished. */
  recentSentence: string | null;
  /** False on earbuds, whose microphone barely hears the app. */
  isMicrophoneNearSpeaker: boolean;
}

/** Interprets the alternatives of one result, most likely first, leaving out the app's own speech. */
export function interpretTranscripts(
  [transcript, ...alternatives]: readonly string[],
  vocabulary: Vocabulary,
  context: TranscriptContext,
): HeardSpeech | 'onlyNumbers' {
  const speech = interpretTranscript(transcript, vocabulary, context);
  if (speech === 'onlyNumbers' || speech.isSentenceEcho) return speech;
  // A keyword that did not parse can be negated ("don't stop"), and an alternative can lose that.
  if (speech.hasKeyword || speech.interpretation.type !== 'none') return speech;
  for (const alternative of alternatives) {
    const candidate = interpretTranscript(alternative, vocabulary, context);
    if (candidate !== 'onlyNumbers' && candidate.interpretation.type !== 'none') return candidate;
  }
  return speech;
}

function interpretTranscript(
  transcript: string,
  vocabulary: Vocabulary,
  context: TranscriptContext,
): HeardSpeech | 'onlyNumbers' {
  const { recentSentence, isMicrophoneNearSpeaker } = context;
  const separated = separateOwnNumbers(transcript, vocabulary.language, context);
  if (!separated) return 'onlyNumbers';

  const texts = separated.readings.map(({ text }) => text);
  const isEcho = (text: string): boolean =>
    recentSentence !== null && isSentenceEcho(text, recentSentence, vocabulary);
  if ([transcript, ...texts].some(isEcho)) return createEcho(transcript);

  const words = splitWords(texts[texts.length - 1]).map((word) => word.text);
  const hasKeyword = containsCommandKeyword(texts[0], vocabulary);
  const overlapsNumber = context.spokenNumbers.some(
    ({ startMs }) => startMs >= context.utteranceStartMs,
  );
  return {
    ...selectReading(separated, vocabulary, isMicrophoneNearSpeaker),
    stableText: words.join(' '),
    hasKeyword,
    canBeOwnNumber: isMicrophoneNearSpeaker && overlapsNumber && words.length === 1 && !hasKeyword,
    isSentenceEcho: false,
  };
}

/** An echo is committed like any speech, to no effect, so that it leaves the transcript. */
function createEcho(text: string): HeardSpeech {
  return {
    text,
    stableText: text,
    hasKeyword: false,
    canBeOwnNumber: false,
    isSentenceEcho: true,
    interpretation: { type: 'none' },
  };
}

/** Parses every reading. A command must not depend on which numbers were the app's. */
function selectReading(
  { readings, hasMergedNumber }: SeparatedTranscript,
  vocabulary: Vocabulary,
  isMicrophoneNearSpeaker: boolean,
): Pick<HeardSpeech, 'text' | 'interpretation'> {
  const parses = readings
    .map((reading) => ({ ...reading, interpretation: parseText(reading.text, vocabulary) }))
    .filter(({ interpretation }) => interpretation.type !== 'none');
  if (parses.length === 0) return { text: readings[0].text, interpretation: { type: 'none' } };

  // A stray number can also change a parse that has no value. The reduced one is right then.
  const plausibleParses = parses.filter(
    ({ isReduced, interpretation }) => isReduced || hasValue(interpretation),
  );
  const { text, interpretation } = plausibleParses[0] ?? parses[0];
  const isCertain =
    countReduced(parses) === countReduced(readings) &&
    new Set(plausibleParses.map((parse) => JSON.stringify(parse.interpretation))).size === 1 &&
    !(hasMergedNumber && hasValue(interpretation));
  return {
    text,
    interpretation:
      isCertain || !isMicrophoneNearSpeaker ? interpretation : { type: 'uncertainValue' },
  };
}

function countReduced(readings: Reading[]): number {
  return readings.filter(({ isReduced }) => isReduced).length;
}

function hasValue(interpretation: Interpretation): boolean {
  return (
    interpretation.type === 'commands' &&
    interpretation.commands.some((command) => 'value' in command || 'exerciseId' in command)
  );
}

function parseText(text: string, vocabulary: Vocabulary): Interpretation {
  const { commands, ambiguousExerciseIds } = parseCommands(text, vocabulary);
  if (ambiguousExerciseIds) return { type: 'ambiguousExercise', exerciseIds: ambiguousExerciseIds };
  return commands.length > 0 ? { type: 'commands', commands } : { type: 'none' };
}
