import {
  compareNewestFirst,
  joinTimestamp,
  splitTimestamp,
} from '../../src/utils/timestamps';

const AUCKLAND_NIGHT = '2026-05-04T00:15:00+12:00';

it('shows the date and time of the place where an entry was made', () => {
  expect(splitTimestamp(AUCKLAND_NIGHT)).toEqual({
    date: '2026-05-04',
    time: '00:15',
  });
});

it('keeps the offset of an entry whose time was not edited', () => {
  expect(joinTimestamp(splitTimestamp(AUCKLAND_NIGHT), AUCKLAND_NIGHT)).toBe(
    AUCKLAND_NIGHT,
  );
});

it('orders the hour that daylight saving repeats by instant', () => {
  const earlier = { at: '2025-10-26T02:45:00+02:00' };
  const later = { at: '2025-10-26T02:15:00+01:00' };

  expect([earlier, later].sort(compareNewestFirst)).toEqual([later, earlier]);
});
