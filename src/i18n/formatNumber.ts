import type { Language } from '../domain/language';
import { roundTo } from '../domain/units/roundTo';

/** Always shows `decimalCount` decimals: "80.0", or "80,0" in Indonesian. */
export function formatFixed(value: number, decimalCount: number, language: Language): string {
  return localizeSeparator(roundTo(value, decimalCount).toFixed(decimalCount), language);
}

/** Shows up to two decimals and no trailing zeros: "2", "2.5", "61.25". */
export function formatDecimal(value: number, language: Language): string {
  return localizeSeparator(String(roundTo(value, 2)), language);
}

/** Shows "0:42", "11:24" or "1:05:00". */
export function formatClock(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function localizeSeparator(text: string, language: Language): string {
  return language === 'id' ? text.replace('.', ',') : text;
}
