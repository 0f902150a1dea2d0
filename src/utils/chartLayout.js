import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { groupBy } from './groupBy';

const VALUE_PADDING_SHARE = 0.14;
const TARGET_VALUE_TICK_COUNT = 4;
// A bound further than this many data spans away stays off the axis, so the line is not flattened.
const MAX_BOUND_DISTANCE_SPANS = 1;
const MIN_SPAN_SHARE = 0.2;

const TIME_STEPS = [
  { listDates: eachYearOfInterval, dateStyle: 'year' },
  { listDates: eachMonthOfInterval, dateStyle: 'monthYearShort' },
  { listDates: eachDayOfInterval, dateStyle: 'dayMonthShort' },
];

/** Returns a function that maps `[start, end]` linearly onto `[from, to]`, or to their middle if start equals end. */
export function createScale([start, end], [from, to]) {
  return value =>
    from +
    (start === end ? 0.5 : (value - start) / (end - start)) * (to - from);
}

export function getExtent(numbers) {
  return [Math.min(...numbers), Math.max(...numbers)];
}

/** Returns the value axis: every value, the `bounds` near them, and at least the nearest bound. */
export function computeValueDomain(values, bounds) {
  const [lowest, highest] = getExtent(values);
  const getDistance = bound => Math.max(lowest - bound, bound - highest, 0);
  const minSpan = Math.abs(highest) * MIN_SPAN_SHARE || 1;
  const maxDistance =
    values.length === 1
      ? Infinity
      : Math.max(
          Math.max(highest - lowest, minSpan) * MAX_BOUND_DISTANCE_SPANS,
          Math.min(...bounds.map(getDistance)),
        );
  const [start, end] = getExtent([
    lowest,
    highest,
    ...bounds.filter(bound => getDistance(bound) <= maxDistance),
  ]);
  const padding = (end - start) * VALUE_PADDING_SHARE || minSpan;
  return [start - padding, end + padding];
}

/** Returns round numbers inside the domain. A negative one appears only if `allowsNegative`. */
export function listValueTicks([start, end], allowsNegative) {
  const roughStep = (end - start) / TARGET_VALUE_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    [1, 2, 5, 10].find(factor => factor * magnitude >= roughStep * 0.8) *
    magnitude;
  const firstIndex = Math.ceil(
    (allowsNegative ? start : Math.max(start, 0)) / step,
  );
  const count = Math.floor(end / step) - firstIndex + 1;
  return Array.from(
    { length: count },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns at most `maxCount` times at the starts of years, months or days, and their date style. */
export function listTimeTicks([start, end], maxCount) {
  for (const { listDates, dateStyle } of TIME_STEPS) {
    const times = listDates({ start, end })
      .map(date => date.getTime())
      .filter(time => time >= start);
    if (times.length >= 2) {
      // A month with its year is the widest label, so one fewer fits.
      const labelCount =
        dateStyle === 'monthYearShort' ? Math.max(2, maxCount - 1) : maxCount;
      const stride = Math.ceil(times.length / labelCount);
      return {
        times: times.filter((_, index) => index % stride === 0),
        dateStyle,
      };
    }
  }
  return { times: [(start + end) / 2], dateStyle: 'short' };
}

/**
 * Returns the band as `{ left, right, low, high }` steps. Each point's `range` reaches halfway to
 * its neighbours, equal neighbours merge, and a point without one leaves a gap.
 */
export function listBandSteps(points, width) {
  const steps = [];
  points.forEach(({ x, range }, index) => {
    if (!range) {
      return;
    }
    const left = index === 0 ? 0 : (points[index - 1].x + x) / 2;
    const right =
      index === points.length - 1 ? width : (x + points[index + 1].x) / 2;
    const last = steps[steps.length - 1];
    if (
      last?.right === left &&
      last.low === range.low &&
      last.high === range.high
    ) {
      last.right = right;
    } else {
      steps.push({ left, right, low: range.low, high: range.high });
    }
  });
  return steps;
}

/** Returns the point nearest to a touch. Horizontal distance counts most, so a drag follows the line. */
export function findNearestPoint(points, x, y) {
  const getDistance = point =>
    Math.abs(point.x - x) + Math.abs(point.y - y) / 20;
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

/** Returns the extent of `values`, widened so that a change of a few percent looks small. */
export function computeSparklineDomain(values) {
  const [lowest, highest] = getExtent(values);
  const padding =
    Math.max(0, Math.abs(highest) * MIN_SPAN_SHARE - (highest - lowest)) / 2;
  return [lowest - padding, highest + padding];
}

/** Keeps the first and last of `points` (`{ x, y }`), and the highest and lowest in each column of `columnWidth`. */
export function decimatePoints(points, columnWidth) {
  const columns = groupBy(points, ({ x }) => Math.floor(x / columnWidth));
  const extremes = columns.flatMap(([, columnPoints]) => {
    const yExtent = getExtent(columnPoints.map(({ y }) => y));
    return yExtent.map(y => columnPoints.find(point => point.y === y));
  });
  const keptPoints = new Set([
    points[0],
    ...extremes,
    points[points.length - 1],
  ]);
  return points.filter(point => keptPoints.has(point));
}
