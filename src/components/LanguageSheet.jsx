import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LANGUAGE_OPTIONS } from '../locales/languages';
import { languageSelected, selectLanguage } from '../store/preferences';
import OptionSheet from './OptionSheet';

/** Selects the interface language. */
export default function LanguageSheet(sheetProps) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);

  return (
    <OptionSheet
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={value => dispatch(languageSelected(value))}
      {...sheetProps}
    />
  );
}
