import { parseISO } from 'date-fns/parseISO';

// Hermes has only NumberFormat, DateTimeFormat and Collator, without formatToParts on iOS.
const LOCALES = {
  en: 'en-GB',
  es: 'es-ES',
  de: 'de-DE',
  uk: 'uk-UA',
  ru: 'ru-RU',
};

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthYearShort: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
  monthShort: { month: 'short' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time: { hour: '2-digit', minute: '2-digit' },
};

// A longer part may be wider than its line at a large text size.
const MAX_UNBROKEN_PART_LENGTH = 20;

// Ukrainian and Russian end a date with "р." or "г.", which overlaps the next label on an axis.
const YEAR_SUFFIX_PATTERN = /\s[рг]\.$/;

const DEFAULT_MAX_DECIMALS = 2;

// Constructing an Intl formatter is slow on Hermes, and a list formats hundreds of values.
const formatterCache = new Map();

function getFormatter(Formatter, locale, options) {
  const key = locale + JSON.stringify(options);
  if (!formatterCache.has(key)) {
    formatterCache.set(key, new Formatter(locale, options));
  }
  return formatterCache.get(key);
}

export function createFormat(language) {
  const locale = LOCALES[language];

  /** `options` are those of Intl.NumberFormat. */
  const formatNumber = (number, options) =>
    getFormatter(Intl.NumberFormat, locale, {
      maximumFractionDigits: Math.max(
        DEFAULT_MAX_DECIMALS,
        options?.minimumFractionDigits ?? 0,
      ),
      ...options,
    }).format(number);

  const decimalSeparator = formatNumber(0.5)[1];

  /**
   * Localizes a decimal string digit for digit ("4.30" gives "4,30"). It adds no group
   * separator, which could be read as a decimal one, so it also fills a number field.
   */
  const formatDecimal = decimal =>
    String(decimal).replace('.', decimalSeparator);

  /** `date` is a calendar date, an ISO timestamp or a Date; `style` is a key of DATE_STYLES. */
  const formatDate = (date, style = 'long') => {
    const localDate = typeof date === 'string' ? parseISO(date) : date;
    // A cached formatter keeps the time zone it was created in, so pass local fields as UTC.
    const utcTimestamp = Date.UTC(
      localDate.getFullYear(),
      localDate.getMonth(),
      localDate.getDate(),
      localDate.getHours(),
      localDate.getMinutes(),
    );
    const text = getFormatter(Intl.DateTimeFormat, locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }).format(utcTimestamp);
    return text.replace(
      YEAR_SUFFIX_PATTERN,
      DATE_STYLES[style].month === 'short' ? '' : preventLineBreaks,
    );
  };

  return { locale, decimalSeparator, formatNumber, formatDecimal, formatDate };
}

export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00a0');
}

/** Joins the non-empty `parts` of a caption so that a line breaks between parts, not inside a date or a quantity. */
export function joinCaptionParts(parts) {
  return parts
    .filter(Boolean)
    .map(part =>
      part.length > MAX_UNBROKEN_PART_LENGTH ? part : preventLineBreaks(part),
    )
    .join(' · ');
}
