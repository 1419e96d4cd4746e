import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MERGED_COLLECTIONS, type MergeCounts } from '../../src/domain/backup/planImport';
import { toLocalDate } from '../../src/domain/localDate';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDate } from '../../src/i18n/formatDate';
import type { ImportPreview } from '../../src/services/backup/importBackup';
import { colors, radius, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Names the file, and lists what an import does with each kind of record in it. */
export function ImportSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fileName, exportedAt, counts, data } = preview;
  return (
    <View style={styles.panel}>
      <View style={styles.file}>
        <Icon name="document-text-outline" size={26} color="primary" />
        <View style={styles.fileText}>
          <Text variant="smallLabel" numberOfLines={2}>
            {fileName}
          </Text>
          {exportedAt !== null && (
            <Text variant="caption" color="textMuted">
              {t('backup.preview.exportedOn', {
                date: formatDate(toLocalDate(exportedAt), 'date', language),
              })}
            </Text>
          )}
        </View>
      </View>
      {MERGED_COLLECTIONS.filter((collection) => data[collection].length > 0).map((collection) => (
        <CountRow
          key={collection}
          label={t(`backup.collections.${collection}`)}
          counts={counts[collection]}
        />
      ))}
    </View>
  );
}

function CountRow({ label, counts }: { label: string; counts: MergeCounts }): ReactNode {
  const { t } = useTranslation();
  const description = (['addedCount', 'updatedCount', 'keptCount'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`backup.preview.${name}`, { count: counts[name] }))
    .join(' · ');
  const hasChanges = counts.addedCount + counts.updatedCount > 0;
  return (
    <View accessible testID="import-count" style={styles.row}>
      <Text>{label}</Text>
      <Text variant="smallLabel" color={hasChanges ? 'success' : 'textMuted'}>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.raised,
    borderRadius: radius.control,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  fileText: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
