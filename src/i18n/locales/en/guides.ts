export const guides = {
  goal: 'Goal',
  goals: { loseFat: 'Lose fat', buildMuscle: 'Build muscle', gainWeight: 'Gain weight' },
  suggestion: 'Suggested: {{goal}}. {{reason}}',
  reasons: {
    underweight: 'Your body result is on the thin side.',
    healthy: 'Your body result is healthy.',
    muscular: 'Your body result is muscular.',
    slightlyHighFat: 'Your body fat is a bit high.',
    excessFat: 'Your body fat is well above the healthy range.',
    highFatLowWeight: 'Your body fat is high, but your weight is already low.',
  },
  noSuggestion: 'You’ll get a suggested goal once the Body tab shows your result.',
  today: '{{weekday}} · Today',
  food: {
    title: 'Food guide',
    cuisine: 'Cuisine',
    cuisines: { indonesian: 'Indonesian', chinese: 'Chinese', western: 'Western' },
    slots: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' },
    servingSeparator: ', ',
    portion: 'Your portion · {{goal}}',
    measures:
      'Measure with your own hand: a palm is its size and thickness without the fingers, and a fist is about a cup.',
    tips: {
      loseFat:
        'Eat the protein and vegetables first, go easy on oil, and drink water instead of sweet drinks.',
      buildMuscle:
        'Have protein at every meal, and eat your snack within a couple of hours of training.',
      gainWeight:
        'Don’t skip meals. If a portion is too much, split it and finish it an hour later.',
    },
    disclaimer:
      'General guidance for healthy adults. If you have an allergy or a medical condition, or are pregnant, ask a doctor or dietitian.',
  },
  week: {
    title: 'Training week',
    place: 'Place',
    places: { gym: 'Gym', home: 'Home' },
    focuses: {
      fullBody: 'Full body',
      upperBody: 'Upper body',
      lowerBody: 'Lower body',
      push: 'Push',
      pull: 'Pull',
      core: 'Core',
      cardioCore: 'Cardio and core',
      recovery: 'Recovery',
      rest: 'Rest day',
    },
    startDay: 'Start {{weekday}}: {{focus}}',
    showDay: 'Show {{weekday}}: {{focus}}',
    loadHint: 'Loads this exercise on Train',
    restMessage:
      'Muscles grow while you rest. Sleep well, and take a walk if you feel like moving.',
    emptyMessage: 'You deleted all of this day’s exercises. You can restore them in Settings.',
    tips: {
      loseFat: 'Strength days keep your muscle while you lose fat. Add a brisk walk on most days.',
      buildMuscle:
        'End each set one or two reps short of failure. When that gets easy, add reps or weight.',
      gainWeight:
        'Train hard three days a week and rest in between. Add a rep or a little weight each week.',
    },
    disclaimer:
      'Minutes include rests and follow your own settings for each exercise. Warm up first, and stop if something hurts.',
  },
};
