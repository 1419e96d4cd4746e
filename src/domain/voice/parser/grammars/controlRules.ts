import type { Rule } from './rule';

const STATUS_SUBJECT = '(set|setCount|rep|times|rest|time|second|minute)';
const END_REST = '(skip|finish|stop|done|remove|weakStop|weakFinish)';
/** Keeps "lebih" with the adjective after it, and not with the command before it. */
const BARE_ADJECTIVE_COST = 5;

/**
 * Controls that contain the keyword of a value, next to a rep number that the app spoke.
 * "skip rest three" is not a rest of 3 seconds, and "tujuh set berikutnya" is not 7 sets.
 */
const REP_NUMBER_RULES: Rule[] = [
  { outputs: ['pauseCounting'], patterns: 'pause count number' },
  { outputs: ['stopCounting'], patterns: 'stop count number' },
  { outputs: ['skipRest'], patterns: `${END_REST} rest number` },
  {
    outputs: ['advanceSet'],
    patterns: 'number (nextSet|next set|set next), (nextSet|next set|set next) number',
  },
];

export const CONTROL_RULES: Rule[] = [
  ...REP_NUMBER_RULES,
  {
    outputs: ['startCounting'],
    patterns: 'start (set|currentSet|more|), weakStart (count|workout)',
  },
  { outputs: ['startCounting'], patterns: 'weakStart', isWeak: true },
  {
    outputs: ['pauseCounting'],
    patterns: `pause (set|rest|), (stop|weakStop|rest|weakPause) (count|workout|) briefly,
      briefly (stop|rest), stop weakPause, (weakPause|hold) (count|workout)`,
  },
  { outputs: ['pauseCounting'], patterns: '(pause|stop) duration', extraCost: 3 },
  { outputs: ['pauseCounting'], patterns: 'weakPause (duration|)', isWeak: true, extraCost: 1 },
  {
    outputs: ['resumeCounting'],
    patterns: 'resume (set|rest|more|), more resume, weakResume (count|workout)',
  },
  { outputs: ['resumeCounting'], patterns: 'weakResume', isWeak: true },
  { outputs: ['stopCounting'], patterns: 'stop (set|), (finish|weakStop) count' },
  { outputs: ['stopCounting'], patterns: 'weakStop', isWeak: true },
  {
    outputs: ['decreaseRepDuration'],
    patterns: `(more|) faster (more|), too slow, slow too, (negation|denial) (count|) too slow,
      (more|increase) fast, more fast more, increase speed, speed increase, speed (count|rep) increase,
      faster rep, more speed, (count|speed) fast, fast more`,
  },
  {
    outputs: ['decreaseRepDuration'],
    patterns: 'fast',
    isWeak: true,
    extraCost: BARE_ADJECTIVE_COST,
  },
  {
    outputs: ['increaseRepDuration'],
    patterns: `(more|) slower (more|), too fast, fast too, (negation|denial) (count|) too fast,
      (more|increase) slow, more slow more, decrease speed, speed decrease,
      slow (count|speed|rep) (decrease|), decrease count speed, (count|speed) slow, slow more`,
  },
  {
    outputs: ['increaseRepDuration'],
    patterns: 'slow',
    isWeak: true,
    extraCost: BARE_ADJECTIVE_COST,
  },
  {
    outputs: ['skipRest'],
    patterns: `skipRest, ${END_REST} (of|) rest, (skip|finish|done|remove|weakFinish) (of|) interval, skip time,
      rest ${END_REST},
      (negation|denial) (more|) rest (more|)`,
  },
  { outputs: ['skipRest'], patterns: 'skip', isWeak: true },
  {
    outputs: ['advanceSet'],
    patterns: `(start|resume|skip|switch|) (nextSet|next set|set next),
      (start|resume|skip|switch) next, new set, set new,
      (skip|finish|done|weakFinish|switch) (set|currentSet),
      (set|currentSet|lastSet) (skip|finish|done|weakFinish), (nextSet|next set|set next) start,
      start rest`,
  },
  { outputs: ['advanceSet'], patterns: 'next', isWeak: true },
  {
    outputs: ['startNewSession'],
    patterns: '(start|) newSession, (start|) new workout, (start|) workout (workout|) new',
  },
  {
    outputs: ['finishWorkout'],
    patterns: `(finish|done|weakFinish) (of|) workout, workout (finish|done|weakFinish),
      (finish|done|stop|weakFinish|weakStop) (workout|) today,
      today (workout|) (finish|done|stop|weakFinish|weakStop), finish`,
  },
  { outputs: ['finishWorkout'], patterns: 'weakFinish', isWeak: true },
  {
    outputs: ['reportStatus'],
    patterns: `status,
      howMuch (more|) (of|) (${STATUS_SUBJECT}|) (rest|) (remaining|more) (rest|set|),
      remaining (${STATUS_SUBJECT}|) howMuch (${STATUS_SUBJECT}|) (more|),
      (rest|set|rep|time) (remaining|more) howMuch (${STATUS_SUBJECT}|) (more|),
      howMuch (more|) (set|rep|rest), (set|rep|rest) howMuch (time|) (more|),
      (time|rest|set|rep) remaining, remaining (time|rest|set|rep) (rest|),
      howMuch more (time|second|minute), did howMuch (set|rep|times),
      howMuch (set|rep|times) (did|done), remaining (time|rest) (time|rest) howMuch`,
  },
];
