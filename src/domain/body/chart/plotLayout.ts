import { clampToRange } from '../../range';
import type { Band } from './bands';
import type { Chart } from './prepareChart';

export interface Size {
  width: number;
  height: number;
}

/** In points, from the top left corner of the plot. */
export interface Position {
  x: number;
  y: number;
}

interface BandLayout {
  band: Band;
  top: number;
  height: number;
  /** Null when the visible part of the band is lower than its label. */
  label: { top: number; side: 'left' | 'right' } | null;
}

export interface PlotLayout {
  line: Position[];
  /** Only the bands that the value axis reaches. */
  bands: BandLayout[];
  toX(dayNumber: number): number;
  toY(value: number): number;
  toDayNumber(x: number): number;
}

export const BAND_LABEL_SIZE: Size = { width: 130, height: 22 };

/** Keeps the markers of the first and last day inside the plot. */
const HORIZONTAL_INSET = 10;

export function layOutPlot(chart: Chart, size: Size): PlotLayout {
  const { timeAxis, valueAxis } = chart;
  const dayWidth = (size.width - 2 * HORIZONTAL_INSET) / (timeAxis.max - timeAxis.min);
  const toX = (dayNumber: number): number =>
    HORIZONTAL_INSET + (dayNumber - timeAxis.min) * dayWidth;
  const toY = (value: number): number =>
    (size.height * (valueAxis.max - clampToRange(value, valueAxis))) /
    (valueAxis.max - valueAxis.min);

  const line = chart.linePoints.map((point) => ({ x: toX(point.dayNumber), y: toY(point.value) }));
  const bands = chart.bands.flatMap((band) => {
    const top = toY(band.max);
    const height = toY(band.min) - top;
    return height > 0
      ? [{ band, top, height, label: positionLabel(line, top, height, size.width) }]
      : [];
  });
  return {
    line,
    bands,
    toX,
    toY,
    toDayNumber: (x) => timeAxis.min + (x - HORIZONTAL_INSET) / dayWidth,
  };
}

/** Chooses the corner of the band that the fewest line segments pass through. */
function positionLabel(
  line: readonly Position[],
  bandTop: number,
  bandHeight: number,
  plotWidth: number,
): BandLayout['label'] {
  const spareHeight = bandHeight - BAND_LABEL_SIZE.height;
  // The label has vertical padding, so its text still fits a slightly lower band.
  if (spareHeight < -6) return null;
  const tops = spareHeight < 0 ? [bandTop + spareHeight / 2] : [bandTop, bandTop + spareHeight];
  const candidates = tops.flatMap((top) =>
    (['right', 'left'] as const).map((side) => {
      const x = side === 'left' ? 0 : plotWidth - BAND_LABEL_SIZE.width;
      return { top, side, overlapCount: countOverlaps(line, { x, y: top }) };
    }),
  );
  return candidates.reduce((best, next) => (next.overlapCount < best.overlapCount ? next : best));
}

function countOverlaps(line: readonly Position[], labelCorner: Position): number {
  return line.filter((end, index) => {
    const start = line[Math.max(0, index - 1)];
    return (
      end.x >= labelCorner.x &&
      start.x <= labelCorner.x + BAND_LABEL_SIZE.width &&
      Math.max(start.y, end.y) >= labelCorner.y &&
      Math.min(start.y, end.y) <= labelCorner.y + BAND_LABEL_SIZE.height
    );
  }).length;
}
