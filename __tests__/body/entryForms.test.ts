import fc from 'fast-check';
import type { z } from 'zod';
import {
  createHeightFormSchema,
  createWeightFormSchema,
  type HeightFormValues,
  type WeightFormValues,
} from '../../src/domain/body/entryForms';
import { getWeightDecimalCount } from '../../src/domain/body/weightDisplay';
import { fromKilograms } from '../../src/domain/units/weight';
import { TODAY } from './bodyFixtures';

function parseWeight(values: Partial<WeightFormValues>) {
  const defaults = { weight: '80', unit: 'kg', date: TODAY };
  return createWeightFormSchema(TODAY).safeParse({ ...defaults, ...values });
}

function parseHeight(values: Partial<HeightFormValues>) {
  const defaults = { unit: 'ft', centimeters: '', feet: '', inches: '', date: TODAY };
  return createHeightFormSchema(TODAY).safeParse({ ...defaults, ...values });
}

function listIssues({ error }: z.ZodSafeParseResult<unknown>) {
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each([
  ['93,5', 93.5],
  [' ９３．５ ', 93.5],
  ['20', 20],
  ['400', 400],
])('the weight %j is %d kg', (weight, kg) => {
  expect(parseWeight({ weight }).data).toEqual({ kg, date: TODAY });
});

test.each([
  [{ weight: '935' }, 'weight: outOfRange'],
  [{ weight: '19.9' }, 'weight: outOfRange'],
  [{ weight: '44', unit: 'lb' }, 'weight: outOfRange'],
  [{ weight: '881.9', unit: 'lb' }, 'weight: outOfRange'],
  [{ weight: '' }, 'weight: notNumber'],
  [{ weight: '8o' }, 'weight: notNumber'],
  [{ date: '2026-10-21' }, 'date: futureDate'],
  [{ date: '2026-02-30' }, 'date: invalidDate'],
  [{ date: '0026-01-01' }, 'date: invalidDate'],
] as const)('the weight form %j is rejected with "%s"', (values, expected) => {
  expect(listIssues(parseWeight(values))).toEqual([expected]);
});

test.each([
  [{ unit: 'cm', centimeters: '172,5' }, 172.5],
  [{ feet: '5', inches: '11' }, 180.34],
  [{ feet: '6' }, 182.88],
] as const)('the height %j is %d cm', (values, cm) => {
  expect(parseHeight(values).data?.cm).toBeCloseTo(cm, 9);
});

test.each([
  [{ unit: 'cm', centimeters: '1.80' }, 'centimeters: outOfRange'],
  [{ unit: 'cm', centimeters: '251' }, 'centimeters: outOfRange'],
  [{ unit: 'cm' }, 'centimeters: notNumber'],
  [{ inches: '9' }, 'feet: notNumber'],
  [{ feet: '5.9' }, 'feet: fractionalFeet'],
  [{ feet: '5', inches: 'x' }, 'inches: notNumber'],
  [{ feet: '5', inches: '12' }, 'inches: tooManyInches'],
  [{ feet: '9' }, 'feet: outOfRange'],
] as const)('the height form %j is rejected with "%s"', (values, expected) => {
  expect(listIssues(parseHeight(values))).toEqual([expected]);
});

test.each([
  ['233', 'lb', 'lb', '233.0'],
  ['233', 'lb', 'kg', '105.7'],
  ['100', 'kg', 'lb', '220.5'],
  ['72.25', 'kg', 'kg', '72.25'],
] as const)('%s %s is shown in %s as %s', (weight, unit, displayUnit, expected) => {
  const { kg } = parseWeight({ weight, unit }).data!;
  const decimalCount = getWeightDecimalCount(kg, displayUnit);
  expect(fromKilograms(kg, displayUnit).toFixed(decimalCount)).toBe(expected);
});

test('an entered weight reads back unchanged in its own unit', () => {
  const units = fc.constantFrom('kg' as const, 'lb' as const);
  fc.assert(
    fc.property(fc.integer({ min: 900, max: 8000 }), units, (stepCount, unit) => {
      const value = stepCount / 20;
      const { kg } = parseWeight({ weight: String(value), unit }).data!;
      expect(Number(fromKilograms(kg, unit).toFixed(getWeightDecimalCount(kg, unit)))).toBe(value);
    }),
    { seed: 1 },
  );
});
