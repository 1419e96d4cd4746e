/** Maps phrases to values. A key is the phrase's words joined, so spacing never matters. */
export interface PhraseIndex<Value> {
  valuesByKey: Map<string, Value[]>;
  /** Length of the longest key for each first character. It ends a search early. */
  maxKeyLengths: Map<number, number>;
}

export function createPhraseIndex<Value>(): PhraseIndex<Value> {
  return { valuesByKey: new Map(), maxKeyLengths: new Map() };
}

export function addPhrase<Value>(index: PhraseIndex<Value>, key: string, value: Value): void {
  const values = index.valuesByKey.get(key) ?? [];
  if (!values.includes(value)) index.valuesByKey.set(key, [...values, value]);
  const firstCode = key.charCodeAt(0);
  index.maxKeyLengths.set(firstCode, Math.max(key.length, index.maxKeyLengths.get(firstCode) ?? 0));
}

/** Calls `visit` for each phrase that starts at `startIndex`, the shortest first. */
export function visitPhrases<Value>(
  index: PhraseIndex<Value>,
  texts: readonly string[],
  startIndex: number,
  visit: (values: readonly Value[], nextIndex: number) => void,
): void {
  const maxKeyLength = index.maxKeyLengths.get(texts[startIndex].charCodeAt(0)) ?? 0;
  let key = '';
  for (let textIndex = startIndex; textIndex < texts.length; textIndex++) {
    key += texts[textIndex];
    if (key.length > maxKeyLength) return;
    const values = index.valuesByKey.get(key);
    if (values) visit(values, textIndex + 1);
  }
}
