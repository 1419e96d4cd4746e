import { CONTROL_RULES } from './controlRules';
import { EXERCISE_RULES } from './exerciseRules';
import type { Rule } from './rule';
import { VALUE_RULES } from './valueRules';

/** Phrases that contain a command but ask for something that no command does. */
const UNSUPPORTED_RULES: Rule[] = [
  {
    // Relative changes: "2 more sets", "take off 10 pounds".
    outputs: [],
    patterns: `(more|increase|decrease) (number (set|rep|times)|mass), more set,
      number (more|decrease) (set|rep|times), number (set|rep|times) more, mass (more|decrease),
      number more (kilogram|pound),
      (increase|decrease) (weight|rep|set|speed) (by|) (number|mass),
      (weight|rep|set|count|speed) (increase|decrease) (by|) (number|mass),
      (decrease|decrease rest|rest decrease) (by|) duration`,
  },
  {
    // Reports and positions: "I did 3 sets", "2 sets left", "go to set 3", "skip squats".
    outputs: [],
    patterns: `(did|lastSet) (number set|mass|exerciseName), number (set|rep|times) remaining,
      remaining number (set|rep|times), to set number, (stop|finish|done|skip) exerciseName`,
  },
  {
    // Times of day and conditions: "we finish at eight", "到12停".
    outputs: [],
    patterns: '(start|pause|stop|finish|done|weakFinish) (workout|) at number, to number stop',
  },
  // "don't change the rest" is not "don't rest".
  { outputs: [], patterns: '(negation|denial) switch rest' },
];

/** The sentence patterns. They hold for all languages, so they include each word order. */
export const RULES: readonly Rule[] = [
  ...VALUE_RULES,
  ...EXERCISE_RULES,
  ...CONTROL_RULES,
  ...UNSUPPORTED_RULES,
];
