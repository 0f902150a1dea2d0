import { getFirstWeekday, listWeeks } from '../../src/utils/calendar';

it.each([
  ['en-US', 0],
  ['es-MX', 0],
  ['en-GB', 1],
  ['uk', 1],
  ['zh-Hant-TW', 0],
  ['ar-EG', 6],
])('starts the week of %s on weekday %i', (locale, expectedWeekday) => {
  expect(getFirstWeekday(locale)).toBe(expectedWeekday);
});

it.each([
  [0, '2026-12-27', 6],
  [1, '2026-12-28', 5],
])('lays January 2027 out from weekday %i', (weekday, firstDate, weekCount) => {
  const weeks = listWeeks('2027-01-01', weekday);

  expect([weeks[0][0], weeks.length]).toEqual([firstDate, weekCount]);
});
