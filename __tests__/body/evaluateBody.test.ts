import fc from 'fast-check';
import { SEXES, type Sex } from '../../src/domain/body/bodyRecords';
import { evaluateBody } from '../../src/domain/body/evaluateBody';
import { SHAPE_BODY_FAT_PERCENTS } from '../../src/domain/body/shapes';

const MAN = { sex: 'm', ageYears: 30, heightCm: 180, weightKg: 80, bodyFatPercent: 18 } as const;

/** At 180 cm the height correction is zero, so FFMI is lean mass divided by 3.24. */
function getVerdict(sex: Sex, ageYears: number | null, bodyFatPercent: number, ffmi: number) {
  const weightKg = (ffmi * 3.24) / (1 - bodyFatPercent / 100);
  return evaluateBody({ sex, ageYears, heightCm: 180, weightKg, bodyFatPercent }).verdict;
}

test('180 cm, 80 kg and 18 % give BMI 24.7, FFMI 20.2 and healthy', () => {
  expect(evaluateBody(MAN)).toEqual({ bmi: 24.7, ffmi: 20.2, verdict: 'healthy' });
});

test.each([
  [160, 60, 20, 20],
  [200, 100, 10, 21.3],
])('FFMI is corrected for a height of %d cm', (heightCm, weightKg, bodyFatPercent, expected) => {
  expect(evaluateBody({ ...MAN, heightCm, weightKg, bodyFatPercent }).ffmi).toBe(expected);
});

describe.each([
  ['m', 18, 8, 20],
  ['m', 39, 8, 20],
  ['m', 40, 11, 22],
  ['f', 18, 15, 27],
  ['f', 39, 15, 27],
  ['f', 40, 18, 29],
] as const)('sex %s, age %d, band %d to %d', (sex, ageYears, min, max) => {
  test.each([
    [min - 0.1, 17.9, 'underweight'],
    [min - 0.1, 18, 'healthy'],
    [min, 17.9, 'healthy'],
    [min - 0.1, 22, 'muscular'],
    [max, 21.9, 'healthy'],
    [max, 22, 'muscular'],
    [max + 0.1, 20, 'slightlyHighFat'],
    [max + 0.1, 23, 'slightlyHighFat'],
    [max + 5, 20, 'slightlyHighFat'],
    [max + 5.1, 20, 'excessFat'],
    // Limits are compared with the displayed values.
    [max + 0.04, 20, 'healthy'],
    [max, 21.96, 'muscular'],
  ])('body fat %d and FFMI %d is %s', (bodyFatPercent, ffmi, expected) => {
    expect(getVerdict(sex, ageYears, bodyFatPercent, ffmi)).toBe(expected);
  });
});

test.each([
  [52, 10, 'underweight'],
  [59.7, 20, 'underweight'],
  [59.9, 20, 'healthy'],
  [52, 22, 'slightlyHighFat'],
])('near BMI 18.5, %d kg with body fat %d is %s', (weightKg, bodyFatPercent, expected) => {
  expect(evaluateBody({ ...MAN, weightKg, bodyFatPercent }).verdict).toBe(expected);
});

test.each([
  [18, 'healthy'],
  [22, null],
  [24, 'slightlyHighFat'],
  [27, null],
  [32, 'excessFat'],
])('without an age, body fat %d gives %s', (bodyFatPercent, expected) => {
  expect(getVerdict('m', null, bodyFatPercent, 20)).toBe(expected);
});

test('a 17-year-old gets the figures without a verdict', () => {
  expect(evaluateBody({ ...MAN, ageYears: 17 })).toEqual({ bmi: 24.7, ffmi: 20.2, verdict: null });
});

test('every adult of known age gets a verdict', () => {
  const measurements = fc.record({
    sex: fc.constantFrom(...SEXES),
    ageYears: fc.integer({ min: 18, max: 110 }),
    heightCm: fc.integer({ min: 90, max: 250 }),
    weightKg: fc.integer({ min: 20, max: 400 }),
    bodyFatPercent: fc.integer({ min: 3, max: 60 }),
  });
  fc.assert(
    fc.property(measurements, (input) => evaluateBody(input).verdict !== null),
    { seed: 1 },
  );
});

test('the 16 shapes have the specified body fat', () => {
  expect(SHAPE_BODY_FAT_PERCENTS).toEqual({
    m: [6, 10, 14, 18, 22, 27, 32, 38],
    f: [14, 18, 22, 26, 30, 35, 40, 45],
  });
});
