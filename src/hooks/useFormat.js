import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../utils/format';

/** Returns `{ locale, decimalSeparator, formatNumber, formatDecimal, formatDate }` for the interface language. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormat(language), [language]);
}
