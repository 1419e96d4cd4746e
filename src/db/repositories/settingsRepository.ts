import type { Settings } from '../../domain/settings';
import type { SqlConnection } from '../database';

/** A setting that the user changed. A setting without a record has its default value. */
interface SettingRecord {
  key: keyof Settings;
  value: Settings[keyof Settings];
  updatedAt: number;
}

interface SettingRow {
  key: keyof Settings;
  value_json: string;
  updated_at: number;
}

export async function listSettingRecords(connection: SqlConnection): Promise<SettingRecord[]> {
  const rows = await connection.getAllAsync<SettingRow>('SELECT * FROM settings ORDER BY key', []);
  return rows.map((row) => ({
    key: row.key,
    value: JSON.parse(row.value_json) as SettingRecord['value'],
    updatedAt: row.updated_at,
  }));
}

export async function upsertSettingRecord(
  connection: SqlConnection,
  record: SettingRecord,
): Promise<void> {
  await connection.runAsync(
    'INSERT OR REPLACE INTO settings (key, value_json, updated_at) VALUES (?, ?, ?)',
    [record.key, JSON.stringify(record.value), record.updatedAt],
  );
}
