import { listDates } from '../../src/utils/dates';
import {
  getSpanRange,
  keepPeaks,
  listReadings,
  MAX_CHART_POINT_COUNT,
  reduceReadings,
  summarizeReadings,
  TRACKER_SPANS,
} from '../../src/utils/trackerStats';
import { buildRange, buildTrackerEntry, TODAY } from '../support/diary';

it('averages entries that were made in different units', () => {
  const entries = [
    buildTrackerEntry({ v1: 60 }),
    buildTrackerEntry({ v1: 176.37, unit: 'lb' }),
  ];

  expect(summarizeReadings(listReadings(entries, 'kg')).average).toEqual([70]);
});

it('adds a nap to the sleep of its day', () => {
  const entries = [420, 30].map(v1 =>
    buildTrackerEntry({ kind: 'sleep', unit: 'min', v1 }),
  );

  expect(listReadings(entries, 'min').map(reading => reading.values)).toEqual([
    [450],
  ]);
});

it('pages back by whole spans', () => {
  expect(getSpanRange('week', 1, TODAY)).toEqual(
    buildRange('2026-12-28', '2027-01-03'),
  );
});

it.each(Object.keys(TRACKER_SPANS))(
  'bounds the chart points of a %s with ten entries a day',
  span => {
    const { startDate } = getSpanRange(span, 0, TODAY);
    const entries = listDates(startDate, TRACKER_SPANS[span].dayCount).flatMap(
      date =>
        Array.from({ length: 10 }, (_, hour) =>
          buildTrackerEntry({ at: `${date}T1${hour}:00:00Z` }),
        ),
    );

    expect(
      reduceReadings(listReadings(entries, 'kg'), span).length,
    ).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  },
);

describe('a long temperature series', () => {
  const points = Array.from({ length: 1825 }, (_, time) => ({
    time,
    value: time === 700 ? 40 : 37,
  }));

  it('is bounded', () => {
    expect(keepPeaks(points).length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  });

  it('keeps its peak', () => {
    expect(keepPeaks(points)).toContainEqual({ time: 700, value: 40 });
  });
});
