import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { findBand } from '../../../src/domain/body/chart/bands';
import { layOutPlot } from '../../../src/domain/body/chart/plotLayout';
import type { Chart } from '../../../src/domain/body/chart/prepareChart';
import { findNearestPointIndex } from '../../../src/domain/body/chart/series';
import { clampToRange } from '../../../src/domain/range';
import { useBodyFormat } from '../../../src/hooks/body/useBodyFormat';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { formatDate } from '../../../src/i18n/formatDate';
import { useIsLargeText } from '../../../src/hooks/useIsLargeText';
import { colors, radius, spacing } from '../../../src/theme';
import { Text } from '../../ui/Text';
import { STATUS_COLORS } from '../statusColors';
import { PlotDrawing } from './PlotDrawing';
import { AXIS_MARGINS, PlotLabels } from './PlotLabels';

const PLOT_HEIGHT = 168;

/** A horizontal drag of this length reads values. A vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The plot, with a readout of the touched point, or of the latest one. */
export function ChartPlot({ chart }: { chart: Chart }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const { formatMetric } = useBodyFormat();
  const [width, setWidth] = useState(0);
  // The selection holds its chart, so that a different chart starts at its latest point.
  const [selection, setSelection] = useState<{ chart: Chart; index: number } | null>(null);
  const size = useMemo(() => ({ width, height: PLOT_HEIGHT }), [width]);
  const layout = useMemo(() => layOutPlot(chart, size), [chart, size]);

  const gesture = useMemo(() => {
    const selectPoint = ({ x }: { x: number }): void =>
      setSelection({ chart, index: findNearestPointIndex(chart.points, layout.toDayNumber(x)) });
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
        .onStart(selectPoint)
        .onUpdate(selectPoint),
      Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPoint),
    );
  }, [chart, layout]);

  const { metric, points } = chart;
  const lastIndex = points.length - 1;
  const index = selection?.chart === chart ? selection.index : lastIndex;
  const point = points[index];
  const band = findBand(metric, chart.bands, point.value);
  const valueText = formatMetric(metric, point.value);
  const dateText = formatDate(point.date, 'date', language);
  const x = layout.toX(point.dayNumber);

  return (
    <View style={styles.container}>
      <View testID="chart-readout" accessible style={!isLargeText && styles.readoutRow}>
        <Text variant="subheading">{valueText}</Text>
        {band && (
          <Text variant="smallLabel" color={STATUS_COLORS[band.key]}>
            {t(`body.bands.${band.key}`)}
          </Text>
        )}
        <Text variant="caption" color="textMuted" style={!isLargeText && styles.date}>
          {dateText}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // role="slider" would not give the view the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={t('body.chart.description', {
            metric: t(`body.metrics.${metric}`),
            count: points.length,
          })}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={index}
          aria-valuetext={`${valueText}, ${dateText}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'increment' ? 1 : -1;
            setSelection({ chart, index: clampToRange(index + step, { min: 0, max: lastIndex }) });
          }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <>
              <View style={styles.canvas}>
                <Svg {...size}>
                  <PlotDrawing chart={chart} layout={layout} size={size} />
                  <Line
                    x1={x}
                    x2={x}
                    y1={0}
                    y2={PLOT_HEIGHT}
                    stroke={colors.text}
                    strokeOpacity={selection?.chart === chart ? 0.4 : 0}
                    strokeDasharray="3 3"
                  />
                  <Circle
                    cx={x}
                    cy={layout.toY(point.value)}
                    r={6}
                    fill={colors.primary}
                    stroke={colors.text}
                    strokeWidth={2}
                  />
                </Svg>
              </View>
              <PlotLabels chart={chart} layout={layout} />
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  readoutRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  date: { marginLeft: 'auto' },
  plot: { height: PLOT_HEIGHT, marginLeft: AXIS_MARGINS.left, marginBottom: AXIS_MARGINS.bottom },
  canvas: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.control / 2,
    backgroundColor: colors.background,
  },
});
