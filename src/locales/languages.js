/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  uk: 'Українська',
  ru: 'Русский',
};

export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

export function getDeviceLanguage() {
  const [language] = Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return language in LANGUAGE_NAMES ? language : DEFAULT_LANGUAGE;
}
