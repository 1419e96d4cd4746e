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

export interface SeparatedTranscript {
  /** Without the app's numbers that stand next to another number. */
  withoutSurplus: string;
  /** Without any number that can be the app's. */
  withoutOwnNumbers: string;
  hasOnlyNumbers: boolean;
  /** True when a remaining number can be the user's and the app's run together, as in "69". */
  hasMergedNumber: boolean;
}

interface Span extends NumberSpan {
  /** As transcribed: "130" for "1:30". */
  digits: string;
  isHomophone: boolean;
}

/** Words that recognisers write for a number spoken alone, as in "3 to 1". */
const HOMOPHONES: Localized<ReadonlyMap<string, number>> = {
  en: new Map(Object.entries({ won: 1, to: 2, too: 2, tree: 3, free: 3, for: 4, ate: 8 })),
  id: new Map(),
  zh: new Map(Object.entries({ 衣: 1, 儿: 2, 山: 3, 我: 5, 吧: 8, 就: 9, 酒: 9, 是: 10 })),
};

/** Tells the numbers that the app spoke apart from those of the user. */
export function separateOwnNumbers(
  transcript: string,
  language: Language,
  { spokenNumbers, utteranceStartMs }: OwnNumberContext,
): SeparatedTranscript {
  const spokenValues = spokenNumbers.map(({ value }) => value);
  const earlierCount = spokenNumbers.filter(({ startMs }) => startMs < utteranceStartMs).length;
  const spans = findSpans(transcript, language, spokenValues);
  const runs = groupAdjacentSpans(transcript, spans);
  const startsWithNumber = spans.length > 0 && !hasWords(transcript.slice(0, spans[0].startIndex));
  const leading = classifyLeadingRun(
    startsWithNumber && spokenValues.length > 0 ? runs[0] : [],
    spokenValues.slice(Math.max(0, earlierCount - 1)),
    language,
  );

  // Each number that overlapped the user's words explains one occurrence.
  const ownSpans = new Set(leading.ownSpans);
  const unheardValues: number[] = [];
  for (const value of spokenValues.slice(earlierCount)) {
    if (leading.ownSpans.some((span) => span.value === value)) continue;
    const span = spans.find((candidate) => candidate.value === value && !ownSpans.has(candidate));
    if (span) ownSpans.add(span);
    else unheardValues.push(value);
  }

  const endsWithUnheardValue = (span: Span): boolean =>
    !ownSpans.has(span) && unheardValues.some((value) => canEndWith(span, value, language));
  const surplusSpans = runs.flatMap((run) => findSurplusSpans(run, ownSpans));
  return {
    withoutSurplus: removeSpans(transcript, surplusSpans),
    withoutOwnNumbers: removeSpans(transcript, [...ownSpans]),
    hasOnlyNumbers: !hasWords(removeSpans(transcript, spans)),
    hasMergedNumber: leading.hasMergedNumber || spans.some(endsWithUnheardValue),
  };
}

/**
 * A growing transcript starts with every number counted so far. Only the last number of that run
 * can be the user's, as in "7 8 3 sets". `latestValues` are those that can directly precede it.
 */
function classifyLeadingRun(
  run: Span[],
  latestValues: number[],
  language: Language,
): { ownSpans: Span[]; hasMergedNumber: boolean } {
  const lastSpan = run[run.length - 1];
  if (run.length === 0 || latestValues.some((value) => canEndWith(lastSpan, value, language))) {
    return { ownSpans: run, hasMergedNumber: false };
  }
  const unheardValues = latestValues.filter((value) => !run.some((span) => span.value === value));
  return {
    ownSpans: run.slice(0, -1),
    hasMergedNumber: unheardValues.some((value) => canStartWith(lastSpan, value)),
  };
}

/** A run without a number of the user keeps its last one, which both may have said. */
function findSurplusSpans(run: Span[], ownSpans: ReadonlySet<Span>): Span[] {
  const ownMembers = run.filter((span) => ownSpans.has(span));
  const hasUserNumber = run.some((span) => !ownSpans.has(span) && !span.isHomophone);
  return hasUserNumber ? ownMembers : ownMembers.slice(0, -1);
}

function findSpans(transcript: string, language: Language, spokenValues: number[]): Span[] {
  const spans = findNumbers(transcript, language).map((span): Span => {
    const text = transcript.slice(span.startIndex, span.endIndex);
    const digitText = /^[\d.,:]+$/.test(text) ? text : String(span.value);
    return { ...span, digits: digitText.replace(/\D/g, ''), isHomophone: false };
  });
  for (const { text, startIndex, endIndex } of splitWords(transcript)) {
    const value = HOMOPHONES[language].get(text);
    if (value === undefined || !spokenValues.includes(value)) continue;
    spans.push({ value, startIndex, endIndex, digits: String(value), isHomophone: true });
  }
  return spans.sort((first, second) => first.startIndex - second.startIndex);
}

function groupAdjacentSpans(transcript: string, spans: Span[]): Span[][] {
  const runs: Span[][] = [];
  spans.forEach((span, index) => {
    const isAdjacent =
      index > 0 && !hasWords(transcript.slice(spans[index - 1].endIndex, span.startIndex));
    if (isAdjacent) runs[runs.length - 1].push(span);
    else runs.push([span]);
  });
  return runs;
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

function hasWords(text: string): boolean {
  return splitWords(text).length > 0;
}

function removeSpans(transcript: string, spans: Span[]): string {
  return [...spans]
    .sort((first, second) => second.startIndex - first.startIndex)
    .reduce(
      (text, span) => `${text.slice(0, span.startIndex)} ${text.slice(span.endIndex)}`,
      transcript,
    )
    .replace(/\s+/g, ' ')
    .replace(/^[\s,.，。、-]+|\s+$/g, '');
}
