import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

const RANDOM_BYTE_COUNT = 16;

/**
 * A version-7 UUID starts with the time, so an import appends to the id indexes instead of
 * changing every page of them. `random` is required because Hermes has no global `crypto`.
 */
export function createPhoneId(): string {
  return createUuidV7({ random: getRandomValues(new Uint8Array(RANDOM_BYTE_COUNT)) });
}
