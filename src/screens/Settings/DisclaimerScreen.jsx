import FileSearch from 'lucide-react-native/icons/file-search';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

const TOPIC_ICONS = {
  notMedical: Stethoscope,
  ranges: Ruler,
  reading: FileSearch,
  emergency: Phone,
};

export default function DisclaimerScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('disclaimer.title')}>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic} style={tw`gap-2`}>
          <View style={tw`flex-row items-center gap-3`}>
            <IconTile icon={icon} />
            <Text role="heading" variant="section" style={tw`flex-1`}>
              {t(`disclaimer.${topic}.title`)}
            </Text>
          </View>
          <Text color="muted">{t(`disclaimer.${topic}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
