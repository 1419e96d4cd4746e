import fc from 'fast-check';
import { loadStreak } from '../../src/db/repositories/historyRepository';
import { calculateStreak } from '../../src/domain/history/calculateStreak';
import { summarizeStreak } from '../../src/domain/history/streakSummary';
import { addDays } from '../../src/domain/localDate';
import { insertWorkoutOn, openMigratedConnection } from './records';

describe('calculateStreak', () => {
  test.each([
    ['no dates', [], 0],
    ['three days ending today', ['2027-01-08', '2027-01-09', '2027-01-10'], 3],
    ['two days ending yesterday', ['2027-01-08', '2027-01-09'], 2],
    ['days ending before yesterday', ['2027-01-07', '2027-01-08'], 0],
    ['a gap', ['2027-01-07', '2027-01-08', '2027-01-10'], 1],
    ['repeated, unsorted dates', ['2027-01-10', '2027-01-09', '2027-01-10'], 2],
    ['a future date', ['2027-01-12'], 0],
  ])('%s', (_name, dates, expected) => {
    expect(calculateStreak(dates, '2027-01-10')).toBe(expected);
  });

  test('crosses a year end and a leap day', () => {
    expect(calculateStreak(['2026-12-31', '2027-01-01'], '2027-01-01')).toBe(2);
    expect(calculateStreak(['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01')).toBe(3);
  });
});

describe('summarizeStreak', () => {
  test('marks the trained days from Monday to Sunday', () => {
    const { weekDays } = summarizeStreak(['2027-01-03', '2027-01-04', '2027-01-06'], '2027-01-07');
    expect(weekDays.filter((day) => day.hasSets).map((day) => day.date)).toEqual([
      '2027-01-04',
      '2027-01-06',
    ]);
    expect(weekDays.findIndex((day) => day.isToday)).toBe(3);
  });

  test('keeps the newest day after travel back across the date line', () => {
    const dates = ['2026-04-04', '2026-04-05', '2026-04-06'];
    expect(summarizeStreak(dates, '2026-04-05').dayCount).toBe(3);
  });
});

describe('loadStreak', () => {
  test.each(['2026-04-05', '2026-04-06', '2026-04-07'])(
    'sets at 23:30 in Sydney across the end of daylight saving give 3 on %s',
    async (today) => {
      const connection = await openMigratedConnection();
      for (const time of [
        '2026-04-04T23:30:00+11:00',
        '2026-04-05T23:30:00+10:00',
        '2026-04-06T23:30:00+10:00',
      ]) {
        await insertWorkoutOn(connection, time.slice(0, 10), [{ endedAt: Date.parse(time) }]);
      }
      expect((await loadStreak(connection, today)).dayCount).toBe(3);
    },
  );

  test('equals the summary of all training dates', async () => {
    const dayOffsets = fc.subarray(Array.from({ length: 16 }, (_, index) => 2 - index));
    const property = fc.asyncProperty(dayOffsets, fc.nat(6), async (offsets, weekdayIndex) => {
      const today = addDays('2027-01-04', weekdayIndex);
      const dates = offsets.map((offset) => addDays(today, offset));
      const connection = await openMigratedConnection();
      for (const date of dates) await insertWorkoutOn(connection, date);
      const reachableDates = dates.filter((date) => date <= addDays(today, 1));
      expect(await loadStreak(connection, today)).toEqual(summarizeStreak(reachableDates, today));
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
