import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BodyEntry } from '../../src/domain/body/bodyHistory';
import { calculateWeightDifference } from '../../src/domain/body/weightDisplay';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useDeleteEntry } from '../../src/hooks/body/useDeleteEntry';
import { useSetting } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDate } from '../../src/i18n/formatDate';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ShapePicture } from './ShapePicture';

interface EntryRowProps {
  entry: BodyEntry;
  /** The entry before it in time. */
  previousEntry: BodyEntry | undefined;
  onEdit: (entry: BodyEntry) => void;
}

export function EntryRow({ entry, previousEntry, onEdit }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const deleteEntry = useDeleteEntry();
  const { formatEntry, formatWeightDifference } = useBodyFormat();
  const value = formatEntry(entry);
  const date = formatDate(entry.date, 'dateWithWeekday', useLanguage());
  const difference =
    'kg' in entry && previousEntry && 'kg' in previousEntry
      ? calculateWeightDifference(previousEntry.kg, entry.kg, unit)
      : 0;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('body.entries.editLabel', { value, date })}
        onPress={() => onEdit(entry)}
        style={styles.content}
      >
        {'shapeIndex' in entry && (
          <ShapePicture sex={entry.sex} shapeIndex={entry.shapeIndex} width={64} />
        )}
        <View style={styles.text}>
          <View style={styles.valueRow}>
            <Text variant="subheading">{value}</Text>
            {difference !== 0 && (
              <Text variant="caption" color="textMuted">
                {formatWeightDifference(difference)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        iconSize={20}
        color="textMuted"
        label={t('body.entries.deleteLabel', { value, date })}
        onPress={() => deleteEntry(entry, value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
