// The band has the same position on every bar, so that rows compare at a glance.
const BAND_START = 0.22;
const BAND_END = 0.78;
const EDGE_MARGIN = 0.03;
// Keeps the marker of an out-of-range value visibly off the band.
const OUTSIDE_GAP = 0.025;

/** Maps a distance from a bound into the margin beside the band, approaching its edge. */
function getOutsideOffset(distance, span) {
  const ratio = distance / span;
  return (
    OUTSIDE_GAP +
    ((BAND_START - EDGE_MARGIN - OUTSIDE_GAP) * ratio) / (ratio + 0.25)
  );
}

/**
 * Returns the band's and the marker's positions as fractions of the bar's width.
 * One of `low` and `high` may be null; the band then runs to that end of the bar.
 */
export function computeRangeLayout(value, low, high) {
  const bandStart = low === null ? 0 : BAND_START;
  const bandEnd = high === null ? 1 : BAND_END;
  const minimum = low ?? Math.min(0, high - Math.abs(high));
  const maximum = high ?? low + 2 * (Math.abs(low) || 1);
  const span = maximum - minimum || 1;

  let position = bandStart + ((value - minimum) / span) * (bandEnd - bandStart);
  if (low !== null && value < low) {
    position =
      bandStart -
      getOutsideOffset(low - value, Math.min(span, Math.abs(low) || span));
  } else if (high !== null && value > high) {
    position = bandEnd + getOutsideOffset(value - high, span);
  }
  const marker = Math.min(Math.max(position, EDGE_MARGIN), 1 - EDGE_MARGIN);
  return { bandStart, bandEnd, marker };
}
