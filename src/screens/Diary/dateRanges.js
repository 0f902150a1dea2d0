import { getToday } from '../../utils/dates';

/** Formats `{ startDate, endDate }`, whose null `endDate` is open. */
export function formatDateRange({ startDate, endDate }, t, formatDate) {
  if (endDate === null) {
    return t('diary:since', { date: formatDate(startDate, 'short') });
  }
  if (startDate === endDate) {
    return formatDate(endDate, 'short');
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'dayMonthShort' : 'short')} – ${formatDate(endDate, 'short')}`;
}

/** The picker's own limit is not enforced on every platform. */
export function validatePastDate(date, t) {
  if (!date) {
    return t('common:validation.dateRequired');
  }
  return date <= getToday() || t('common:validation.futureDate');
}
