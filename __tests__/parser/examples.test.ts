import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/domain/language';
import { commandHelp as en } from '../../src/i18n/locales/en/commandHelp';
import { commandHelp as id } from '../../src/i18n/locales/id/commandHelp';
import { commandHelp as zh } from '../../src/i18n/locales/zh/commandHelp';
import { describeCommands } from './describeCommands';

const HELP_TEXTS = { en, id, zh };

/** The other entries of the sheet are named after their command and have no argument. */
const EXPECTED_COMMANDS: Record<string, RegExp> = {
  changeRepCount: /^changeRepCount 20$/,
  changeSetCount: /^changeSetCount 4$/,
  changeRepDuration: /^changeRepDuration 3$/,
  changeRestDuration: /^changeRestDuration 90$/,
  changeLoad: /^changeLoad 60( kg)?$/,
  timedSet: /^changeRepCount 45 seconds$/,
  extendRest: /^extendRest 30$/,
  correctLastSet: /^correctLastSet 8$/,
  loadExercise: /^loadExercise squat$/,
};

describe.each(LANGUAGES)('the help sheet in %s', (language) => {
  const { commands, combined } = HELP_TEXTS[language];

  it.each(Object.entries(commands))('has examples that give %s', (name, entry) => {
    const expected = EXPECTED_COMMANDS[name] ?? new RegExp(`^${name}$`);
    expect(describeCommands(language, entry.example)).toMatch(expected);
    expect(describeCommands(language, entry.alternative)).toMatch(expected);
  });

  it('has a combined example that sets up and starts an exercise', () => {
    expect(describeCommands(language, combined.example)).toBe(
      'loadExercise squat, changeSetCount 3, changeRepCount 12, changeRestDuration 60, startCounting',
    );
  });
});

describe('docs/voice-commands.md', () => {
  const listMatches = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map((match) => match[1]);
  const examples = readFileSync(path.join(__dirname, '../../docs/voice-commands.md'), 'utf8')
    .split('\n')
    .filter((line) => line.startsWith('|') && line.includes('“'))
    .flatMap((line) => {
      const [, commandCell, ...exampleCells] = line.split('|');
      const expected = listMatches(commandCell, /`(.+?)`/g).join(', ');
      return LANGUAGES.flatMap((language, index) =>
        listMatches(exampleCells[index], /“(.+?)”/g).map((transcript) => ({
          language,
          transcript,
          expected,
        })),
      );
    });

  it.each(examples)(
    '$language "$transcript" gives "$expected"',
    ({ language, transcript, expected }) => {
      expect(describeCommands(language, transcript)).toBe(expected);
    },
  );
});
