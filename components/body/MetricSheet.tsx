import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findBand, listBands } from '../../src/domain/body/chart/bands';
import type { BodyMetric } from '../../src/domain/body/chart/series';
import type { BodySummary } from '../../src/domain/body/summarizeBody';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useSetting } from '../../src/hooks/useAppStores';
import { colors, getTint, MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme';
import { Numeral } from '../ui/Numeral';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { STATUS_COLORS } from './statusColors';

export interface Figure {
  metric: Exclude<BodyMetric, 'weight'>;
  value: number | null;
}

interface MetricSheetProps {
  figure: Figure | null;
  summary: BodySummary;
  onClose: () => void;
}

/** Explains one figure, and shows where the user's value lies among its ranges. */
export function MetricSheet({ figure, summary, onClose }: MetricSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={figure !== null}
      title={figure ? t(`body.metricTitles.${figure.metric}`) : ''}
      onClose={onClose}
    >
      {figure && <MetricExplanation figure={figure} summary={summary} />}
    </Sheet>
  );
}

function MetricExplanation({
  figure,
  summary,
}: {
  figure: Figure;
  summary: BodySummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMetric, formatBandLimits } = useBodyFormat();
  const { metric, value } = figure;
  const bands = listBands(metric, summary, useSetting('unit'));
  const currentBand = value === null ? undefined : findBand(metric, bands, value);
  const isAgeAssumed = metric === 'bodyFat' && bands.length > 0 && summary.ageYears === null;
  return (
    <>
      {value !== null && <Numeral size={48}>{formatMetric(metric, value)}</Numeral>}
      <Text>{t(`body.explanations.${metric}`)}</Text>
      <View>
        {bands.map((band) => {
          const color = STATUS_COLORS[band.key];
          const isCurrent = band === currentBand;
          const variant = isCurrent ? 'label' : 'body';
          return (
            <View
              key={band.key}
              accessible
              style={[styles.band, isCurrent && { backgroundColor: getTint(color) }]}
            >
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant={variant} style={styles.bandName}>
                {t(`body.bands.${band.key}`)}
              </Text>
              <Text variant={variant} color={isCurrent ? 'text' : 'textMuted'}>
                {formatBandLimits(band)}
              </Text>
            </View>
          );
        })}
      </View>
      {isAgeAssumed && (
        <Text variant="caption" color="textMuted">
          {t('body.assumedAge')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  bandName: { flex: 1 },
});
