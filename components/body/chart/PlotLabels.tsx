import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BAND_LABEL_SIZE, type PlotLayout } from '../../../src/domain/body/chart/plotLayout';
import type { Chart } from '../../../src/domain/body/chart/prepareChart';
import { toDayNumber, type LocalDate } from '../../../src/domain/localDate';
import { useBodyFormat } from '../../../src/hooks/body/useBodyFormat';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { formatDate } from '../../../src/i18n/formatDate';
import { spacing } from '../../../src/theme';
import { Text, type TextProps } from '../../ui/Text';
import { STATUS_COLORS } from '../statusColors';

/** The room that the labels need to the left of the plot and below it. */
export const AXIS_MARGINS = { left: 32, bottom: 24 };

const TIME_LABEL_WIDTH = 64;

/** Axis and band labels, positioned relative to the plot. */
export const PlotLabels = memo(function PlotLabels({
  chart,
  layout,
}: {
  chart: Chart;
  layout: PlotLayout;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatBandLimits } = useBodyFormat();
  const { tickUnit, ticks } = chart.timeAxis;

  function formatTick(date: LocalDate): string {
    if (tickUnit === 'day') return formatDate(date, 'dayMonth', language);
    // January is labelled with its year, so that every month can be told apart.
    return date.endsWith('-01-01') ? date.slice(0, 4) : formatDate(date, 'month', language);
  }

  return (
    <>
      {chart.valueAxis.ticks.map((value) => (
        <PlotLabel
          key={value}
          style={[styles.valueLabel, { top: layout.toY(value) - BAND_LABEL_SIZE.height / 2 }]}
        >
          {value}
        </PlotLabel>
      ))}
      {ticks.map((date) => (
        <PlotLabel
          key={date}
          isCentered
          style={[styles.timeLabel, { left: layout.toX(toDayNumber(date)) - TIME_LABEL_WIDTH / 2 }]}
        >
          {formatTick(date)}
        </PlotLabel>
      ))}
      {layout.bands.map(
        ({ band, label }) =>
          label && (
            <PlotLabel
              key={band.key}
              color={STATUS_COLORS[band.key]}
              style={{ top: label.top, [label.side]: spacing.sm }}
            >
              {`${t(`body.bands.${band.key}`)} ${formatBandLimits(band)}`}
            </PlotLabel>
          ),
      )}
    </>
  );
});

type PlotLabelProps = Omit<TextProps, 'style'> & Pick<ViewProps, 'style'>;

/** It scales little, as the plot has a fixed size. The readout above the plot scales fully. */
function PlotLabel({ style, ...textProps }: PlotLabelProps): ReactNode {
  return (
    <View style={[styles.label, style]}>
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        {...textProps}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    height: BAND_LABEL_SIZE.height,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: { fontSize: 12 },
  valueLabel: { left: -AXIS_MARGINS.left, width: AXIS_MARGINS.left - spacing.xs },
  timeLabel: { bottom: -AXIS_MARGINS.bottom, width: TIME_LABEL_WIDTH },
});
