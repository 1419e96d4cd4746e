import { AMOUNT, type Rule } from './rule';

export const EXERCISE_RULES: Rule[] = [
  {
    outputs: ['loadExercise'],
    patterns: `(of|) exerciseName, switch (exercise|) (exerciseName|uncertainName),
      next (exercise|) exerciseName, exercise next exerciseName, resume exerciseName,
      nextExercise exerciseName, exerciseName next`,
  },
  {
    // "plank for 45 seconds".
    outputs: ['loadExercise', 'changeRepCount'],
    patterns: `exerciseName (by|) ${AMOUNT}`,
    extraCost: 1,
  },
  {
    // "20 squats".
    outputs: ['changeRepCount', 'loadExercise'],
    patterns: `(count|) ${AMOUNT} (of|) exerciseName`,
    extraCost: 3,
  },
  {
    // "hold a plank for one minute".
    outputs: ['loadExercise', 'changeRepCount'],
    patterns: 'hold exerciseName duration',
  },
  {
    // "20 push-ups three times".
    outputs: ['changeRepCount', 'loadExercise', 'changeSetCount'],
    patterns: 'number exerciseName number times',
  },
  {
    // "2 sets of lunges, 10 each".
    outputs: ['changeSetCount', 'loadExercise', 'changeRepCount'],
    patterns: 'number set of exerciseName number (each|)',
  },
  {
    outputs: ['advanceExercise'],
    patterns: `nextExercise, (start|resume|skip|switch|) (next exercise|exercise next),
      (start|resume|skip|switch) nextExercise, (skip|switch) exercise, exercise skip,
      done exercise next`,
  },
  {
    // "latihan" is both an exercise and a workout. "selesai latihan" finishes the workout.
    outputs: ['advanceExercise'],
    patterns: '(done|finish|weakFinish) exercise, exercise (done|finish|weakFinish)',
    extraCost: 1,
  },
  { outputs: ['loadCounter'], patterns: '(switch|) plainCounter, (remove|denial) exercise' },
];
