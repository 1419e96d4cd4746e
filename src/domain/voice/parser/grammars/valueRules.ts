import { AMOUNT, type Rule } from './rule';

const REP_UNIT = '(rep|times|)';
const PER_REP = '(perRep|each|)';
const ADJUST = '(increase|decrease|more)';
const ADD = '(more|increase) (more|increase|)';
const REST = '(rest|interval)';

/** "increase reps to 15" is absolute, unlike "increase reps by 5". */
function createAdjustPatterns(subject: string, value: string): string {
  return `${ADJUST} ${subject} to ${value}, ${subject} ${ADJUST} to ${value}`;
}

const COUNT_RULES: Rule[] = [
  {
    // "count 20", "20 reps", "hold 45 seconds", "每组12个".
    outputs: ['changeRepCount'],
    patterns: `(count|rep) (of|) number ${REP_UNIT}, number (rep|times) (perSet|each|),
      (hold|currentSet) number ${REP_UNIT}, nextSet (hold|to) number ${REP_UNIT},
      (count|hold) number (rep|times) perSet, (count|hold) duration, duration hold,
      (perSet|set of) ${AMOUNT} ${REP_UNIT}, ${AMOUNT} perSet, ${ADJUST} to number (rep|times),
      ${createAdjustPatterns('(count|rep)', `number ${REP_UNIT}`)},
      ${createAdjustPatterns('hold', 'duration')}`,
  },
  { outputs: ['changeRepCount'], patterns: 'duration each', extraCost: 3 },
  {
    outputs: ['changeSetCount'],
    patterns: `number set, setCount number (set|times|), ${ADJUST} to number set,
      switch set to number (set|),
      ${createAdjustPatterns('(set|setCount)', 'number (set|)')}`,
  },
  { outputs: ['changeSetCount'], patterns: 'set number (set|)', extraCost: 1 },
  {
    // "3 sets of 12", "3 set 30 detik".
    outputs: ['changeSetCount', 'changeRepCount'],
    patterns: `number set (of|by|each) ${AMOUNT} ${REP_UNIT} (each|), number set duration (each|),
      number set number each`,
  },
  {
    // "5 by 5".
    outputs: ['changeSetCount', 'changeRepCount'],
    patterns: `number by ${AMOUNT} ${REP_UNIT}`,
    extraCost: 1,
  },
  {
    // "10 reps times 3", "十个一组做三组".
    outputs: ['changeRepCount', 'changeSetCount'],
    patterns: `number (rep|times) by number (set|), ${AMOUNT} by number set,
      number rep number times, number times perSet number set`,
  },
];

const TIMING_RULES: Rule[] = [
  {
    // "speed 3", "3 seconds per rep", "slow down to 4", "每隔2秒数一下".
    outputs: ['changeRepDuration'],
    patterns: `speed (of|) (number|duration|shortDuration) ${PER_REP}, duration perRep,
      perRep shortDuration, shortDuration (each|speed|rep|perRep),
      each shortDuration (count|perRep|), count each shortDuration,
      count shortDuration (speed|perRep|each), rep shortDuration each,
      (interval|pause) perRep duration, perRep (interval|each) duration,
      (faster|slower|fast|slow) to ${AMOUNT} ${PER_REP},
      (faster|slower|more fast|more slow) (speed|) duration ${PER_REP},
      ${createAdjustPatterns('speed', `${AMOUNT} ${PER_REP}`)}`,
  },
  { outputs: ['changeRepDuration'], patterns: 'perRep duration', extraCost: 3 },
  {
    // "rest 90", "2 minutes between sets", "每组做完休息一分钟".
    outputs: ['changeRestDuration'],
    patterns: `${REST} (of|interval|) (duration|minutesAndSeconds), duration (of|) ${REST},
      rest (of|interval|) number, interval (of|interval|) restSeconds,
      minutesAndSeconds rest, duration (rest|pause) interval,
      (pause|stop|weakPause) duration interval, (perSet done|done set) rest duration,
      ${createAdjustPatterns(REST, AMOUNT)}, ${ADJUST} to duration (of|) rest`,
  },
  {
    // "30 seconds on, 30 seconds off".
    outputs: ['changeRepCount', 'changeRestDuration'],
    patterns: `duration duration ${REST}, duration rest duration`,
    extraCost: 3,
  },
  {
    // "add 30 seconds", "one more minute", "semenit lagi".
    outputs: ['extendRest'],
    patterns: `(increase|) (rest|) extraDuration (of|) (rest|), ${ADD} duration (more|),
      ${ADD} (rest|time) (by|more|) ${AMOUNT} (more|), (rest|time) ${ADD} (by|) ${AMOUNT} (more|),
      (more|increase) (more|) duration (more|) (of|) rest, (rest|weakPause|) duration more,
      duration more rest, (more|increase) (weakPause|pause) duration, weakPause extraDuration`,
  },
];

export const VALUE_RULES: Rule[] = [
  ...COUNT_RULES,
  ...TIMING_RULES,
  {
    // "weight 60", "135 pounds". A pattern without a value gives 0: "no weight".
    outputs: ['changeLoad'],
    patterns: `(weight|weight of|) mass, weight (of|) (number|hundredsAndTens), mass of weight,
      ${ADJUST} to mass, ${createAdjustPatterns('weight', '(number|hundredsAndTens|mass)')},
      noLoad, (remove|negation|denial) weight, weight remove`,
  },
  {
    // "I did 8", "set tadi dapat 8".
    outputs: ['correctLastSet'],
    patterns: `(did|lastSet) (did|lastSet|) (did|) ${AMOUNT} (rep|times|exerciseName|) (lastSet|),
      (did|lastSet) (did|) number (rep|times) exerciseName, number ${REP_UNIT} lastSet,
      (did|lastSet) (rep|count|hold) ${AMOUNT} ${REP_UNIT}`,
  },
  {
    outputs: ['replaceValue'],
    patterns: `(correction|revision|cancellation|denial|negation) ${AMOUNT}`,
  },
];
