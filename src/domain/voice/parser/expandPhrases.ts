const INNERMOST_GROUP_PATTERN = /\(([^()]*)\)/;

function expandGroups(phrase: string): string[] {
  const group = INNERMOST_GROUP_PATTERN.exec(phrase);
  if (!group) return [phrase.trim().replace(/\s+/g, ' ')];
  const prefix = phrase.slice(0, group.index);
  const suffix = phrase.slice(group.index + group[0].length);
  return group[1].split('|').flatMap((option) => expandGroups(prefix + option + suffix));
}

/** Lists the distinct phrases of a comma-separated list. "(a|b) c" gives "a c" and "b c". */
export function expandPhrases(phraseList: string): string[] {
  return [...new Set(phraseList.split(',').flatMap(expandGroups))].filter(Boolean);
}
