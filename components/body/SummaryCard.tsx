import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeightEntry } from '../../src/domain/body/bodyRecords';
import type { WeightChange } from '../../src/domain/body/chart/prepareChart';
import type { BodySummary } from '../../src/domain/body/summarizeBody';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import type { BodyInputKind } from '../../src/hooks/body/useEntryEditor';
import { useSetting } from '../../src/hooks/useAppStores';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { AssessmentNote } from './AssessmentNote';
import { FigureRow } from './FigureRow';
import { VerdictBadge } from './VerdictBadge';

interface SummaryCardProps {
  summary: BodySummary;
  weight: WeightEntry;
  weightChange: WeightChange | null;
  onAddInput: (kind: BodyInputKind) => void;
}

export function SummaryCard({
  summary,
  weight,
  weightChange,
  onAddInput,
}: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const { formatWeightNumber, formatWeightDifference, formatRecentDate } = useBodyFormat();
  const { assessment } = summary;

  function describeChange({ difference, sinceDate }: WeightChange): string {
    const date = formatRecentDate(sinceDate);
    return difference === 0
      ? t('body.noChange', { date })
      : t('body.change', { date, difference: formatWeightDifference(difference) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View accessible style={styles.weightColumn}>
          <View style={styles.weight}>
            <Numeral testID="latest-weight" size={52}>
              {formatWeightNumber(weight.kg)}
            </Numeral>
            <Text color="textMuted">{t(`common.units.${unit}`)}</Text>
          </View>
          <Text variant="caption" color="textMuted">
            {weightChange ? describeChange(weightChange) : formatRecentDate(weight.date)}
          </Text>
        </View>
        {assessment.status === 'verdict' && <VerdictBadge verdict={assessment.verdict} />}
      </View>
      <AssessmentNote summary={summary} onAddInput={onAddInput} />
      <FigureRow summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  weightColumn: { flexShrink: 1 },
  weight: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
