import { parseISO } from 'date-fns/parseISO';

/** A result such as "<0.5" or "negative" has no position on an axis. */
const isExactNumber = result => result.value !== null && !result.comparator;

/**
 * Returns the chart of a history (newest first) as `{ unit, points }`, oldest point first. It uses
 * the unit of `preferredResult`, else of the latest number, and leaves out what cannot be converted.
 */
export function buildTrend(history, preferredResult) {
  const numericEntries = history.filter(entry => isExactNumber(entry.result));
  const target = (
    numericEntries.find(entry => entry.result === preferredResult) ??
    numericEntries[0]
  )?.result;
  if (!target) {
    return { unit: '', points: [] };
  }
  const points = numericEntries
    .filter(entry => entry.result.chartScale.basis === target.chartScale.basis)
    .map(entry => toPoint(entry, target.chartScale))
    .reverse();
  return { unit: target.unit, points };
}

function toPoint({ result, report }, targetScale) {
  const { factor, offset } = result.chartScale;
  const isConverted =
    factor !== targetScale.factor || offset !== targetScale.offset;
  const convert = decimal => {
    if (decimal === null) {
      return null;
    }
    return isConverted
      ? (Number(decimal) * factor + offset - targetScale.offset) /
          targetScale.factor
      : Number(decimal);
  };
  const hasRange = result.refLow !== null || result.refHigh !== null;

  return {
    result,
    report,
    isConverted,
    time: parseISO(report.labDate).getTime(),
    value: convert(result.value),
    range: hasRange
      ? { low: convert(result.refLow), high: convert(result.refHigh) }
      : undefined,
  };
}

/** Returns a signed decimal string for display: "+16" or "−13". */
export function formatDelta(delta, formatDecimal) {
  return delta.startsWith('-')
    ? `−${formatDecimal(delta.slice(1))}`
    : `+${formatDecimal(delta)}`;
}
