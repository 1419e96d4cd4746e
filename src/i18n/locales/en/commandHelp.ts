export const commandHelp = {
  quote: '“{{text}}”',
  combined: {
    title: 'Say it all at once',
    example: 'Squats, 3 sets of 12, rest one minute, start',
  },
  hint: 'Use your own words. A change applies at once, even during a set. If you misspeak, just correct yourself.',
  groups: {
    setup: 'Set up',
    counting: 'While counting',
    resting: 'While resting',
    workout: 'Your workout',
  },
  commands: {
    changeRepCount: { title: 'Reps', example: 'Count 20', alternative: '20 reps' },
    changeSetCount: { title: 'Sets', example: '4 sets', alternative: 'Make it four rounds' },
    changeRepDuration: { title: 'Speed', example: 'Speed 3', alternative: '3 seconds per rep' },
    changeRestDuration: {
      title: 'Rest',
      example: 'Rest 90',
      alternative: 'Rest a minute and a half',
    },
    changeLoad: { title: 'Weight', example: 'Weight 60', alternative: '60 kilos' },
    timedSet: { title: 'Timed set', example: 'Hold 45 seconds', alternative: 'Count 45 seconds' },
    startCounting: { title: 'Start', example: 'Start', alternative: 'Let’s go' },
    pauseCounting: { title: 'Pause', example: 'Pause', alternative: 'Hold on' },
    resumeCounting: { title: 'Resume', example: 'Resume', alternative: 'Keep going' },
    decreaseRepDuration: { title: 'Faster', example: 'Faster', alternative: 'Speed up' },
    increaseRepDuration: { title: 'Slower', example: 'Slower', alternative: 'Too fast' },
    advanceSet: { title: 'End this set', example: 'Next set', alternative: 'This set is done' },
    stopCounting: { title: 'Stop', example: 'Stop', alternative: 'Stop counting' },
    skipRest: { title: 'Skip the rest', example: 'Skip rest', alternative: 'No break' },
    extendRest: {
      title: 'Rest longer this time',
      example: 'Add 30 seconds',
      alternative: '30 more seconds',
    },
    correctLastSet: {
      title: 'Correct the last set',
      example: 'I did 8',
      alternative: 'I only got 8',
    },
    reportStatus: {
      title: 'Hear what is left',
      example: 'How long is left?',
      alternative: 'What set is this?',
    },
    loadExercise: {
      title: 'Load any exercise by name',
      example: 'Squats',
      alternative: 'Switch to squats',
    },
    advanceExercise: {
      title: 'Next exercise',
      example: 'Next exercise',
      alternative: 'Skip this exercise',
    },
    loadCounter: {
      title: 'Count without an exercise',
      example: 'Plain counter',
      alternative: 'Just the counter',
    },
    startNewSession: {
      title: 'Save and begin a new workout',
      example: 'New session',
      alternative: 'New workout',
    },
    finishWorkout: {
      title: 'Finish and save',
      example: 'Finish workout',
      alternative: 'I’m done for today',
    },
  },
};
