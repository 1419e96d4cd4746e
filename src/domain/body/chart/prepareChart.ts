import { addDays, type LocalDate } from '../../localDate';
import { fromKilograms, type WeightUnit } from '../../units/weight';
import { findEntryInForce, type BodyHistory } from '../bodyHistory';
import { EARLIEST_ENTRY_DATE } from '../bodyLimits';
import type { BodySummary } from '../summarizeBody';
import { calculateWeightDifference } from '../weightDisplay';
import { createTimeAxis, createValueAxis, type TimeAxis, type ValueAxis } from './axes';
import { listBands, type Band } from './bands';
import { buildSeries, downsampleSeries, type BodyMetric, type ChartPoint } from './series';

export const CHART_PERIODS = ['oneMonth', 'threeMonths', 'oneYear', 'all'] as const;

export type ChartPeriod = (typeof CHART_PERIODS)[number];

export interface ChartRequest {
  history: BodyHistory;
  summary: BodySummary;
  metric: BodyMetric;
  period: ChartPeriod;
  unit: WeightUnit;
  today: LocalDate;
}

export interface Chart {
  metric: BodyMetric;
  /** Every point of the period, oldest first. Never empty. */
  points: ChartPoint[];
  /** The subset of `points` that the line is drawn through. */
  linePoints: ChartPoint[];
  bands: Band[];
  timeAxis: TimeAxis;
  valueAxis: ValueAxis;
}

export interface WeightChange {
  /** In the display unit, with one decimal. */
  difference: number;
  sinceDate: LocalDate;
}

/** Each count includes today. */
const PERIOD_DAY_COUNTS = { oneMonth: 30, threeMonths: 90, oneYear: 365 };

/** A lowest and a highest value for about each point of plot width. */
const MAXIMUM_LINE_POINT_COUNT = 600;

/** Keeps day-to-day noise from filling the whole plot. The weight span is in kilograms. */
const MINIMUM_VALUE_SPANS: Record<BodyMetric, number> = { weight: 4, bodyFat: 10, ffmi: 2, bmi: 2 };

/** Returns null when the period holds no point. */
export function prepareChart(request: ChartRequest): Chart | null {
  const { history, summary, metric, period, unit, today } = request;
  const periodStartDate = getPeriodStartDate(period, today);
  const points = buildSeries(history, metric, unit, periodStartDate);
  if (points.length === 0) return null;

  const allTimeStartDate = [points[0].date, getPeriodStartDate('oneMonth', today)].sort()[0];
  // After travel to the west, the latest entry can be dated tomorrow.
  const endDate = [points[points.length - 1].date, today].sort()[1];
  const linePoints = downsampleSeries(points, MAXIMUM_LINE_POINT_COUNT);
  const minimumSpan = MINIMUM_VALUE_SPANS[metric];
  return {
    metric,
    points,
    linePoints,
    bands: listBands(metric, summary, unit),
    timeAxis: createTimeAxis(period === 'all' ? allTimeStartDate : periodStartDate, endDate),
    valueAxis: createValueAxis(
      linePoints.map((point) => point.value),
      metric === 'weight' ? fromKilograms(minimumSpan, unit) : minimumSpan,
    ),
  };
}

/**
 * Compares the latest weight with the first of `period`, or with the previous weighing when the
 * period holds no earlier one. Returns null when every weight has the same date.
 */
export function calculateWeightChange(
  request: Pick<ChartRequest, 'history' | 'period' | 'unit' | 'today'>,
): WeightChange | null {
  const { history, period, unit, today } = request;
  const latestWeight = history.weights.at(-1);
  const earlierWeights = history.weights.filter((weight) => weight.date !== latestWeight?.date);
  const startDate = getPeriodStartDate(period, today);
  const firstWeight =
    earlierWeights.find((weight) => weight.date >= startDate) ?? earlierWeights.at(-1);
  const baseline = firstWeight && findEntryInForce(earlierWeights, firstWeight.date);
  if (!latestWeight || !baseline) return null;
  return {
    difference: calculateWeightDifference(baseline.kg, latestWeight.kg, unit),
    sinceDate: baseline.date,
  };
}

function getPeriodStartDate(period: ChartPeriod, today: LocalDate): LocalDate {
  return period === 'all' ? EARLIEST_ENTRY_DATE : addDays(today, 1 - PERIOD_DAY_COUNTS[period]);
}
