import { BUNDLED_VOCABULARIES } from '../../scripts/voice/evaluation';
import type { Language } from '../../src/domain/language';
import { parseCommands } from '../../src/domain/voice/parser/parseCommands';

/** Parses `transcript` and returns its commands as text: "changeSetCount 3, startCounting". */
export function describeCommands(
  language: Language,
  transcript: string,
  vocabularies = BUNDLED_VOCABULARIES,
): string {
  const { commands } = parseCommands(transcript, vocabularies[language]);
  return commands.map((command) => Object.values(command).join(' ')).join(', ');
}
