// Hermes has no Intl.PluralRules; without it i18next picks wrong Ukrainian and Russian forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import { DEFAULT_LANGUAGE } from './languages';
import * as ru from './ru';
import * as uk from './uk';

/** Outside React, use `i18n.getFixedT(language, namespace)`. */
export const i18n = createInstance();

i18n.init({
  resources: {
    en: { ...en },
    es: { ...es },
    de: { ...de },
    uk: { ...uk },
    ru: { ...ru },
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
