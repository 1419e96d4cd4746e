import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../db/database';
import { listSettingRecords, upsertSettingRecord } from '../db/repositories/settingsRepository';
import { getNextUpdatedAt } from '../domain/backup/getNextUpdatedAt';
import { createDefaultSettings, type Settings } from '../domain/settings';
import type { Services } from '../services/services';

export interface SettingsState {
  settings: Settings;
  /** Rejects, and leaves the setting unchanged, when the write fails. */
  changeSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): Promise<void>;
  reloadSettings(): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsDependencies {
  database: Database;
  services: Pick<Services, 'clock' | 'getDeviceLanguageCodes'>;
}

export async function createSettingsStore({
  database,
  services,
}: SettingsDependencies): Promise<SettingsStore> {
  async function loadSettings(): Promise<Settings> {
    const records = await database.read(listSettingRecords);
    return {
      ...createDefaultSettings(services.getDeviceLanguageCodes()),
      ...Object.fromEntries(records.map(({ key, value }) => [key, value])),
    };
  }

  const initialSettings = await loadSettings();
  return createStore<SettingsState>((setState) => ({
    settings: initialSettings,
    async changeSetting(key, value) {
      await database.write(async (connection) => {
        const previous = (await listSettingRecords(connection)).find(
          (record) => record.key === key,
        );
        const updatedAt = getNextUpdatedAt(previous, services.clock.getEpochMs());
        await upsertSettingRecord(connection, { key, value, updatedAt });
      });
      setState(({ settings }) => ({ settings: { ...settings, [key]: value } }));
    },
    async reloadSettings() {
      setState({ settings: await loadSettings() });
    },
  }));
}
