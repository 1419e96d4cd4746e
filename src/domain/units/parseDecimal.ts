const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** "1,000" and "1.000" mean a thousand in one of the app's languages, and one in another. */
const AMBIGUOUS_THOUSANDS_PATTERN = /^[1-9]\.\d{3}$/;

/**
 * Parses a non-negative number as people type it: with a decimal point or comma, in ASCII or
 * full-width characters. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(/[,。]/, '.');
  if (AMBIGUOUS_THOUSANDS_PATTERN.test(normalizedText)) return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
