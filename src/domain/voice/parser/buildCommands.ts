import type { WorkoutCommand } from '../../workout/commands';
import { PARAMETER_LIMITS } from '../../workout/parameters';
import type { RuleOutput } from './grammars/rule';
import type { Segment } from './matchRules';
import type { Word } from './splitWords';
import type { Token, TokenKind } from './token';

export interface ParseResult {
  /** In spoken order. Values are as spoken, also when they are out of range. */
  commands: WorkoutCommand[];
  /** The two best matches of an ambiguous exercise name. `commands` is then empty. */
  ambiguousExerciseIds: [string, string] | null;
}

/** A command that later words can still correct or withdraw. */
interface Draft {
  type: RuleOutput;
  argument: Token | undefined;
  isWeak: boolean;
}

const VALUE_OUTPUTS: readonly RuleOutput[] = [
  'changeRepCount',
  'changeSetCount',
  'changeRepDuration',
  'changeRestDuration',
  'correctLastSet',
  'extendRest',
  'changeLoad',
  'replaceValue',
];
const MARKER_KINDS: readonly TokenKind[] = ['negation', 'denial', 'correction', 'cancellation'];
const RELATIVE_SPEED_OUTPUTS: readonly RuleOutput[] = [
  'decreaseRepDuration',
  'increaseRepDuration',
];

function createDrafts({ rule, tokens }: Segment): Draft[] {
  const valueTokens = tokens.filter(({ value }) => value !== undefined);
  return (rule?.outputs ?? []).map((type) => ({
    type,
    argument: VALUE_OUTPUTS.includes(type)
      ? valueTokens.shift()
      : tokens.find(({ exerciseIds }) => exerciseIds),
    isWeak: rule?.isWeak ?? false,
  }));
}

function replaceLastValue(drafts: Draft[], replacement: Token): void {
  const draft = drafts.findLast(({ type }) => VALUE_OUTPUTS.includes(type));
  if (!draft) {
    // A value with nothing to replace shows that the previous command was misread. A pause stays,
    // since it is harmless to undo.
    if (drafts.at(-1)?.type !== 'pauseCounting') drafts.pop();
    return;
  }
  if (replacement.kind === 'duration') {
    draft.argument = replacement;
    return;
  }
  const { value = 0 } = replacement;
  // "rest 2 minutes, no, 3" keeps the unit.
  const isInMinutes =
    draft.argument?.kind === 'duration' &&
    (draft.argument.value ?? 0) >= 60 &&
    value * 60 <= PARAMETER_LIMITS.restSec.max;
  draft.argument = { ...(draft.argument ?? replacement), value: isInMinutes ? value * 60 : value };
}

/** True if `a` and `b` set the same thing, so that only the later one applies. */
function isSameTarget(a: Draft, b: Draft): boolean {
  return a.type === b.type || [a, b].every(({ type }) => RELATIVE_SPEED_OUTPUTS.includes(type));
}

/** Adds the drafts of one rule. `marker` is the negation or correction that precedes it. */
function addDrafts(drafts: Draft[], newDrafts: Draft[], marker: TokenKind | null): void {
  const [{ type, argument }] = newDrafts;
  if (marker === 'negation') return;
  if (type === 'replaceValue') {
    if (argument) replaceLastValue(drafts, argument);
    return;
  }
  const isRepeated = drafts.some((draft) => newDrafts.some((other) => isSameTarget(draft, other)));
  if (marker === 'denial' && !(isRepeated && argument)) return;
  if (marker && !isRepeated) drafts.pop();

  for (const newDraft of newDrafts) {
    const index = drafts.findIndex((draft) => isSameTarget(draft, newDraft));
    if (index === -1) drafts.push(newDraft);
    else drafts[index] = { ...newDraft, isWeak: newDraft.isWeak && drafts[index].isWeak };
  }
}

function readMarker({ kind, nextIndex }: Token, words: readonly Word[]): TokenKind | null {
  if (!MARKER_KINDS.includes(kind)) return null;
  // "no, stop" is not "no stop".
  const isOwnClause = words[nextIndex - 1].isBeforePunctuation && nextIndex < words.length;
  return isOwnClause ? 'correction' : kind;
}

/** True for a command that changes the phase, such as start, pause or finish. */
function isPhaseControl(segment: Segment | undefined): boolean {
  const type = segment?.rule?.outputs[0];
  return (
    type !== undefined &&
    type !== 'loadExercise' &&
    !VALUE_OUTPUTS.includes(type) &&
    !RELATIVE_SPEED_OUTPUTS.includes(type)
  );
}

/** True if `segments[index]` is the "actually" of "stop, actually pause". */
function isRevisedControl(segments: readonly Segment[], index: number): boolean {
  const { rule, tokens } = segments[index];
  return (
    !rule &&
    tokens[0].kind === 'revision' &&
    isPhaseControl(segments.slice(0, index).findLast((segment) => segment.rule)) &&
    isPhaseControl(segments.slice(index).find((segment) => segment.rule))
  );
}

function collectDrafts(segments: readonly Segment[], words: readonly Word[]): Draft[] {
  const drafts: Draft[] = [];
  let marker: TokenKind | null = null;
  segments.forEach((segment, index) => {
    const { rule, tokens } = segment;
    if (!rule || rule.outputs[0] === 'replaceValue') {
      marker = readMarker(tokens[0], words) ?? marker;
    }
    if (isRevisedControl(segments, index)) marker ??= 'correction';
    // Before another command, as in "don't go faster", a weak one is only a filler.
    if (!rule || (rule.isWeak && segments.slice(index + 1).some((other) => other.rule))) return;
    addDrafts(drafts, createDrafts(segment), marker);
    marker = null;
  });
  // A final "never mind" or "not yet" withdraws the last command. A final "sorry" does not.
  if (marker === 'negation' || marker === 'cancellation') drafts.pop();
  return drafts;
}

/** A weak command counts alone and outside a sentence, or as "go" or "wait" after settings. */
function removeInvalidWeakDrafts(drafts: Draft[], segments: readonly Segment[]): Draft[] {
  const strongDrafts = drafts.filter(({ isWeak }) => !isWeak);
  const countKind = (kind: TokenKind): number =>
    segments.filter(({ tokens }) => tokens[0].kind === kind).length;
  // A pause is harmless to undo, and often comes with a reason.
  const maxFillerCount = countKind('weakPause') > 0 ? 1 + 3 * countKind('remark') : 0;
  const isValid =
    strongDrafts.length === 0
      ? countKind('filler') <= maxFillerCount
      : drafts.every(({ type, argument, isWeak }) =>
          isWeak ? type === 'startCounting' || type === 'pauseCounting' : argument,
        );
  return isValid ? drafts : strongDrafts;
}

function createCommands({ type, argument }: Draft): WorkoutCommand[] {
  const { kind, value = 0, unit, exerciseIds = [] } = argument ?? {};
  switch (type) {
    case 'replaceValue':
      return [];
    case 'loadExercise':
      return [{ type, exerciseId: exerciseIds[0] }];
    case 'changeLoad':
      return [unit ? { type, value, unit } : { type, value }];
    case 'changeRepCount':
    case 'correctLastSet':
      return [kind === 'duration' ? { type, value, unit: 'seconds' } : { type, value }];
    case 'changeSetCount':
    case 'changeRepDuration':
    case 'changeRestDuration':
    case 'extendRest':
      return [{ type, value }];
    default:
      return [{ type }];
  }
}

/** Turns matched rules into commands, applying negation, self-correction and repetition. */
export function buildCommands(segments: readonly Segment[], words: readonly Word[]): ParseResult {
  const drafts = removeInvalidWeakDrafts(collectDrafts(segments, words), segments);
  const exerciseIds =
    drafts.find(({ type }) => type === 'loadExercise')?.argument?.exerciseIds ?? [];
  if (exerciseIds.length > 1) {
    return { commands: [], ambiguousExerciseIds: [exerciseIds[0], exerciseIds[1]] };
  }
  return { commands: drafts.flatMap(createCommands), ambiguousExerciseIds: null };
}
