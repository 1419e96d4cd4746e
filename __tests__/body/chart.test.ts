import fc from 'fast-check';
import type { BodyHistory } from '../../src/domain/body/bodyHistory';
import { createTimeAxis } from '../../src/domain/body/chart/axes';
import { findBand } from '../../src/domain/body/chart/bands';
import { layOutPlot } from '../../src/domain/body/chart/plotLayout';
import {
  calculateWeightChange,
  CHART_PERIODS,
  prepareChart,
  type ChartRequest,
} from '../../src/domain/body/chart/prepareChart';
import { BODY_METRICS, findNearestPointIndex } from '../../src/domain/body/chart/series';
import { summarizeBody } from '../../src/domain/body/summarizeBody';
import { addDays, toDayNumber } from '../../src/domain/localDate';
import { isInRange } from '../../src/domain/range';
import { createHeight, createHistory, createShape, createWeight, TODAY } from './bodyFixtures';

function createChart(
  overrides: Partial<BodyHistory>,
  options: Partial<ChartRequest> & { birthDate?: string } = {},
) {
  const history = createHistory(overrides);
  const summary = summarizeBody(history, { sex: null, birthDate: options.birthDate ?? null });
  const defaults = { metric: 'weight', period: 'all', unit: 'kg', today: TODAY } as const;
  return prepareChart({ history, summary, ...defaults, ...options });
}

function createDailyWeights(dayCount: number, getKg = (_index: number) => 80) {
  return Array.from({ length: dayCount }, (_, index) =>
    createWeight(addDays(TODAY, index + 1 - dayCount), getKg(index)),
  );
}

describe('points', () => {
  test.each([
    ['oneMonth', 30],
    ['threeMonths', 90],
    ['oneYear', 365],
    ['all', 730],
  ] as const)('%s plots the last %d days', (period, dayCount) => {
    const { points } = createChart({ weights: createDailyWeights(730) }, { period })!;
    expect(points).toHaveLength(dayCount);
    expect(points[0].date).toBe(addDays(TODAY, 1 - dayCount));
  });

  test('pounds are kilograms times 2.2046', () => {
    expect(createChart({}, { unit: 'lb' })!.points[0].value).toBeCloseTo(176.368, 9);
  });

  test('a period without entries has no chart', () => {
    const weights = [createWeight(addDays(TODAY, -30), 80)];
    expect(createChart({ weights }, { period: 'oneMonth' })).toBeNull();
  });

  test('the last weight of a date is plotted', () => {
    const weights = [createWeight(TODAY, 80, 1), createWeight(TODAY, 81, 2)];
    expect(createChart({ weights })!.points.map((point) => point.value)).toEqual([81]);
  });

  test.each([
    ['weight', { '2026-01-01': 81, '2026-04-01': 90 }],
    [
      'bmi',
      {
        '2026-01-01': 25,
        '2026-02-01': 25,
        '2026-03-01': 25,
        '2026-04-01': 27.8,
        '2026-05-01': 22.5,
      },
    ],
    ['bodyFat', { '2026-03-01': 10, '2026-04-01': 10, '2026-05-01': 10 }],
    ['ffmi', { '2026-03-01': 22.5, '2026-04-01': 25, '2026-05-01': 19 }],
  ] as const)('%s uses the entries in force on each date', (metric, expected) => {
    const history = {
      weights: [createWeight('2026-01-01', 81), createWeight('2026-04-01', 90)],
      heights: [createHeight('2026-02-01', 180), createHeight('2026-05-01', 200)],
      shapes: [createShape('2026-03-01', 10)],
    };
    const { points } = createChart(history, { metric })!;
    const values = points.map(({ date, value }) => [date, Number(value.toFixed(1))]);
    expect(Object.fromEntries(values)).toEqual(expected);
  });

  test('the line of ten years is short and keeps a one-day peak', () => {
    const weights = createDailyWeights(3653, (index) => (index === 1234 ? 95 : 80));
    const { linePoints } = createChart({ weights })!;
    expect(linePoints.length).toBeLessThan(610);
    expect(linePoints.map((point) => point.value)).toContain(95);
    expect(linePoints.at(-1)!.date).toBe(TODAY);
  });

  test.each([
    [-100, 0],
    [-5.1, 0],
    [-4.9, 1],
    [100, 1],
  ])('the point nearest to day offset %d has index %d', (dayOffset, expected) => {
    const weights = [createWeight(addDays(TODAY, -10), 80), createWeight(TODAY, 81)];
    const { points } = createChart({ weights })!;
    expect(findNearestPointIndex(points, toDayNumber(TODAY) + dayOffset)).toBe(expected);
  });
});

describe('bands', () => {
  const femaleShapes = { shapes: [createShape(TODAY, 26, { sex: 'f' })] };

  test.each([
    [{}, { metric: 'bmi' }, [18.5, 25, 30]],
    [{}, { metric: 'weight' }, [59.9, 81, 97.2]],
    [{}, { metric: 'weight', unit: 'lb' }, [132.1, 178.6, 214.3]],
    [{}, { metric: 'bodyFat' }, [8, 20, 25]],
    [femaleShapes, { metric: 'bodyFat', birthDate: '1980-01-01' }, [18, 29, 34]],
    [{}, { metric: 'ffmi' }, [18, 20, 22]],
    [femaleShapes, { metric: 'ffmi' }, [15, 18, 22]],
    [{ heights: [] }, { metric: 'weight' }, []],
    [{}, { metric: 'bmi', birthDate: '2012-01-01' }, []],
  ] as const)('case %#: %j with %j has the limits %j', (history, options, expected) => {
    const { bands } = createChart(history, options)!;
    expect(bands.slice(1).map((band) => band.min)).toEqual(expected);
  });

  test.each([
    ['bodyFat', 8, 'healthy'],
    ['bodyFat', 20, 'healthy'],
    ['bodyFat', 25, 'slightlyHighFat'],
    ['bmi', 24.94, 'healthy'],
    ['bmi', 24.96, 'overweight'],
    ['ffmi', 22, 'muscular'],
  ] as const)('%s %d is in the band %s', (metric, value, expected) => {
    expect(findBand(metric, createChart({}, { metric })!.bands, value)?.key).toBe(expected);
  });
});

test('FFMI has no bands while the shape is outdated', () => {
  const weights = [createWeight('2026-01-01', 80), createWeight(TODAY, 92)];
  const shapes = [createShape('2026-01-01', 18)];
  expect(createChart({ weights, shapes }, { metric: 'ffmi' })!.bands).toEqual([]);
});

describe('plot layout', () => {
  const size = { width: 320, height: 200 };

  test('horizontal distances are proportional to time', () => {
    const weights = [-100, -90, 0].map((offset) => createWeight(addDays(TODAY, offset), 80));
    const { line } = layOutPlot(createChart({ weights })!, size);
    expect(line.map(({ x }) => x)).toEqual([10, 40, 310]);
  });

  test('only the bands on the value axis are drawn, and they fill the plot', () => {
    const { bands } = layOutPlot(createChart({})!, size);
    expect(bands.map(({ band, top, height }) => [band.key, top, height])).toEqual([
      ['healthy', 50, 150],
      ['overweight', 0, 50],
    ]);
  });

  test('a band label avoids the line', () => {
    const weights = [createWeight(TODAY, 80.8)];
    const { bands } = layOutPlot(createChart({ weights })!, size);
    expect(bands[0].label?.side).toBe('left');
  });
});

describe('axes', () => {
  test.each([
    ['2026-09-21', 'day', ['2026-09-26', '2026-10-06', '2026-10-16']],
    ['2026-07-23', 'month', ['2026-08-01', '2026-09-01', '2026-10-01']],
    ['2025-10-21', 'month', ['2026-01-01', '2026-04-01', '2026-07-01', '2026-10-01']],
    ['2016-10-21', 'year', ['2019-01-01', '2022-01-01', '2025-01-01']],
  ])('the time axis from %s has %s ticks', (startDate, tickUnit, ticks) => {
    expect(createTimeAxis(startDate, TODAY)).toMatchObject({ tickUnit, ticks });
  });

  test('both axes cover every point and have few ticks', () => {
    const samples = fc.array(
      fc.record({
        daysAgo: fc.integer({ min: -1, max: 5000 }),
        kg: fc.integer({ min: 20, max: 400 }),
      }),
      { maxLength: 20 },
    );
    const options = fc.record({
      metric: fc.constantFrom(...BODY_METRICS),
      period: fc.constantFrom(...CHART_PERIODS),
      unit: fc.constantFrom('kg' as const, 'lb' as const),
    });
    fc.assert(
      fc.property(samples, options, (rows, request) => {
        const weights = [...rows, { daysAgo: 0, kg: 80 }]
          .sort((first, second) => second.daysAgo - first.daysAgo)
          .map(({ daysAgo, kg }) => createWeight(addDays(TODAY, -daysAgo), kg));
        const { points, timeAxis, valueAxis } = createChart({ weights }, request)!;
        expect(points.every((point) => isInRange(point.value, valueAxis))).toBe(true);
        expect(points.every((point) => isInRange(point.dayNumber, timeAxis))).toBe(true);
        expect(isInRange(valueAxis.ticks.length, { min: 2, max: 8 })).toBe(true);
        expect(isInRange(timeAxis.ticks.length, { min: 1, max: 5 })).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('weight change', () => {
  const weights = [
    createWeight('2025-01-01', 90),
    createWeight('2026-08-01', 85.5),
    createWeight(TODAY, 80),
  ];

  test.each([
    ['all', { difference: -10, sinceDate: '2025-01-01' }],
    ['threeMonths', { difference: -5.5, sinceDate: '2026-08-01' }],
    ['oneMonth', { difference: -5.5, sinceDate: '2026-08-01' }],
  ] as const)('over %s', (period, expected) => {
    const history = createHistory({ weights });
    expect(calculateWeightChange({ history, period, unit: 'kg', today: TODAY })).toEqual(expected);
  });

  test('weights shown with two decimals are not rounded before the subtraction', () => {
    const history = createHistory({
      weights: [createWeight('2026-08-01', 80.25), createWeight(TODAY, 80.04)],
    });
    const change = calculateWeightChange({ history, period: 'all', unit: 'kg', today: TODAY });
    expect(change?.difference).toBe(-0.2);
  });

  test('one weight has no change', () => {
    const history = createHistory();
    expect(calculateWeightChange({ history, period: 'all', unit: 'kg', today: TODAY })).toBeNull();
  });
});
