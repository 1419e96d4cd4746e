import type { WorkoutCommand } from '../../../workout/commands';

/** 'replaceValue' gives the previous command a new value, as in "speed 3, I mean 4". */
export type RuleOutput = WorkoutCommand['type'] | 'replaceValue';

export interface Rule {
  /**
   * Sequences of token kinds, in the notation of `Grammar.phrases`. Fillers and interjections may
   * stand between the tokens.
   */
  patterns: string;
  /** The outputs take the matched values in order. Without outputs, the utterance is ignored. */
  outputs: readonly RuleOutput[];
  /** A weak rule applies only if the utterance has no filler and no other control command. */
  isWeak?: boolean;
  /** Decides between two readings of the same words. */
  extraCost?: number;
}

const AMOUNT = '(number|duration)';
const REP_UNIT = '(rep|times|)';
const ADJUST = '(increase|decrease|more)';
const REST = '(rest|interval)';
const STATUS_SUBJECT = '(set|setCount|rep|times|rest|time|second|minute)';

/** "increase reps to 15" is absolute. "increase reps by 5" matches no rule. */
function createAdjustPatterns(subject: string, value: string): string {
  return `${ADJUST} ${subject} to ${value}, ${subject} ${ADJUST} to ${value}`;
}

const VALUE_RULES: Rule[] = [
  {
    outputs: ['changeRepCount'],
    patterns: `(count|rep) number ${REP_UNIT}, (count|rep|hold) duration, duration hold,
      hold number, number (rep|times) (perSet|each|), perSet ${AMOUNT} ${REP_UNIT},
      (number|duration) perSet, set of ${AMOUNT} ${REP_UNIT}, ${ADJUST} to number (rep|times),
      ${createAdjustPatterns('(count|rep)', `number ${REP_UNIT}`)},
      ${createAdjustPatterns('hold', 'duration')}`,
  },
  { outputs: ['changeRepCount'], patterns: 'duration each, number count', extraCost: 3 },
  {
    outputs: ['changeSetCount'],
    patterns: `number set, setCount number (set|times|), ${ADJUST} to number set,
      ${createAdjustPatterns('(set|setCount)', 'number (set|)')}`,
  },
  { outputs: ['changeSetCount'], patterns: 'set number (set|)', extraCost: 1 },
  {
    outputs: ['changeSetCount', 'changeRepCount'],
    patterns: `number set (of|by|each) ${AMOUNT} ${REP_UNIT} (each|), number set duration (each|),
      number set number each, number by ${AMOUNT} ${REP_UNIT}`,
  },
  {
    outputs: ['changeRepCount', 'changeSetCount'],
    patterns: 'number (rep|times) by number (set|), (number|duration) by number set',
  },
  {
    outputs: ['changeRepDuration'],
    patterns: `speed ${AMOUNT} (perRep|each|), duration perRep, perRep shortDuration,
      shortDuration (each|speed|rep), each shortDuration, rep shortDuration each,
      (faster|slower|fast|slow) to ${AMOUNT} (perRep|each|), (faster|slower) duration (perRep|each|),
      ${createAdjustPatterns('speed', `${AMOUNT} (perRep|each|)`)}`,
  },
  { outputs: ['changeRepDuration'], patterns: 'perRep duration, number speed', extraCost: 3 },
  {
    outputs: ['changeRestDuration'],
    patterns: `${REST} (of|) (number|duration|minutesAndSeconds), duration (of|) ${REST},
      (pause|stop|weakPause) duration interval, duration pause interval,
      ${createAdjustPatterns(REST, AMOUNT)}, ${ADJUST} to duration (of|) rest`,
  },
  { outputs: ['changeRestDuration'], patterns: '(number|minutesAndSeconds) rest', extraCost: 3 },
  {
    outputs: ['extendRest'],
    patterns: `(rest|) extraDuration (of|) (rest|), (more|increase) (more|increase|) duration (more|),
      (more|increase) (more|increase|) (rest|time) (by|more|) ${AMOUNT} (more|),
      (rest|time) (more|increase) (more|increase|) (by|) ${AMOUNT} (more|),
      (more|increase) (more|) duration (more|) (of|) rest, (rest|) duration more, duration more rest,
      increase (rest|) extraDuration (of|) (rest|), (more|increase) (weakPause|pause) duration,
      weakPause (extraDuration|duration more)`,
  },
  {
    outputs: ['changeLoad'],
    patterns: `(weight|) mass, weight (of|) (number|hundredsAndTens), weight of mass, mass of weight,
      ${ADJUST} to mass, ${createAdjustPatterns('weight', '(number|hundredsAndTens|mass)')},
      noLoad, (remove|negation|denial) weight, weight remove`,
  },
  {
    outputs: ['correctLastSet'],
    patterns: `(did|lastSet) (did|lastSet|) (did|) ${AMOUNT} (rep|times|exerciseName|) (lastSet|),
      (did|lastSet) (did|) number (rep|times) exerciseName, number (rep|times|) lastSet,
      (did|lastSet) (rep|count|hold) ${AMOUNT} ${REP_UNIT}`,
  },
  {
    outputs: ['replaceValue'],
    patterns: '(correction|revision|cancellation|denial) (number|duration)',
  },
];

const EXERCISE_RULES: Rule[] = [
  {
    outputs: ['loadExercise'],
    patterns: `(of|) exerciseName, switch (exercise|) (exerciseName|uncertainName),
      next (exercise|) exerciseName, exercise next exerciseName`,
  },
  {
    outputs: ['loadExercise', 'changeRepCount'],
    patterns: `exerciseName ${AMOUNT}`,
    extraCost: 1,
  },
  { outputs: ['changeRepCount', 'loadExercise'], patterns: `(count|) ${AMOUNT} (of|) exerciseName` },
  {
    outputs: ['loadExercise', 'changeRepCount'],
    patterns: 'hold exerciseName duration',
  },
  {
    outputs: ['changeSetCount', 'loadExercise', 'changeRepCount'],
    patterns: 'number set of exerciseName number (each|)',
  },
  {
    outputs: ['advanceExercise'],
    patterns: `nextExercise, (start|resume|skip|switch|) (next exercise|exercise next),
      (skip|switch) exercise, exercise skip, done exercise next`,
  },
  { outputs: ['loadCounter'], patterns: '(switch|) plainCounter, (remove|denial) exercise' },
];

const CONTROL_RULES: Rule[] = [
  { outputs: ['startCounting'], patterns: 'start (set|more|), weakStart (count|workout)' },
  { outputs: ['startCounting'], patterns: 'weakStart', isWeak: true },
  {
    outputs: ['pauseCounting'],
    patterns: `pause (set|rest|duration|), (stop|weakStop|rest|weakPause) (count|workout|) briefly,
      briefly (stop|rest), (weakPause|hold) (count|workout)`,
  },
  { outputs: ['pauseCounting'], patterns: 'weakPause', isWeak: true },
  {
    outputs: ['resumeCounting'],
    patterns: 'resume (set|rest|more|), more resume, weakResume (count|workout)',
  },
  { outputs: ['resumeCounting'], patterns: 'weakResume', isWeak: true },
  { outputs: ['stopCounting'], patterns: 'stop (set|), (finish|weakStop) count' },
  { outputs: ['stopCounting'], patterns: 'weakStop', isWeak: true },
  {
    outputs: ['decreaseRepDuration'],
    patterns: `(more|) faster (more|), too slow, slow too, (negation|denial) too slow, more fast,
      increase speed, speed increase, more speed, (count|speed) fast, fast more`,
  },
  { outputs: ['decreaseRepDuration'], patterns: 'fast', isWeak: true },
  {
    outputs: ['increaseRepDuration'],
    patterns: `(more|) slower (more|), too fast, fast too, (negation|denial) too fast, more slow,
      decrease speed, speed decrease, (count|speed) slow, slow more`,
  },
  { outputs: ['increaseRepDuration'], patterns: 'slow', isWeak: true },
  {
    outputs: ['skipRest'],
    patterns: `skipRest, (skip|finish|stop|done|remove|weakStop|weakFinish) (of|) rest,
      rest (skip|finish|stop|done|remove|weakStop|weakFinish), (negation|denial) (more|) rest (more|)`,
  },
  { outputs: ['skipRest'], patterns: 'skip', isWeak: true },
  {
    outputs: ['advanceSet'],
    patterns: `(start|resume|skip|switch|) (nextSet|next set|set next), new set, set new,
      (skip|finish|done|weakFinish|switch) set, set (skip|finish|done|weakFinish), start rest`,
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
    patterns: `status, howMuch (more|) (of|) (${STATUS_SUBJECT}|) (rest|) (remaining|more) (rest|set|),
      remaining (${STATUS_SUBJECT}|) howMuch (${STATUS_SUBJECT}|) (more|),
      (rest|set|rep|time) (remaining|more) howMuch (${STATUS_SUBJECT}|) (more|),
      howMuch (more|) (set|rep|rest), (set|rep|rest) howMuch (time|) (more|),
      (time|rest|set|rep) remaining, remaining (time|rest|set|rep) (rest|),
      howMuch more (time|second|minute), did howMuch (set|rep|times)`,
  },
];

/** Phrases that contain a command but mean something that no command can do. */
const UNSUPPORTED_RULES: Rule[] = [
  {
    outputs: [],
    patterns: `(did|lastSet) (number set|mass|exerciseName), (more|increase|decrease) number (set|rep|times),
      number (set|rep|times) (more|remaining), remaining number (set|rep|times),
      (stop|finish|done|skip) exerciseName`,
  },
];

/** The sentence patterns. They hold for all languages, so they include each word order. */
export const RULES: readonly Rule[] = [
  ...VALUE_RULES,
  ...EXERCISE_RULES,
  ...CONTROL_RULES,
  ...UNSUPPORTED_RULES,
];
