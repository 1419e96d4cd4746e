import { createHash } from 'node:crypto';

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a linear congruential generator, so that the same `seed` draws the same picture. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }
  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] };
}
