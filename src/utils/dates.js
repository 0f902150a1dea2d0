import { lightFormat } from 'date-fns/lightFormat';

// A calendar date is a `YYYY-MM-DD` string, so no time zone can shift it.

/** Returns the local calendar date of a Date. */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(new Date());
}
