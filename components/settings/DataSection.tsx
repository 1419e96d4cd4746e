import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toLocalDate } from '../../src/domain/localDate';
import { useBackup } from '../../src/hooks/settings/useBackup';
import { useAppStores, useSetting, useShowToast } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useSave } from '../../src/hooks/useSave';
import { formatDate } from '../../src/i18n/formatDate';
import { ActionRow } from '../ui/ListRow';
import { BackupSheet } from './BackupSheet';
import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const backup = useBackup();
  const lastExportAt = useSetting('lastExportAt');
  const isDisabled = !backup.isAvailable;
  const lastExport =
    lastExportAt === null
      ? t('backup.neverExported')
      : t('backup.lastExport', { date: formatDate(toLocalDate(lastExportAt), 'date', language) });
  return (
    <>
      <SettingsSection
        title={t('settings.sections.data')}
        footnote={isDisabled ? t('backup.unavailable') : undefined}
      >
        <ActionRow
          icon="share-outline"
          label={t('backup.export')}
          description={lastExport}
          disabled={isDisabled}
          onPress={() => void backup.exportBackup()}
        />
        <ActionRow
          icon="download-outline"
          label={t('backup.import')}
          description={t('backup.importHint')}
          disabled={isDisabled}
          onPress={() => void backup.chooseFile()}
        />
        <ActionRow
          icon="grid-outline"
          label={t('backup.exportCsv')}
          description={t('backup.exportCsvHint')}
          disabled={isDisabled}
          onPress={() => void backup.exportCsv()}
        />
        <RestoreRow />
      </SettingsSection>
      <BackupSheet backup={backup} />
    </>
  );
}

function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { deletedBuiltInCount: count, restoreBuiltIns } = useStore(useAppStores().catalogStore);
  const save = useSave();
  const showToast = useShowToast();

  async function restoreExercises(): Promise<void> {
    if (await save(restoreBuiltIns()))
      showToast({ message: t('settings.restore.done'), tone: 'success' });
  }

  return (
    <ActionRow
      icon="refresh-outline"
      label={t('settings.restore.title')}
      description={
        count > 0
          ? t('settings.restore.deletedCount', { count })
          : t('settings.restore.nothingDeleted')
      }
      disabled={count === 0}
      onPress={() => void restoreExercises()}
    />
  );
}
