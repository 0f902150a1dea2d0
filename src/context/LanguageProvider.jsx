import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';
import { i18n } from '../locales/i18n';
import { selectLanguage } from '../store/preferences';

export function LanguageProvider({ children }) {
  const language = useSelector(selectLanguage);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
