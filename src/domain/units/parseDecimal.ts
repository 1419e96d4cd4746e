const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a non-negative number as people type it: with a decimal point or comma, in ASCII or
 * full-width characters. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(/[,。]/, '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
