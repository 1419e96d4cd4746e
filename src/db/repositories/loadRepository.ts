import type { SqlConnection } from '../database';

/** Returns the load of each exercise's most recent set, with one index lookup per exercise. */
export async function findLatestLoads(
  connection: SqlConnection,
  exerciseIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await connection.getAllAsync<{ exerciseId: string; loadKg: number }>(
    `SELECT value AS exerciseId,
       (SELECT load_kg FROM sets WHERE exercise_id = value ORDER BY ended_at DESC LIMIT 1) AS loadKg
     FROM json_each(?) WHERE loadKg IS NOT NULL`,
    [JSON.stringify(exerciseIds)],
  );
  return new Map(rows.map(({ exerciseId, loadKg }) => [exerciseId, loadKg]));
}
