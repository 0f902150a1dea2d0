const COMPARATOR_SYMBOLS = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

/** Returns a result as the lab printed it, with the language's decimal separator and no unit. */
export function formatResult({ value, comparator, textValue }, formatDecimal) {
  if (value === null) {
    return textValue ?? '';
  }
  return `${COMPARATOR_SYMBOLS[comparator] ?? ''}${formatDecimal(value)}`;
}

/** A result such as "<0.5" has no single position on a number line. */
export function hasRangeBar({ value, comparator, refLow, refHigh }) {
  return value !== null && !comparator && (refLow !== null || refHigh !== null);
}

/** Returns a result with its unit: "4,3 mmol/L". */
export function formatQuantity(result, formatDecimal) {
  return `${formatResult(result, formatDecimal)} ${result.unit}`.trim();
}

/** Whether a result belongs under "Worth a look". */
export function isNotable({ flag, notice }) {
  return notice !== null || (flag !== 'in_range' && flag !== 'unknown');
}
