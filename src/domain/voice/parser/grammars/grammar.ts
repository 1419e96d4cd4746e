import type { NumberSpelling } from '../numbers/numberSpelling';

/** Phrases that are a command by themselves. */
type ControlKind =
  | 'start'
  | 'pause'
  | 'resume'
  | 'stop'
  | 'faster'
  | 'slower'
  | 'skip'
  | 'skipRest'
  | 'nextSet'
  | 'nextExercise'
  | 'newSession'
  | 'finish'
  | 'status'
  | 'plainCounter'
  | 'noLoad';

/** Everyday phrases, such as "go" or "wait", that are a command only outside a sentence. */
type WeakControlKind = 'weakStart' | 'weakPause' | 'weakResume' | 'weakStop' | 'weakFinish';

/** What a command refers to. */
type SubjectKind =
  /** The verb or noun before a rep count. */
  | 'count'
  | 'rep'
  /** A general counting unit: "times", "kali", "个". */
  | 'times'
  | 'set'
  /** Names the number of sets and never one set. */
  | 'setCount'
  | 'currentSet'
  | 'rest'
  /** Means rest only next to a duration or a plausible number of seconds: "between sets". */
  | 'interval'
  | 'speed'
  | 'weight'
  | 'hold'
  | 'workout'
  | 'exercise'
  | 'time'
  | 'today';

type UnitKind =
  | 'second'
  /** "a second". It has a value only as a speed, since elsewhere it means a moment. */
  | 'oneSecond'
  | 'minute'
  | 'quarterHour'
  | 'hour'
  | 'kilogram'
  | 'pound'
  | 'halfKilogram';

type ModifierKind =
  | 'next'
  | 'new'
  | 'done'
  | 'switch'
  | 'fast'
  | 'slow'
  | 'too'
  | 'more'
  | 'increase'
  | 'decrease'
  | 'remove'
  | 'briefly'
  | 'to'
  | 'at'
  | 'of'
  | 'by'
  | 'each'
  | 'perRep'
  | 'perSet'
  /** Reports what was performed: "I did". */
  | 'did'
  | 'lastSet'
  | 'howMuch'
  | 'remaining'
  /** May stand inside a duration: "half a minute", "one minute and ten seconds". */
  | 'unitLink';

type DiscourseKind =
  /** Cancels the command after it. */
  | 'negation'
  /** A bare "no" that can also correct a value. */
  | 'denial'
  /** Replaces the command before it with the one after it. */
  | 'correction'
  /** Replaces a value with a value, or a control with a control: "actually", "make it". */
  | 'revision'
  /** Withdraws the command before it: "never mind". */
  | 'cancellation'
  /** Can surround any command, a weak one too. */
  | 'interjection'
  /** A word that adds nothing to a command. */
  | 'filler'
  /** The reason for a command: "tired", "water". */
  | 'remark'
  /** Shows that the speech is not addressed to the app: "yesterday", "music". */
  | 'unrelated';

export type PhraseKind =
  ControlKind | WeakControlKind | SubjectKind | UnitKind | ModifierKind | DiscourseKind;

/** Everything that the parser knows about one language. */
export interface Grammar {
  /**
   * Comma-separated phrases per kind. A phrase may appear under several kinds.
   * "(a|b) c" stands for "a c" and "b c", and "(a|) c" for "a c" and "c".
   */
  phrases: Record<PhraseKind, string>;
  /** What recognisers write instead of a phrase. These count only in a short, clear command. */
  misheardPhrases: Partial<Record<PhraseKind, string>>;
  /**
   * Comma-separated phrases that mark a question, a plan or a remark about someone else. An utterance
   * with one never stops the count, finishes the workout or starts a new session.
   */
  indirectPhrases: string;
  numbers: NumberSpelling;
  /** Words that a recogniser writes for a number. They count only next to a keyword or unit. */
  numberHomophones: Record<string, number>;
  /** Removed from a word in order, until a phrase contains the remainder. */
  affixes: readonly RegExp[];
  /** For a word of a phrase or an exercise name, the space-separated words that it is misheard as. */
  wordHomophones: Record<string, string>;
  /** Comma-separated phrases that bias the recogniser. */
  hints: string;
}
