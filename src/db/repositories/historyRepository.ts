// Every query here reads only the index range that it shows, however long the history is.
import { groupSetsByWorkout } from '../../domain/history/groupSets';
import {
  getMonth,
  type HistoryCursor,
  type HistoryPage,
  type MonthTotals,
} from '../../domain/history/historyPage';
import {
  getWeekStart,
  summarizeStreak,
  type StreakSummary,
} from '../../domain/history/streakSummary';
import type { Workout } from '../../domain/history/workoutRecords';
import { addDays, type LocalDate } from '../../domain/localDate';
import type { SqlConnection } from '../database';
import { listSetsOfWorkouts } from './setRepository';
import { WORKOUTS_TABLE } from './workoutRepository';

export const HISTORY_PAGE_SIZE = 20;

/** Loads the workouts after `cursor`, or the newest ones when it is null. */
export async function loadHistoryPage(
  connection: SqlConnection,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  // One extra row tells whether another page follows.
  const rows = await connection.getAllAsync<Workout>(
    `SELECT ${WORKOUTS_TABLE.selectList} FROM workouts
     ${cursor ? 'WHERE (local_date, started_at, id) < (?, ?, ?)' : ''}
     ORDER BY local_date DESC, started_at DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE + 1}`,
    cursor ? [cursor.localDate, cursor.startedAt, cursor.id] : [],
  );
  if (rows.length === 0) return { entries: [], months: [], nextCursor: null };

  const workouts = rows.slice(0, HISTORY_PAGE_SIZE);
  const setsByWorkoutId = groupSetsByWorkout(await listSetsOfWorkouts(connection, workouts));
  const { localDate, startedAt, id } = workouts[workouts.length - 1];
  return {
    entries: workouts.map((workout) => ({ workout, sets: setsByWorkoutId.get(workout.id) ?? [] })),
    months: await listMonthTotals(connection, getMonth({ localDate }), getMonth(workouts[0])),
    nextCursor: rows.length > HISTORY_PAGE_SIZE ? { localDate, startedAt, id } : null,
  };
}

function listMonthTotals(
  connection: SqlConnection,
  firstMonth: string,
  lastMonth: string,
): Promise<MonthTotals[]> {
  return connection.getAllAsync<MonthTotals>(
    `SELECT substr(local_date, 1, 7) AS month, COUNT(*) AS workoutCount,
       SUM((
         SELECT IFNULL(SUM(reps_done + IFNULL(second_side_reps_done, 0)), 0) FROM sets
         WHERE workout_id = workouts.id AND count_mode = 'reps'
       )) AS repCount
     FROM workouts WHERE local_date BETWEEN ? AND ? GROUP BY month ORDER BY month DESC`,
    [`${firstMonth}-01`, `${lastMonth}-31`],
  );
}

export async function loadStreak(
  connection: SqlConnection,
  today: LocalDate,
): Promise<StreakSummary> {
  // Steps back one training day at a time: through this week, then until the first gap.
  const row = await connection.getFirstAsync<{ dayList: string | null }>(
    `WITH RECURSIVE days (day) AS (
       SELECT MAX(local_date) FROM sets WHERE local_date <= ?
       UNION ALL
       SELECT (
         SELECT MAX(local_date) FROM sets
         WHERE local_date < day AND local_date >= MIN(?, date(day, '-1 day'))
       ) FROM days WHERE day IS NOT NULL
     )
     SELECT group_concat(day) AS dayList FROM days`,
    [addDays(today, 1), addDays(getWeekStart(today), -1)],
  );
  return summarizeStreak(row?.dayList?.split(',') ?? [], today);
}
