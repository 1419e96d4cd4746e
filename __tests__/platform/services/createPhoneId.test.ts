import { createPhoneId } from '../../../src/services/phone/createPhoneId';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

beforeEach(() => {
  jest.useFakeTimers();
  // Hermes has no global `crypto`.
  Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
});

afterEach(() => jest.useRealTimers());

test('ids sort in the order of their creation time', () => {
  const ids = Array.from({ length: 50 }, () => {
    jest.advanceTimersByTime(1);
    return createPhoneId();
  });
  expect([...ids].sort()).toEqual(ids);
});

test('ids of the same millisecond differ', () => {
  expect(new Set(Array.from({ length: 50 }, createPhoneId)).size).toBe(50);
});
