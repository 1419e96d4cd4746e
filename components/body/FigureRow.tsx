import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BodySummary } from '../../src/domain/body/summarizeBody';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MetricSheet, type Figure } from './MetricSheet';

/** Body fat, FFMI and BMI. Each opens its explanation. */
export function FigureRow({ summary }: { summary: BodySummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMetric } = useBodyFormat();
  const [explainedFigure, setExplainedFigure] = useState<Figure | null>(null);
  const figures: Figure[] = [
    { metric: 'bodyFat', value: summary.shape?.bodyFatPct ?? null },
    { metric: 'ffmi', value: summary.ffmi },
    { metric: 'bmi', value: summary.bmi },
  ];
  return (
    <View style={styles.row}>
      {figures.map((figure) => {
        const { metric, value } = figure;
        const name = t(`body.metrics.${metric}`);
        const isOutdated = metric !== 'bmi' && summary.assessment.status === 'outdatedShape';
        const valueText = value === null ? null : formatMetric(metric, value);
        return (
          <Touchable
            key={metric}
            aria-label={`${name}: ${valueText ?? t('body.notAvailable')}`}
            onPress={() => setExplainedFigure(figure)}
            style={styles.figure}
          >
            <Numeral size={28} color={valueText && !isOutdated ? 'text' : 'textMuted'}>
              {valueText ?? '–'}
            </Numeral>
            <View style={styles.nameRow}>
              <Text variant="caption" color="textMuted" style={styles.name}>
                {name}
              </Text>
              <Icon name="information-circle-outline" size={14} color="textMuted" />
            </View>
          </Touchable>
        );
      })}
      <MetricSheet
        figure={explainedFigure}
        summary={summary}
        onClose={() => setExplainedFigure(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
