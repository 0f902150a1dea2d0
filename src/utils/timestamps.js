import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A diary timestamp is ISO 8601 with the UTC offset of the time zone in which it was entered. Screens
// show its own date and time, so that travel and daylight saving never move an entry.

export const getCurrentTimestamp = () => formatISO(new Date());

export const getLocalDate = timestamp => timestamp.slice(0, 10);

const getLocalTime = timestamp => timestamp.slice(11, 16);

/** Returns a Date whose fields on this phone are the timestamp's own date and time. */
export const toWallClock = timestamp => parseISO(timestamp.slice(0, 19));

export const splitTimestamp = timestamp => ({
  date: getLocalDate(timestamp),
  time: getLocalTime(timestamp),
});

/** Returns `original` if the fields still show it, since its offset may not be the phone's. */
export function joinTimestamp({ date, time }, original) {
  return date === getLocalDate(original) && time === getLocalTime(original)
    ? original
    : formatISO(parseISO(`${date}T${time}`));
}

export const compareNewestFirst = (left, right) =>
  Date.parse(right.at) - Date.parse(left.at);
