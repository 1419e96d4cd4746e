/** Maps phrases to values. A key is the phrase's words joined, so spacing never matters. */
export interface PhraseIndex<Value> {
  valuesByKey: Map<string, Value[]>;
  /** Length of the longest key for each pair of leading characters. It ends a search early. */
  maxKeyLengths: Map<number, number>;
}

export function createPhraseIndex<Value>(): PhraseIndex<Value> {
  return { valuesByKey: new Map(), maxKeyLengths: new Map() };
}

function hashPrefix(key: string): number {
  return key.charCodeAt(0) * 4099 + (key.charCodeAt(1) || 0);
}

export function appendValue<Key, Value>(
  valuesByKey: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

export function addPhrase<Value>(index: PhraseIndex<Value>, key: string, value: Value): void {
  appendValue(index.valuesByKey, key, value);
  const prefixHash = hashPrefix(key);
  index.maxKeyLengths.set(
    prefixHash,
    Math.max(key.length, index.maxKeyLengths.get(prefixHash) ?? 0),
  );
}

/** Calls `visit` for each phrase that starts at `startIndex`, the shortest first. */
export function visitPhrases<Value>(
  index: PhraseIndex<Value>,
  texts: readonly string[],
  startIndex: number,
  visit: (values: readonly Value[], nextIndex: number) => void,
): void {
  let key = '';
  for (let textIndex = startIndex; textIndex < texts.length; textIndex++) {
    key += texts[textIndex];
    if (key.length > 1 && key.length > (index.maxKeyLengths.get(hashPrefix(key)) ?? 0)) return;
    const values = index.valuesByKey.get(key);
    if (values) visit(values, textIndex + 1);
  }
}
