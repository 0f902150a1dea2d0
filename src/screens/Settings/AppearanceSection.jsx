import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import LanguageSheet from '../../components/LanguageSheet';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import SectionHeader from '../../components/SectionHeader';
import { LANGUAGE_NAMES } from '../../locales/languages';
import {
  selectLanguage,
  selectThemePreference,
  themeSelected,
} from '../../store/preferences';
import UnitsRow from './UnitsRow';

const THEMES = ['system', 'light', 'dark'];

export default function AppearanceSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const theme = useSelector(selectThemePreference);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeader title={t('preferences')} />
      <CardList>
        <ListRow
          icon={Globe}
          title={t('common:language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('theme.title')}
          subtitle={t(`theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <UnitsRow />
      </CardList>
      <LanguageSheet
        isVisible={openSheet === 'language'}
        description={t('languageNote')}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'theme'}
        title={t('theme.title')}
        options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={value => dispatch(themeSelected(value))}
        onClose={closeSheet}
      />
    </>
  );
}
