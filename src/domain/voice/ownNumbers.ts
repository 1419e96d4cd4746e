import type { Language, Localized } from '../language';
import { findNumbers, type NumberSpan } from './parser/findNumbers';
import { splitWords } from './parser/splitWords';

/** A rep or countdown number that the app spoke while the microphone was open. */
export interface SpokenNumber {
  value: number;
  /** Monotonic. */
  startMs: number;
}

export interface OwnNumberContext {
  /** Oldest first. */
  spokenNumbers: readonly SpokenNumber[];
  /** A number that started at or after this time can overlap the user's words. */
  utteranceStartMs: number;
}

/** One way to divide a transcript between the user and the app. */
export interface Reading {
  /** The user's part. */
  text: string;
  /** True when every number of the app that occurs in the transcript is removed. */
  isReduced: boolean;
}

export interface SeparatedTranscript {
  /** The first keeps every number that can be the user's. The last is reduced. */
  readings: Reading[];
  /** True when a number can be the user's and the app's run together, as in "69". */
  hasMergedNumber: boolean;
}

interface Span extends NumberSpan {
  /** As transcribed: "130" for "1:30". */
  digits: string;
}

/** Bounds the readings of a long transcript. Earlier numbers are always taken as the app's. */
const MAX_CHOICE_COUNT = 3;

/** Words that recognisers write for a number spoken alone, as in "3 to 1". */
const HOMOPHONES: Localized<ReadonlyMap<string, number>> = {
  en: new Map(Object.entries({ won: 1, to: 2, too: 2, tree: 3, free: 3, for: 4, ate: 8 })),
  id: new Map(),
  zh: new Map(Object.entries({ 衣: 1, 儿: 2, 山: 3, 我: 5, 吧: 8, 就: 9, 酒: 9, 是: 10 })),
};

/** Lists the ways in which `transcript` can contain the app's numbers. Null if it has only numbers. */
export function separateOwnNumbers(
  transcript: string,
  language: Language,
  { spokenNumbers, utteranceStartMs }: OwnNumberContext,
): SeparatedTranscript | null {
  const spokenValues = spokenNumbers.map(({ value }) => value);
  const spans = findSpans(transcript, language);
  const firstWord = splitWords(removeRanges(transcript, spans)).find(({ text }) => {
    const value = HOMOPHONES[language].get(text);
    return value === undefined || !spokenValues.includes(value);
  });
  if (!firstWord) return null;

  // A growing transcript starts with every number counted so far. Only the last of them can be the
  // user's, as in "7 8 3 sets".
  const leadingSpans =
    spokenValues.length > 0 ? spans.filter((span) => span.endIndex <= firstWord.startIndex) : [];
  const countedSpans = leadingSpans.slice(0, -1);
  const otherSpans = spans.slice(countedSpans.length);
  const countedRange = {
    startIndex: 0,
    endIndex: countedSpans.length > 0 ? otherSpans[0].startIndex : 0,
  };

  // A value can occur twice in the count: the countdown ends with 1, and the first rep follows.
  const isUnexplained = (value: number): boolean =>
    value === leadingSpans[leadingSpans.length - 1]?.value ||
    !countedSpans.slice(-MAX_CHOICE_COUNT).some((span) => span.value === value);
  const earlierCount = spokenNumbers.filter(({ startMs }) => startMs < utteranceStartMs).length;
  const { choices, hasMergedNumber } = matchSpokenValues(otherSpans, language, {
    startsWithNumber: leadingSpans.length > 0,
    overlappingValues: spokenValues.slice(earlierCount).filter(isUnexplained),
    latestValues: spokenValues.slice(Math.max(0, earlierCount - 1)).filter(isUnexplained),
  });

  const readings = listSelections(choices).map((selection) => ({
    text: tidyText(removeRanges(transcript, [countedRange, ...selection])),
    isReduced: selection.length === choices.length,
  }));
  return { readings, hasMergedNumber };
}

interface SpokenValues {
  startsWithNumber: boolean;
  /** Spoken during the user's words. Each can explain one occurrence, anywhere. */
  overlappingValues: number[];
  /** Those and the one before, which can only precede the user's words. */
  latestValues: number[];
}

/** Each choice holds the spans of which one can be a certain number of the app. */
function matchSpokenValues(
  spans: Span[],
  language: Language,
  { startsWithNumber, overlappingValues, latestValues }: SpokenValues,
): { choices: Span[][]; hasMergedNumber: boolean } {
  const findOccurrences = (value: number): Span[] => spans.filter((span) => span.value === value);
  const choices = overlappingValues.map(findOccurrences).filter(({ length }) => length > 0);
  const unheardValues = overlappingValues.filter((value) => findOccurrences(value).length === 0);
  let hasMergedNumber = spans
    .slice(startsWithNumber ? 1 : 0)
    .some((span) => unheardValues.some((value) => canEndWith(span, value, language)));

  const [firstSpan] = spans;
  if (startsWithNumber && !overlappingValues.includes(firstSpan.value)) {
    if (latestValues.some((value) => canEndWith(firstSpan, value, language)))
      choices.push([firstSpan]);
    else hasMergedNumber ||= latestValues.some((value) => canStartWith(firstSpan, value));
  }
  return { choices, hasMergedNumber };
}

/** Lists the ways to pick at most one span from each choice, from the fewest to the most. */
function listSelections(choices: Span[][]): Span[][] {
  const fixedSpans = choices.slice(0, -MAX_CHOICE_COUNT).map(([span]) => span);
  return choices
    .slice(-MAX_CHOICE_COUNT)
    .reduce<Span[][]>(
      (selections, occurrences) =>
        selections.flatMap((selection) => [
          selection,
          ...occurrences.slice(-MAX_CHOICE_COUNT).map((span) => [...selection, span]),
        ]),
      [fixedSpans],
    );
}

function findSpans(transcript: string, language: Language): Span[] {
  const spans = findNumbers(transcript, language);
  // `findNumbers` skips a number that begins a fixed phrase, but a digit there can be the app's.
  for (const { text, startIndex, endIndex } of splitWords(transcript)) {
    const isListed = spans.some(
      (span) => span.startIndex <= startIndex && startIndex < span.endIndex,
    );
    if (/^\d+$/.test(text) && !isListed) spans.push({ value: Number(text), startIndex, endIndex });
  }
  return spans
    .sort((first, second) => first.startIndex - second.startIndex)
    .map((span) => {
      const text = transcript.slice(span.startIndex, span.endIndex);
      const digitText = /^[\d.,:]+$/.test(text) ? text : String(span.value);
      return { ...span, digits: digitText.replace(/\D/g, '') };
    });
}

function canEndWith(span: Span, spokenValue: number, language: Language): boolean {
  // In Chinese, "six" followed by "twelve" is spelled exactly like sixty-two.
  const isChineseTeen = language === 'zh' && spokenValue >= 10 && spokenValue < 20;
  return (
    span.digits.endsWith(String(spokenValue)) ||
    (isChineseTeen && span.value >= 20 && span.value % 10 === spokenValue % 10)
  );
}

function canStartWith(span: Span, spokenValue: number): boolean {
  // "Twenty" followed by "three" is twenty-three.
  const isSameDecade = Math.floor(span.value / 10) * 10 === spokenValue;
  return isSameDecade || span.digits.startsWith(String(spokenValue));
}

/** Replaces the ranges with spaces, so that every other offset stays valid. */
function removeRanges(transcript: string, ranges: Omit<NumberSpan, 'value'>[]): string {
  return ranges.reduce(
    (text, { startIndex, endIndex }) =>
      text.slice(0, startIndex).padEnd(endIndex) + text.slice(endIndex),
    transcript,
  );
}

function tidyText(text: string): string {
  return text
    .replace(/^[\s,.，。、-]+/, '')
    .replace(/\s+/g, ' ')
    .trimEnd();
}
