import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string, so no time zone can shift it.

/** Returns the local calendar date of a Date. */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(new Date());
}

export function shiftDate(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Counts calendar days, so a day of 23 or 25 hours is still one. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    shiftDate(startDate, index),
  );
}

/** Both ends are inclusive, and a null `endDate` is open. */
export function containsDate({ startDate, endDate }, date) {
  return startDate <= date && date <= (endDate ?? date);
}

/** Returns the device's IANA time zone, such as Europe/Kyiv. */
export function getTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
