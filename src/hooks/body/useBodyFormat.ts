import { useTranslation } from 'react-i18next';
import type { BodyEntry } from '../../domain/body/bodyHistory';
import type { Band } from '../../domain/body/chart/bands';
import type { BodyMetric } from '../../domain/body/chart/series';
import { getWeightDecimalCount } from '../../domain/body/weightDisplay';
import type { LocalDate } from '../../domain/localDate';
import { toFeetAndInches } from '../../domain/units/height';
import { roundTo } from '../../domain/units/roundTo';
import { fromKilograms, toKilograms, type WeightUnit } from '../../domain/units/weight';
import { formatDate } from '../../i18n/formatDate';
import { formatDecimal, formatFixed } from '../../i18n/formatNumber';
import { useSetting } from '../useAppStores';
import { useLanguage } from '../useLanguage';
import { useToday } from '../useToday';

interface BodyFormat {
  /** "80.0" */
  formatWeightNumber(kg: number, unit?: WeightUnit): string;
  /** "80.0 kg" */
  formatWeight(kg: number, unit?: WeightUnit): string;
  /** "−5.5 kg". `difference` is in the display unit. */
  formatWeightDifference(difference: number): string;
  /** "180 cm" or "5 ft 11 in" */
  formatHeight(cm: number): string;
  /** A weight `value` is in the display unit. */
  formatMetric(metric: BodyMetric, value: number): string;
  formatEntry(entry: BodyEntry): string;
  /** "18.5–25", "< 18.5" or "30+" */
  formatBandLimits(band: Band): string;
  /** Omits the year when it is the current one. */
  formatRecentDate(date: LocalDate): string;
}

/** Formats body figures in the user's language and unit. */
export function useBodyFormat(): BodyFormat {
  const { t } = useTranslation();
  const language = useLanguage();
  const displayUnit = useSetting('unit');
  const today = useToday();

  const formatShort = (value: number): string => formatDecimal(roundTo(value, 1), language);
  const formatWeightNumber = (kg: number, unit = displayUnit): string =>
    formatFixed(fromKilograms(kg, unit), getWeightDecimalCount(kg, unit), language);
  const formatWeight = (kg: number, unit = displayUnit): string =>
    `${formatWeightNumber(kg, unit)} ${t(`common.units.${unit}`)}`;

  function formatHeight(cm: number): string {
    if (displayUnit === 'kg') return `${formatShort(cm)} ${t('body.units.cm')}`;
    const { feet, inches } = toFeetAndInches(cm);
    return t('body.feetAndInches', { feet, inches: formatShort(inches) });
  }

  function formatMetric(metric: BodyMetric, value: number): string {
    if (metric === 'weight') return formatWeight(toKilograms(value, displayUnit));
    return metric === 'bodyFat' ? `${formatShort(value)}%` : formatFixed(value, 1, language);
  }

  return {
    formatWeightNumber,
    formatWeight,
    formatWeightDifference(difference) {
      const magnitude = formatFixed(Math.abs(difference), 1, language);
      return `${difference < 0 ? '−' : '+'}${magnitude} ${t(`common.units.${displayUnit}`)}`;
    },
    formatHeight,
    formatMetric,
    formatEntry(entry) {
      if ('kg' in entry) return formatWeight(entry.kg);
      if ('cm' in entry) return formatHeight(entry.cm);
      return t('body.shapes.bodyFat', { percent: formatMetric('bodyFat', entry.bodyFatPct) });
    },
    formatBandLimits({ min, max }) {
      if (min === -Infinity) return `< ${formatShort(max)}`;
      return max === Infinity ? `${formatShort(min)}+` : `${formatShort(min)}–${formatShort(max)}`;
    },
    formatRecentDate: (date) =>
      formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'date', language),
  };
}
