import type { WeightUnit } from '../../units/weight';
import { PARAMETER_LIMITS } from '../../workout/parameters';
import { readClockTime } from './numbers/readNumber';
import type { Word } from './splitWords';
import type { Token, TokenKind, TokenLattice } from './token';
import { MISHEARD_WORD_COST } from './token';

const SECONDS_PER_UNIT = new Map<TokenKind, number>([
  ['second', 1],
  ['oneSecond', 1],
  ['minute', 60],
  ['quarterHour', 900],
  ['hour', 3600],
]);
const MASS_UNITS = new Map<TokenKind, { unit: WeightUnit; scale: number }>([
  ['kilogram', { unit: 'kg', scale: 1 }],
  ['halfKilogram', { unit: 'kg', scale: 0.5 }],
  ['pound', { unit: 'lb', scale: 1 }],
]);

const IMPLIED_NUMBER_COST = 5;
/** 一下 and 一个 are far more often "a moment" and "a" than a count of 1. */
const ARTICLE_COST = 10;
/** Subtracted from the more specific of two readings of the same words. */
const TIE_BREAK_COST = 0.5;
/** A number homophone counts before a unit or after a keyword. */
const UNIT_KINDS: readonly TokenKind[] = ['set', 'rep', 'times', 'second', 'minute', 'kilogram'];
const KEYWORD_KINDS: readonly TokenKind[] = [
  'count',
  'rep',
  'set',
  'setCount',
  'speed',
  'of',
  'by',
];

function findToken(lattice: TokenLattice, index: number, kind: TokenKind): Token | undefined {
  return lattice[index]?.find((token) => token.kind === kind);
}

function skipUnitLinks(lattice: TokenLattice, index: number): number {
  const link = findToken(lattice, index, 'unitLink');
  return link ? skipUnitLinks(lattice, link.nextIndex) : index;
}

/** Seconds without a unit, as in "one minute thirty". Other numbers are likelier to be rep numbers. */
function isRoundSecondCount(value: number): boolean {
  return value >= 10 && value < 60 && value % 5 === 0;
}

function createDurationTokens(value: number, nextIndex: number, cost: number): Token[] {
  const token: Token = { kind: 'duration', value, nextIndex, cost };
  const isShort = value <= PARAMETER_LIMITS.speedSec.max;
  return isShort
    ? [token, { ...token, kind: 'shortDuration', cost: cost - TIE_BREAK_COST }]
    : [token];
}

/** Reads the duration of `amount` times `unit`, alone and with each continuation that follows. */
function readDurations(
  lattice: TokenLattice,
  words: readonly Word[],
  amount: Pick<Token, 'value' | 'cost'>,
  unit: Token,
): Token[] {
  const unitSeconds = SECONDS_PER_UNIT.get(unit.kind);
  if (unitSeconds === undefined) return [];
  const seconds = (amount.value ?? 1) * unitSeconds;
  const tokens = createDurationTokens(seconds, unit.nextIndex, amount.cost);

  const remainder =
    findToken(lattice, skipUnitLinks(lattice, unit.nextIndex), 'number') ??
    findToken(lattice, unit.nextIndex, 'number');
  if (remainder?.value === undefined) return tokens;
  const { value, nextIndex } = remainder;
  const addDuration = (extraSeconds: number, endIndex: number): void => {
    tokens.push(...createDurationTokens(seconds + extraSeconds, endIndex, amount.cost));
  };

  if (value < 1) addDuration(value * unitSeconds, nextIndex);
  if (unit.kind !== 'minute') return tokens;
  for (const token of lattice[nextIndex] ?? []) {
    if (token.kind === 'second') addDuration(value, token.nextIndex);
  }
  if (isRoundSecondCount(value) && !words[unit.nextIndex - 1].isBeforePunctuation) {
    addDuration(value, nextIndex);
  }
  return tokens;
}

/** Reads a unit without a number, such as "a minute" or "sedetik", as one of that unit. */
function readImpliedDurations(lattice: TokenLattice, words: readonly Word[], unit: Token): Token[] {
  // 分 alone is not "a minute".
  const isMinute = unit.kind === 'minute' && words[unit.nextIndex - 1].text.length > 1;
  if (!isMinute && unit.kind !== 'oneSecond') return [];
  const durations = readDurations(lattice, words, { cost: IMPLIED_NUMBER_COST }, unit);
  return isMinute ? durations : durations.filter(({ kind }) => kind === 'shortDuration');
}

function readMasses(lattice: TokenLattice, amount: Token, unitToken: Token): Token[] {
  const massUnit = MASS_UNITS.get(unitToken.kind);
  if (!massUnit || amount.value === undefined) return [];
  const half = findToken(lattice, unitToken.nextIndex, 'number');
  const hasHalf = half?.value === 0.5;
  return [
    {
      kind: 'mass',
      value: (amount.value + (hasHalf ? 0.5 : 0)) * massUnit.scale,
      unit: massUnit.unit,
      nextIndex: hasHalf ? half.nextIndex : unitToken.nextIndex,
      cost: amount.cost,
    },
  ];
}

/** Reads "one thirty" both as a time and as 130. The rule that matches selects one. */
function readNumberPairs(lattice: TokenLattice, words: readonly Word[], first: Token): Token[] {
  const second = findToken(lattice, first.nextIndex, 'number');
  if (first.value === undefined || second?.value === undefined) return [];
  const isPair = Number.isInteger(first.value) && first.value < 10 && second.value >= 10;
  if (!isPair || second.value >= 100 || words[first.nextIndex - 1].isBeforePunctuation) return [];

  const { nextIndex } = second;
  const hundreds: Token = {
    kind: 'hundredsAndTens',
    value: first.value * 100 + second.value,
    nextIndex,
    cost: 0,
  };
  const pairs = [hundreds];
  for (const unit of lattice[nextIndex] ?? []) {
    // Nobody loads "8 60 kilos" as 860 kg, but "two twenty five pounds" is common.
    if (unit.kind === 'pound' || first.value === 1) {
      pairs.push(...readMasses(lattice, hundreds, unit));
    }
  }
  if (isRoundSecondCount(second.value)) {
    pairs.push({ ...hundreds, kind: 'minutesAndSeconds', value: first.value * 60 + second.value });
  }
  return pairs;
}

function readQuantities(lattice: TokenLattice, words: readonly Word[], number: Token): Token[] {
  const tokens = readNumberPairs(lattice, words, number);
  if ((number.value ?? 0) >= PARAMETER_LIMITS.restSec.min)
    tokens.push({ ...number, kind: 'restSeconds' });
  const isFraction = (number.value ?? 1) < 1;
  const unitIndex = isFraction ? skipUnitLinks(lattice, number.nextIndex) : number.nextIndex;
  for (const token of lattice[unitIndex] ?? []) {
    tokens.push(
      ...readDurations(lattice, words, number, token),
      ...readMasses(lattice, number, token),
    );
    if (token.kind !== 'more') continue;
    for (const unit of lattice[token.nextIndex] ?? []) {
      const [duration] = readDurations(lattice, words, number, unit);
      if (duration) tokens.push({ ...duration, kind: 'extraDuration' });
    }
  }
  return tokens;
}

function listTokensEndingAt(lattice: TokenLattice, endIndex: number): Token[] {
  return lattice
    .slice(0, endIndex)
    .flatMap((tokens) => tokens.filter(({ nextIndex }) => nextIndex === endIndex));
}

/** True if a keyword and "to" end at `index`, as in "change the reps to". */
function isAfterAssignment(lattice: TokenLattice, index: number): boolean {
  return (
    index > 0 &&
    findToken(lattice, index - 1, 'to')?.nextIndex === index &&
    listTokensEndingAt(lattice, index - 1).some(({ kind }) => KEYWORD_KINDS.includes(kind))
  );
}

/** "for" is 4 in "for sets" and "count for", but not in "rest for 30" or "set speed for". */
function isNumberPosition(lattice: TokenLattice, index: number): boolean {
  const previousKinds = listTokensEndingAt(lattice, index).map(({ kind }) => kind);
  // In "won hundred", the homophone is only the first word of the number.
  if (findToken(lattice, index + 1, 'number')) return false;
  const hasOtherMeaning = lattice[index].length > 0;
  if (!hasOtherMeaning && previousKinds.some((kind) => KEYWORD_KINDS.includes(kind))) return true;
  if (index + 1 === lattice.length) {
    const leadingKeyword = lattice[0].findLast(({ kind }) => KEYWORD_KINDS.includes(kind));
    return leadingKeyword?.nextIndex === index || isAfterAssignment(lattice, index);
  }
  // "rest for a minute" has its own article.
  return (
    !previousKinds.includes('number') &&
    lattice[index + 1].some(({ kind }) => UNIT_KINDS.includes(kind)) &&
    !findToken(lattice, index + 1, 'unitLink')
  );
}

/** Reads "1:30", which may be followed by a redundant "minutes". */
function readClockDurations(
  lattice: TokenLattice,
  { value, nextIndex }: { value: number; nextIndex: number },
): Token[] {
  const units = (lattice[nextIndex] ?? []).filter(({ kind }) => kind === 'minute');
  return createDurationTokens(value, units.at(-1)?.nextIndex ?? nextIndex, 0);
}

/** Indonesian writes times with a dot. As a rest, "1.30" is 90 seconds rather than 1.3. */
function readDottedTime(words: readonly Word[], index: number): Token[] {
  const match = /^(\d)\.([1-5][05])$/.exec(words[index].text);
  if (!match) return [];
  const value = Number(match[1]) * 60 + Number(match[2]);
  return [{ kind: 'minutesAndSeconds', value, nextIndex: index + 1, cost: -TIE_BREAK_COST }];
}

/** Adds durations, masses and misheard numbers to a lattice that holds phrases and numbers. */
export function addQuantityTokens(
  lattice: TokenLattice,
  words: readonly Word[],
  numberHomophones: ReadonlyMap<string, number>,
): void {
  lattice.forEach((tokens, index) => {
    const value = numberHomophones.get(words[index].text);
    if (value !== undefined && isNumberPosition(lattice, index)) {
      tokens.push({
        kind: 'number',
        value,
        nextIndex: index + 1,
        cost: MISHEARD_WORD_COST,
        isApproximate: true,
      });
    }
    const clockTime = readClockTime(words, index);
    const quantities = clockTime
      ? readClockDurations(lattice, clockTime)
      : readDottedTime(words, index);
    for (const token of tokens) {
      if (token.kind === 'number') {
        quantities.push(...readQuantities(lattice, words, token));
        if (token.value === 1 && findToken(lattice, token.nextIndex, 'times')) {
          token.cost += ARTICLE_COST;
        }
      }
      quantities.push(...readImpliedDurations(lattice, words, token));
    }
    tokens.push(...quantities);
  });
}
