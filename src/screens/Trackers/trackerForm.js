import { MINUTES_PER_HOUR } from '../../utils/diaryUnits';
import { parseDecimal } from '../../utils/numbers';
import { splitMinutes } from './trackers';

/** Returns the text of the measurement fields for `entry`, which is undefined for a new one. */
export function toFormValues(entry, formatDecimal) {
  const toText = number =>
    typeof number === 'number' ? formatDecimal(number) : '';
  const { hours, minutes } =
    entry?.kind === 'sleep' ? splitMinutes(entry.v1) : {};
  return {
    v1: toText(entry?.v1),
    v2: toText(entry?.v2),
    pulse: toText(entry?.pulse),
    hours: toText(hours),
    minutes: toText(minutes),
    mealContext: entry?.mealContext ?? null,
    note: entry?.note ?? '',
  };
}

export function getSleepMinutes({ hours, minutes }) {
  return Math.round(
    (parseDecimal(hours) ?? 0) * MINUTES_PER_HOUR +
      (parseDecimal(minutes) ?? 0),
  );
}

export function toEntryFields(kind, values) {
  return {
    kind,
    v1: kind === 'sleep' ? getSleepMinutes(values) : parseDecimal(values.v1),
    v2: parseDecimal(values.v2),
    pulse: parseDecimal(values.pulse),
    mealContext: values.mealContext,
    note: values.note.trim(),
  };
}
