const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Returns typed text as a decimal string with a point ("4,30" gives "4.30"), or null. */
export function normalizeDecimal(text) {
  const decimal = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(decimal) ? decimal : null;
}

/** Parses typed text with a decimal point or comma; returns null if it is not a number. */
export function parseDecimal(text) {
  const decimal = normalizeDecimal(text ?? '');
  return decimal === null ? null : Number(decimal);
}
