import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import TopicCards from './TopicCards';

const TOPIC_ICONS = {
  stored: Database,
  sharing: EyeOff,
  protection: Lock,
  phone: Smartphone,
  control: Trash,
};

export default function PrivacyScreen() {
  const { t } = useTranslation('privacy');

  return (
    <Screen title={t('title')}>
      <TopicCards textKey="privacy:topics" icons={TOPIC_ICONS} />
    </Screen>
  );
}
