import { memo, type ReactNode } from 'react';
import { Circle, Line, Polyline, Rect } from 'react-native-svg';
import type { PlotLayout, Size } from '../../../src/domain/body/chart/plotLayout';
import type { Chart } from '../../../src/domain/body/chart/prepareChart';
import { toDayNumber } from '../../../src/domain/localDate';
import { colors } from '../../../src/theme';
import { STATUS_COLORS } from '../statusColors';

/** Above this count the markers would merge into a thick line. */
const MAXIMUM_MARKER_COUNT = 35;

const GRID_STROKE = { stroke: colors.text, strokeOpacity: 0.06 };

interface PlotDrawingProps {
  chart: Chart;
  layout: PlotLayout;
  size: Size;
}

/** The SVG elements that stay the same while a finger moves over the plot. */
export const PlotDrawing = memo(function PlotDrawing({
  chart,
  layout,
  size,
}: PlotDrawingProps): ReactNode {
  const { line, bands, toX, toY } = layout;
  const hasMarkers = line.length <= MAXIMUM_MARKER_COUNT;
  return (
    <>
      {bands.map(({ band, top, height }) => (
        <Rect
          key={band.key}
          y={top}
          width={size.width}
          height={height}
          fill={colors[STATUS_COLORS[band.key]]}
          fillOpacity={0.13}
        />
      ))}
      {chart.valueAxis.ticks
        .slice(1, -1)
        .map(toY)
        .map((y) => (
          <Line key={y} x1={0} x2={size.width} y1={y} y2={y} {...GRID_STROKE} />
        ))}
      {chart.timeAxis.ticks
        .map((date) => toX(toDayNumber(date)))
        .map((x) => (
          <Line key={x} x1={x} x2={x} y1={0} y2={size.height} {...GRID_STROKE} />
        ))}
      <Polyline
        points={line.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={hasMarkers ? 2 : 1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {hasMarkers &&
        line.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={2.5} fill={colors.text} />)}
    </>
  );
});
