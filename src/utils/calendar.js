import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { listDates, toCalendarDate } from './dates';

export const WEEK_LENGTH = 7;

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

// From CLDR's week data, because Hermes has no Intl.Locale.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

/** Returns the week's first day in the region of `locale`, from 0 for Sunday. */
export function getFirstWeekday(
  locale = new Intl.DateTimeFormat().resolvedOptions().locale,
) {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  if (SUNDAY_REGIONS.includes(region)) {
    return SUNDAY;
  }
  return SATURDAY_REGIONS.includes(region) ? SATURDAY : MONDAY;
}

/** A month is identified by its first date. */
export const getMonth = date => `${date.slice(0, 7)}-01`;

export const shiftMonth = (month, monthCount) =>
  toCalendarDate(addMonths(parseISO(month), monthCount));

/** Returns the month as whole weeks, which include dates of the neighbouring months. */
export function listWeeks(month, firstWeekday) {
  const start = parseISO(month);
  return eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: firstWeekday },
  ).map(weekStart => listDates(toCalendarDate(weekStart), WEEK_LENGTH));
}
