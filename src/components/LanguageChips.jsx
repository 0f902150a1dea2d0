import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { LANGUAGE_OPTIONS } from '../locales/languages';
import Chip from './Chip';

/** Selects the language of something to share. */
export default function LanguageChips({ value, onChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('language')}
      style={tw`flex-row flex-wrap gap-2`}
    >
      {LANGUAGE_OPTIONS.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.value === value ? Check : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
