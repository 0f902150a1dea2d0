import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, shiftDate } from './dates';
import { convertUnit } from './diaryUnits';
import { groupBy } from './groupBy';
import { getLocalDate, toWallClock } from './timestamps';

export const MAX_CHART_POINT_COUNT = 60;

/** `bucketDays` is the span of one chart point when there are too many readings to draw each. */
export const TRACKER_SPANS = {
  week: { dayCount: 7, bucketDays: 1 },
  month: { dayCount: 30, bucketDays: 1 },
  year: { dayCount: 365, bucketDays: 7 },
};

const getSum = numbers => numbers.reduce((total, number) => total + number, 0);
const getMean = numbers => getSum(numbers) / numbers.length;

/** Returns the dates of a span. Page 0 ends today, page 1 is the span before it. */
export function getSpanRange(span, pageIndex, today) {
  const { dayCount } = TRACKER_SPANS[span];
  const endDate = shiftDate(today, -pageIndex * dayCount);
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/** A reading is `{ date, time, values }`; `values` holds v1 in `unit`, then v2 if there is one. */
export function toReading({ at, v1, v2, unit: entryUnit }, unit) {
  return {
    date: getLocalDate(at),
    time: toWallClock(at).getTime(),
    values: v2 === null ? [convertUnit(v1, entryUnit, unit)] : [v1, v2],
  };
}

/** Returns readings, oldest first. Sleep is totalled by day, so that a nap does not lower the average. */
export function listReadings(entries, unit) {
  const readings = entries
    .map(entry => toReading(entry, unit))
    .sort((left, right) => left.time - right.time);
  if (entries[0]?.kind !== 'sleep') {
    return readings;
  }
  return groupBy(readings, reading => reading.date).map(([, group]) => ({
    ...group[0],
    values: combineValues(group, getSum),
  }));
}

function combineValues(readings, combine) {
  return readings[0].values.map((_, index) =>
    combine(readings.map(({ values }) => values[index])),
  );
}

export function summarizeReadings(readings) {
  return {
    average: combineValues(readings, getMean),
    lowest: combineValues(readings, numbers => Math.min(...numbers)),
    highest: combineValues(readings, numbers => Math.max(...numbers)),
  };
}

/** Returns the readings of one span, averaged by bucket if they exceed MAX_CHART_POINT_COUNT. */
export function reduceReadings(readings, span) {
  if (readings.length <= MAX_CHART_POINT_COUNT) {
    return readings;
  }
  const getBucketIndex = ({ date }) =>
    Math.floor(
      countDaysBetween(readings[0].date, date) / TRACKER_SPANS[span].bucketDays,
    );
  return groupBy(readings, getBucketIndex).map(([, group]) => ({
    date: group[0].date,
    endDate: group[group.length - 1].date,
    time: getMean(group.map(({ time }) => time)),
    values: combineValues(group, getMean),
  }));
}

/** Returns at most MAX_CHART_POINT_COUNT of `points`: the highest of each run, so that no peak is lost. */
export function keepPeaks(points) {
  const runLength = Math.ceil(points.length / MAX_CHART_POINT_COUNT);
  return Array.from(
    { length: points.length && Math.ceil(points.length / runLength) },
    (_, index) =>
      points
        .slice(index * runLength, (index + 1) * runLength)
        .reduce((peak, point) => (point.value > peak.value ? point : peak)),
  );
}

/** Returns a chart's time axis over the whole days of a date range. */
export function getTimeDomain({ startDate, endDate }) {
  return [parseISO(startDate).getTime(), endOfDay(parseISO(endDate)).getTime()];
}

/** Returns the shortest span whose first page reaches back to `date`. */
export function findSpan(date, today) {
  const reachesDate = span => getSpanRange(span, 0, today).startDate <= date;
  return Object.keys(TRACKER_SPANS).find(reachesDate) ?? 'year';
}
