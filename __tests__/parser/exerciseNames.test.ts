import { BUNDLED_VOCABULARIES, createVocabularies } from '../../scripts/voice/evaluation';
import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import { LANGUAGES, type Language } from '../../src/domain/language';
import { parseCommands } from '../../src/domain/voice/parser/parseCommands';
import { describeCommands } from './describeCommands';

const SENTENCES = {
  en: (name: string) => `switch to ${name} 3 sets`,
  id: (name: string) => `ganti ke ${name} 3 set`,
  zh: (name: string) => `换成${name}3组`,
};

function addCustomExercises(...names: string[]) {
  const customExercises = names.map((name, index) => ({
    id: `custom-${index}`,
    names: { en: name, id: name, zh: name },
    aliases: { en: [], id: [], zh: [] },
  }));
  return createVocabularies([...BUNDLED_EXERCISES, ...customExercises]);
}

describe.each(LANGUAGES)('built-in exercises in %s', (language) => {
  const entries = BUNDLED_EXERCISES.flatMap(({ id, names, aliases }) =>
    [names[language], ...aliases[language], names.en].map((name) => ({ id, name })),
  );

  it('loads each one by its name, its aliases and its English name', () => {
    const failures = entries.filter(
      ({ id, name }) => describeCommands(language, name) !== `loadExercise ${id}`,
    );
    expect(failures).toEqual([]);
  });

  it('finds each name inside a sentence', () => {
    const failures = entries.filter(
      ({ id, name }) =>
        describeCommands(language, SENTENCES[language](name)) !==
        `loadExercise ${id}, changeSetCount 3`,
    );
    expect(failures).toEqual([]);
  });
});

it.each<[Language, string, string]>([
  ['en', 'benchpresses', 'bench-press'],
  ['en', 'DEAD LIFTS', 'deadlift'],
  ['en', 'mountain climbours', 'mountain-climber'],
  ['en', 'russian twits', 'russian-twist'],
  ['en', 'switch to arnold', 'arnold-press'],
  ['en', '1 arm dumbbell row', 'one-arm-dumbbell-row'],
  ['id', 'squatnya', 'squat'],
  ['id', 'raise lateral', 'lateral-raise'],
  ['zh', '俄罗斯专体', 'russian-twist'],
  ['zh', '槓鈴彎舉', 'barbell-curl'],
])('tolerates the %s spelling "%s"', (language, transcript, exerciseId) => {
  expect(describeCommands(language, transcript)).toBe(`loadExercise ${exerciseId}`);
});

it.each(['plant', 'side', 'good morning', 'arnold', 'is this bench free', 'that bench is free'])(
  'loads nothing for "%s"',
  (transcript) => {
    expect(parseCommands(transcript, BUNDLED_VOCABULARIES.en)).toEqual({
      commands: [],
      ambiguousExerciseIds: null,
    });
  },
);

it('returns the two best matches of an ambiguous name, and no command', () => {
  const vocabularies = addCustomExercises('Cossack slide', 'Cossack hop', 'Deep cossack rock');
  expect(parseCommands('switch to cossack, 3 sets', vocabularies.en)).toEqual({
    commands: [],
    ambiguousExerciseIds: ['custom-0', 'custom-1'],
  });
});

it.each<[Language, string]>([
  ['en', 'press'],
  ['id', 'ganti ke peregangan'],
  ['zh', '换成拉伸'],
])('asks about the %s family name "%s"', (language, transcript) => {
  expect(
    parseCommands(transcript, BUNDLED_VOCABULARIES[language]).ambiguousExerciseIds,
  ).toHaveLength(2);
});

describe('custom exercises', () => {
  const names = [
    'Wall sit',
    'Pause squat',
    'Stop and go sprints',
    '21s',
    '90/90 stretch',
    '3 count burpee',
    'Rest-pause row',
    'Slow push-up',
    'Don’t quit',
    '靠墙静蹲',
    '八段锦',
    '快速高抬腿',
    'Приседания',
    'スクワット',
    'Développé couché',
    'Squat 2',
  ];
  const vocabularies = addCustomExercises(...names);

  it.each(LANGUAGES)('load by their exact names in %s', (language) => {
    expect(names.map((name) => describeCommands(language, name, vocabularies))).toEqual(
      names.map((_, index) => `loadExercise custom-${index}`),
    );
  });

  it('match a number in the name when it is spelled out', () => {
    expect(describeCommands('en', 'three count burpees', vocabularies)).toBe(
      'loadExercise custom-5',
    );
  });

  it('leave a number to the command that needs it', () => {
    expect(describeCommands('en', 'squat 2 sets', vocabularies)).toBe(
      'loadExercise squat, changeSetCount 2',
    );
  });

  it('win with their name over the alias of another exercise', () => {
    expect(describeCommands('en', 'dips', addCustomExercises('Dips'))).toBe(
      'loadExercise custom-0',
    );
  });

  it.each([
    ['Pause', 'pauseCounting'],
    ['New session', 'startNewSession'],
    ['100', ''],
  ])('need a verb when the name is "%s"', (name, expected) => {
    const clashingVocabularies = addCustomExercises(name);
    expect(describeCommands('en', name, clashingVocabularies)).toBe(expected);
    expect(describeCommands('en', `switch to ${name}`, clashingVocabularies)).toBe(
      'loadExercise custom-0',
    );
  });

  it('do not disturb commands when the name has no letters', () => {
    expect(describeCommands('en', 'start', addCustomExercises('🔥', '...'))).toBe('startCounting');
  });
});
