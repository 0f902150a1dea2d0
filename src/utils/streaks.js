import { shiftDate } from './dates';

/** Counts the days in a row up to today. Today is still open, so missing it does not end the streak. */
export function countCurrentStreak(doneDates, today) {
  let date = doneDates.has(today) ? today : shiftDate(today, -1);
  let dayCount = 0;
  while (doneDates.has(date)) {
    dayCount += 1;
    date = shiftDate(date, -1);
  }
  return dayCount;
}

export function countLongestStreak(doneDates) {
  const lastDates = [...doneDates].filter(
    date => !doneDates.has(shiftDate(date, 1)),
  );
  return Math.max(
    0,
    ...lastDates.map(date => countCurrentStreak(doneDates, date)),
  );
}
