import { fromDayNumber, toDayNumber, type LocalDate } from '../../localDate';
import type { Range } from '../../range';

export interface ValueAxis extends Range {
  ticks: number[];
}

/** `min` and `max` are day numbers. */
export interface TimeAxis extends Range {
  tickUnit: 'day' | 'month' | 'year';
  ticks: LocalDate[];
}

const VALUE_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAXIMUM_VALUE_INTERVAL_COUNT = 5;
const VALUE_PADDING_FRACTION = 0.12;

const MAXIMUM_DAY_TICK_SPAN_DAYS = 60;
/** A fourth Chinese date would not fit on a 320 pt screen. */
const DAY_TICK_COUNT = 3;
const MAXIMUM_TIME_TICK_COUNT = 4;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240, 480];
const DAYS_PER_MONTH = 30.44;

/** Returns an axis on round values that covers `values` and is at least `minimumSpan` long. */
export function createValueAxis(values: readonly number[], minimumSpan: number): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const center = (lowest + highest) / 2;
  const span = Math.max(minimumSpan, (highest - lowest) * (1 + 2 * VALUE_PADDING_FRACTION));
  const step = VALUE_STEPS.find((size) => span / size <= MAXIMUM_VALUE_INTERVAL_COUNT) ?? span;
  const min = Math.max(0, Math.floor((center - span / 2) / step) * step);
  const max = Math.ceil((center + span / 2) / step) * step;
  const tickCount = Math.round((max - min) / step) + 1;
  return { min, max, ticks: Array.from({ length: tickCount }, (_, index) => min + index * step) };
}

export function createTimeAxis(startDate: LocalDate, endDate: LocalDate): TimeAxis {
  const min = toDayNumber(startDate);
  const max = toDayNumber(endDate);
  if (max - min <= MAXIMUM_DAY_TICK_SPAN_DAYS) {
    const stepDays = Math.round((max - min) / DAY_TICK_COUNT);
    // The half-step offset keeps the outer labels away from the edges of the plot.
    const ticks = Array.from({ length: DAY_TICK_COUNT }, (_, index) =>
      fromDayNumber(min + Math.floor((index + 0.5) * stepDays)),
    );
    return { min, max, tickUnit: 'day', ticks };
  }

  const monthCount = (max - min) / DAYS_PER_MONTH;
  const stepMonths =
    MONTH_STEPS.find((size) => monthCount / size <= MAXIMUM_TIME_TICK_COUNT) ??
    Math.max(...MONTH_STEPS);
  const ticks = listMonthStarts(startDate, endDate, stepMonths);
  return { min, max, tickUnit: stepMonths < 12 ? 'month' : 'year', ticks };
}

/** Lists the first days of every `stepMonths`-th month, counted from a January. */
function listMonthStarts(startDate: LocalDate, endDate: LocalDate, stepMonths: number): string[] {
  const dates: LocalDate[] = [];
  const firstIndex = Math.ceil(toMonthIndex(startDate) / stepMonths) * stepMonths;
  for (let index = firstIndex; index <= toMonthIndex(endDate); index += stepMonths) {
    const month = String((index % 12) + 1).padStart(2, '0');
    dates.push(`${Math.floor(index / 12)}-${month}-01`);
  }
  return dates.filter((date) => date >= startDate);
}

function toMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}
