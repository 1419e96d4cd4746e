import { useState } from 'react';
import type { ProgressListener } from '../../domain/backup/backupData';
import { isRunning } from '../../domain/workout/workoutState';
import {
  createBackupFile,
  createCsvFile,
  type ExportFile,
} from '../../services/backup/exportBackup';
import { applyImport, previewImport, type ImportPreview } from '../../services/backup/importBackup';
import { useHistoryFormat } from '../history/useHistoryFormat';
import { useAppStores, useShowToast, useWorkoutStore } from '../useAppStores';
import { useChangeSetting } from './useChangeSetting';

export type BackupStep =
  | { type: 'working'; task: 'export' | 'check' | 'import'; fraction: number }
  | { type: 'preview'; preview: ImportPreview }
  | { type: 'failed'; operation: 'export' | 'import'; error: unknown };

export interface Backup {
  /** False while a set or rest runs, whose writes would wait behind the transfer. */
  isAvailable: boolean;
  step: BackupStep | null;
  exportBackup(): Promise<void>;
  exportCsv(): Promise<void>;
  chooseFile(): Promise<void>;
  confirmImport(preview: ImportPreview): Promise<void>;
  closeStep(): void;
}

export function useBackup(): Backup {
  const stores = useAppStores();
  const { services, settingsStore, catalogStore, queryClient, i18n } = stores;
  const format = useHistoryFormat();
  const { t, language, unit } = format;
  const showToast = useShowToast();
  const changeSetting = useChangeSetting();
  const isAvailable = useWorkoutStore(({ workout }) => !isRunning(workout));
  const [step, setStep] = useState<BackupStep | null>(null);

  function startTask(task: 'export' | 'check' | 'import'): ProgressListener {
    const reportProgress: ProgressListener = (fraction) =>
      setStep({ type: 'working', task, fraction });
    reportProgress(0);
    return reportProgress;
  }

  /** Resolves to whether the share sheet opened. */
  async function shareFile(
    createFile: (onProgress: ProgressListener) => Promise<ExportFile>,
  ): Promise<boolean> {
    try {
      const { fileName, mimeType, text } = await createFile(startTask('export'));
      setStep(null);
      await services.files.shareTextFile(fileName, mimeType, text);
      return true;
    } catch (error) {
      setStep({ type: 'failed', operation: 'export', error });
      return false;
    }
  }

  async function reloadData(): Promise<void> {
    // The catalog comes first, because some queries list its exercises.
    await catalogStore.getState().reloadCatalog();
    await settingsStore.getState().reloadSettings();
    await queryClient.invalidateQueries();
  }

  return {
    isAvailable,
    step,
    closeStep: () => setStep(null),
    async exportBackup() {
      if (await shareFile((onProgress) => createBackupFile(stores, format, onProgress))) {
        await changeSetting('lastExportAt', services.clock.getEpochMs());
      }
    },
    async exportCsv() {
      const unitLabel = t(`common.units.${unit}`);
      await shareFile((onProgress) =>
        createCsvFile(
          stores,
          {
            naming: format,
            unit,
            getHeading: (column) => t(`backup.csv.${column}`, { unit: unitLabel }),
          },
          onProgress,
        ),
      );
    },
    async chooseFile() {
      try {
        const file = await services.files.pickFile();
        if (!file) return;
        startTask('check');
        setStep({ type: 'preview', preview: await previewImport(stores, file, language) });
      } catch (error) {
        setStep({ type: 'failed', operation: 'import', error });
      }
    },
    async confirmImport({ data }) {
      try {
        await applyImport(stores, data, startTask('import'));
      } catch (error) {
        setStep({ type: 'failed', operation: 'import', error });
        return;
      }
      // The import is committed by now, and may have changed the language of the message.
      await reloadData().then(
        () => showToast({ message: i18n.t('backup.imported'), tone: 'success' }),
        () => showToast({ message: i18n.t('backup.importedNeedsRestart'), tone: 'info' }),
      );
      setStep(null);
    },
  };
}
