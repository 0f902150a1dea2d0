import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { getToday } from '../../utils/dates';

const MAX_AGE_YEARS = 120;

/** Returns the translation key of the validation error of `birthDate`, or null. */
export function findBirthDateError(birthDate, today = getToday()) {
  if (!birthDate) {
    return 'common:validation.dateRequired';
  }
  if (birthDate > today) {
    return 'common:validation.futureDate';
  }
  return differenceInYears(parseISO(today), parseISO(birthDate)) > MAX_AGE_YEARS
    ? 'profiles:form.tooOld'
    : null;
}
