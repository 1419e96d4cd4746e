import { listUpcomingDays } from '../../src/domain/guides/upcomingDays';

test('starts today and wraps from Sunday to Monday', () => {
  const weekdayIndexes = listUpcomingDays('2026-12-31').map(({ weekdayIndex }) => weekdayIndex);
  expect(weekdayIndexes).toEqual([3, 4, 5, 6, 0, 1, 2]);
});

test('marks only today', () => {
  expect(listUpcomingDays('2026-12-31').filter(({ isToday }) => isToday)).toEqual([
    { date: '2026-12-31', weekdayIndex: 3, isToday: true },
  ]);
});
