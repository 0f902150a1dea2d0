import FileSearch from 'lucide-react-native/icons/file-search';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import TopicCards from './TopicCards';

const TOPIC_ICONS = {
  notMedical: Stethoscope,
  ranges: Ruler,
  reading: FileSearch,
  emergency: Phone,
};

export default function DisclaimerScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('disclaimer.title')}>
      <TopicCards textKey="settings:disclaimer" icons={TOPIC_ICONS} />
    </Screen>
  );
}
