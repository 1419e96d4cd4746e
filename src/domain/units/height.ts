import { roundTo } from './roundTo';

const CENTIMETERS_PER_INCH = 2.54;

export const INCHES_PER_FOOT = 12;

interface FeetAndInches {
  feet: number;
  inches: number;
}

/** The result is stored unrounded, so that the entered height reads back unchanged. */
export function toCentimeters({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CENTIMETERS_PER_INCH;
}

/** `inches` has at most one decimal and is below 12. */
export function toFeetAndInches(centimeters: number): FeetAndInches {
  const totalInches = roundTo(centimeters / CENTIMETERS_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 1),
  };
}
