import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { countChanges } from '../../src/domain/backup/planImport';
import type { Backup, BackupStep } from '../../src/hooks/settings/useBackup';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { describeBackupError } from '../../src/i18n/describeBackupError';
import type { ImportPreview } from '../../src/services/backup/importBackup';
import { colors, radius, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ImportSummary } from './ImportSummary';

/** Shows the progress, the preview or the failure of an export or import. */
export function BackupSheet({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const { step, closeStep } = backup;
  return (
    <Sheet
      isVisible={step !== null}
      title={step ? getTitle(step, t) : ''}
      onClose={step?.type === 'working' ? undefined : closeStep}
    >
      {step?.type === 'working' && <Progress label={getTitle(step, t)} fraction={step.fraction} />}
      {step?.type === 'preview' && <Preview preview={step.preview} backup={backup} />}
      {step?.type === 'failed' && <Failure step={step} backup={backup} />}
    </Sheet>
  );
}

function getTitle(step: BackupStep, t: TFunction): string {
  switch (step.type) {
    case 'working':
      return t(`backup.working.${step.task}`);
    case 'preview':
      return t(
        countChanges(step.preview.counts) > 0
          ? 'backup.preview.title'
          : 'backup.preview.upToDateTitle',
      );
    case 'failed':
      return t(`backup.failure.${step.operation}`);
  }
}

function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        {/* The spinner keeps turning while validation occupies the JavaScript thread. */}
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <Text color="textMuted">{t('backup.workingHint')}</Text>
    </>
  );
}

function Preview({ preview, backup }: { preview: ImportPreview; backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const hasChanges = countChanges(preview.counts) > 0;
  return (
    <>
      <ImportSummary preview={preview} />
      <Text color="textMuted">
        {t(hasChanges ? 'backup.preview.rule' : 'backup.preview.upToDate')}
      </Text>
      {hasChanges && !backup.isAvailable && <Text color="caution">{t('backup.unavailable')}</Text>}
      {hasChanges && (
        <Button
          label={t('backup.preview.confirm')}
          disabled={!backup.isAvailable}
          onPress={() => void backup.confirmImport(preview)}
        />
      )}
      <Button
        variant="secondary"
        label={t(hasChanges ? 'common.cancel' : 'common.done')}
        onPress={backup.closeStep}
      />
    </>
  );
}

function Failure({
  step,
  backup,
}: {
  step: Extract<BackupStep, { type: 'failed' }>;
  backup: Backup;
}): ReactNode {
  const { t } = useTranslation();
  const message = describeBackupError(step.error, t);
  useAnnouncement(message);
  return (
    <>
      <Text role="alert">{message}</Text>
      <Text color="textMuted">{t('backup.failure.unchanged')}</Text>
      {step.operation === 'import' && (
        <Button label={t('backup.failure.chooseFile')} onPress={() => void backup.chooseFile()} />
      )}
      <Button variant="secondary" label={t('common.done')} onPress={backup.closeStep} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radius.pill,
  },
  bar: { height: '100%', backgroundColor: colors.primary },
});
