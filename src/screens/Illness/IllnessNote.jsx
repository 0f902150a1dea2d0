import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { selectEpisodesById } from '../../store/diary/illness';

/** Says so if `report` is dated inside an illness episode. */
export default function IllnessNote({ report }) {
  const { t } = useTranslation('illness');
  const navigation = useNavigation();
  const episode = useSelector(selectEpisodesById)[report.illnessEpisodeId];

  if (!episode) {
    return null;
  }
  return (
    <Notice
      icon={Thermometer}
      tone="neutral"
      title={t('note.title', { title: episode.title })}
      message={t('note.message')}
      actionLabel={t('note.action')}
      onAction={() => navigation.navigate('Episode', { episodeId: episode.id })}
    />
  );
}
