import {
  calculateAgeYears,
  findHeightInForce,
  type BodyHistory,
} from '../../src/domain/body/bodyHistory';
import { summarizeBody, type BodyProfile } from '../../src/domain/body/summarizeBody';
import { createHeight, createHistory, createShape, createWeight, TODAY } from './bodyFixtures';

function assessBody(history: Partial<BodyHistory>, profile: Partial<BodyProfile> = {}) {
  return summarizeBody(createHistory(history), { sex: 'm', birthDate: '1996-01-01', ...profile })
    .assessment;
}

test.each([
  ['2019-12-31', 170],
  ['2020-01-01', 170],
  ['2022-05-31', 170],
  ['2022-06-01', 175],
  ['2030-01-01', 178],
])('the height in force on %s is %d cm', (date, expectedCm) => {
  const heights = [
    createHeight('2020-01-01', 170),
    createHeight('2022-06-01', 175),
    createHeight('2024-01-01', 177),
    createHeight('2024-01-01', 178),
  ];
  expect(findHeightInForce(heights, date)?.cm).toBe(expectedCm);
});

test.each([
  ['1986-10-21', '2026-10-20', 39],
  ['1986-10-20', '2026-10-20', 40],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('born on %s, the age on %s is %d', (birthDate, date, expected) => {
  expect(calculateAgeYears(birthDate, date)).toBe(expected);
});

test.each([
  ['missingWeight', { weights: [], heights: [], shapes: [] }, {}],
  ['missingHeight', { heights: [] }, {}],
  ['missingShape', { shapes: [] }, {}],
  ['missingBirthDate', { shapes: [createShape(TODAY, 22)] }, { birthDate: null }],
  ['verdict', {}, { birthDate: null, sex: null }],
  ['minor', {}, { birthDate: '2008-10-21' }],
  ['otherSexShape', {}, { sex: 'f' }],
] as const)('the status is %s', (expected, history, profile) => {
  expect(assessBody(history, profile).status).toBe(expected);
});

test('BMI is available without a shape', () => {
  const summary = summarizeBody(createHistory({ shapes: [] }), { sex: null, birthDate: null });
  expect(summary).toMatchObject({ bmi: 24.7, ffmi: null });
});

test.each([
  [52, 10, 'underweight', 'lowBmi', 'gainWeight'],
  [61, 6, 'underweight', 'lowFatAndMuscle', 'gainWeight'],
  [70, 6, 'healthy', 'fatBelowBand', 'buildMuscle'],
  [80, 18, 'healthy', 'fatWithinBand', 'buildMuscle'],
  [85, 10, 'muscular', 'highFfmi', 'buildMuscle'],
  [85, 22, 'slightlyHighFat', 'fatAboveBand', 'loseFat'],
  [100, 32, 'excessFat', 'fatFarAboveBand', 'loseFat'],
  [55, 22, 'slightlyHighFat', 'fatAboveBand', 'buildMuscle'],
  [55, 27, 'excessFat', 'fatFarAboveBand', 'buildMuscle'],
])('%d kg with body fat %d is %s (%s) and suggests %s', (kg, bodyFat, verdict, reason, goal) => {
  const history = { weights: [createWeight(TODAY, kg)], shapes: [createShape(TODAY, bodyFat)] };
  expect(assessBody(history)).toMatchObject({ verdict, reason, goal });
});

describe('weight change since the shape was picked', () => {
  test.each([
    [84, 'verdict'],
    [84.1, 'outdatedShape'],
    [76, 'verdict'],
    [75.9, 'outdatedShape'],
  ])('from 80 kg to %d kg gives %s', (kg, expected) => {
    const weights = [createWeight('2026-01-01', 80), createWeight(TODAY, kg)];
    const shapes = [createShape('2026-01-05', 18)];
    expect(assessBody({ weights, shapes }).status).toBe(expected);
  });

  test('counts a later weight on the same date', () => {
    const weights = [createWeight(TODAY, 80, 1), createWeight(TODAY, 90, 3)];
    const shapes = [createShape(TODAY, 18, { updatedAt: 2 })];
    expect(assessBody({ weights, shapes }).status).toBe('outdatedShape');
  });

  test('restarts from a new shape on the same date', () => {
    const weights = [createWeight(TODAY, 80, 1), createWeight(TODAY, 90, 3)];
    const shapes = [createShape(TODAY, 18, { updatedAt: 4 })];
    expect(assessBody({ weights, shapes }).status).toBe('verdict');
  });

  test('ignores an old weight when the shape and the next weight share a date', () => {
    const weights = [createWeight('2025-01-01', 100), createWeight(TODAY, 80, 3)];
    const shapes = [createShape(TODAY, 18, { updatedAt: 2 })];
    expect(assessBody({ weights, shapes }).status).toBe('verdict');
  });

  test('starts from the first weight when the shape is older', () => {
    const weights = [createWeight('2026-02-01', 80), createWeight(TODAY, 90)];
    const shapes = [createShape('2026-01-01', 18)];
    expect(assessBody({ weights, shapes }).status).toBe('outdatedShape');
  });
});
