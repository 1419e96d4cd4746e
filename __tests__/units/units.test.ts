import fc from 'fast-check';
import { toCentimeters, toFeetAndInches } from '../../src/domain/units/height';
import { parseDecimal } from '../../src/domain/units/parseDecimal';
import { roundTo } from '../../src/domain/units/roundTo';
import { fromKilograms, toKilograms } from '../../src/domain/units/weight';

describe('parseDecimal', () => {
  test.each([
    ['93.5', 93.5],
    ['93,5', 93.5],
    ['９３．５', 93.5],
    ['９３，５', 93.5],
    ['93。5', 93.5],
    ['\u3000 93 \n', 93],
    ['93.', 93],
    [',5', 0.5],
    ['007', 7],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', ' ', '.', '-5', '1e3', '0x10', 'Infinity', '9 3', '1,2,3', '1.234,5', '80kg'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  test.each(['1,000', '1.050', '２，２００'])('rejects %j, which may be in thousands', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('a comma and a point give the same number', () => {
    fc.assert(
      fc.property(fc.nat(999), fc.nat(99), (whole, fraction) => {
        expect(parseDecimal(`${whole},${fraction}`)).toBe(Number(`${whole}.${fraction}`));
      }),
      { seed: 1 },
    );
  });

  test('any text gives null or a non-negative number', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => (parseDecimal(text) ?? 0) >= 0),
      { seed: 1 },
    );
  });
});

test.each([
  [24.691, 1, 24.7],
  [20.25, 1, 20.3],
  [0.1 + 0.2, 2, 0.3],
  [179.5, 0, 180],
])('roundTo(%d, %d) is %d', (value, decimalCount, expected) => {
  expect(roundTo(value, decimalCount)).toBe(expected);
});

describe('weight', () => {
  test('the factor is 2.2046 in both directions', () => {
    expect(fromKilograms(1, 'lb')).toBe(2.2046);
    expect(toKilograms(2.2046, 'lb')).toBe(1);
  });

  test('pounds survive a round trip', () => {
    fc.assert(
      fc.property(fc.integer({ min: 441, max: 8818 }), (tenths) => {
        expect(roundTo(fromKilograms(toKilograms(tenths / 10, 'lb'), 'lb'), 1)).toBe(tenths / 10);
      }),
      { seed: 1 },
    );
  });
});

describe('height', () => {
  test.each([
    [180, { feet: 5, inches: 10.9 }],
    [182.88, { feet: 6, inches: 0 }],
    [182.8, { feet: 6, inches: 0 }],
  ])('%d cm is %j', (centimeters, expected) => {
    expect(toFeetAndInches(centimeters)).toEqual(expected);
  });

  test('feet and inches survive a round trip', () => {
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 8 }), fc.nat(119), (feet, tenths) => {
        const height = { feet, inches: tenths / 10 };
        expect(toFeetAndInches(toCentimeters(height))).toEqual(height);
      }),
      { seed: 1 },
    );
  });
});
