import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CHART_PERIODS,
  prepareChart,
  type ChartPeriod,
} from '../../../src/domain/body/chart/prepareChart';
import { BODY_METRICS, type BodyMetric } from '../../../src/domain/body/chart/series';
import type { BodySummary } from '../../../src/domain/body/summarizeBody';
import type { Body } from '../../../src/hooks/body/useBody';
import { useSetting } from '../../../src/hooks/useAppStores';
import { useToday } from '../../../src/hooks/useToday';
import { spacing } from '../../../src/theme';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { ChartPlot } from './ChartPlot';

/** The height of `ChartPlot`, so that the period control stays put when a chart is empty. */
const EMPTY_STATE_HEIGHT = 226;

interface ChartCardProps {
  body: Body;
  period: ChartPeriod;
  onChangePeriod: (period: ChartPeriod) => void;
}

export function ChartCard({ body, period, onChangePeriod }: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const today = useToday();
  const [metric, setMetric] = useState<BodyMetric>('weight');
  const chart = useMemo(
    () => prepareChart({ ...body, metric, period, unit, today }),
    [body, metric, period, unit, today],
  );
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('body.chart.metric')}
        options={BODY_METRICS}
        value={metric}
        getOptionLabel={(option) => t(`body.metrics.${option}`)}
        onChange={setMetric}
      />
      {chart ? (
        <ChartPlot chart={chart} />
      ) : (
        <View style={styles.emptyState}>
          <Icon name="analytics-outline" size={36} color="textMuted" />
          <Text color="textMuted" isCentered>
            {t(`body.chart.${getEmptyReason(metric, body.summary)}`)}
          </Text>
        </View>
      )}
      <SegmentedControl
        label={t('body.chart.period')}
        options={CHART_PERIODS}
        value={period}
        getOptionLabel={(option) => t(`body.chart.periods.${option}`)}
        onChange={onChangePeriod}
      />
      <Text variant="caption" color="textMuted">
        {t(`body.explanations.${metric}`)}
      </Text>
    </Card>
  );
}

function getEmptyReason(
  metric: BodyMetric,
  { height, shape }: BodySummary,
): 'needsHeight' | 'needsShape' | 'emptyPeriod' {
  if (!height && (metric === 'bmi' || metric === 'ffmi')) return 'needsHeight';
  if (!shape && (metric === 'bodyFat' || metric === 'ffmi')) return 'needsShape';
  return 'emptyPeriod';
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  emptyState: {
    minHeight: EMPTY_STATE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
