import fc from 'fast-check';
import {
  addDays,
  fromDayNumber,
  getWeekdayIndex,
  toDayNumber,
  toLocalDate,
} from '../../src/domain/localDate';

test.each([
  [0, 0],
  [23, 59],
])('toLocalDate keeps the local date at %d:%d', (hours, minutes) => {
  expect(toLocalDate(new Date(2026, 9, 5, hours, minutes).getTime())).toBe('2026-10-05');
});

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2026-02-28', 1, '2026-03-01'],
  ['2026-01-01', -1, '2025-12-31'],
  ['2026-04-04', 2, '2026-04-06'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2026-10-05', 0],
  ['2026-10-11', 6],
  ['1969-12-31', 2],
])('%s has the weekday index %d', (date, expected) => {
  expect(getWeekdayIndex(date)).toBe(expected);
});

const dayNumbers = fc.integer({ min: -25_000, max: 50_000 });

test('day numbers survive a round trip', () => {
  fc.assert(
    fc.property(dayNumbers, (dayNumber) => toDayNumber(fromDayNumber(dayNumber)) === dayNumber),
    { seed: 1 },
  );
});

test('string order is date order', () => {
  fc.assert(
    fc.property(dayNumbers, dayNumbers, (first, second) => {
      expect(fromDayNumber(first) < fromDayNumber(second)).toBe(first < second);
    }),
    { seed: 1 },
  );
});
