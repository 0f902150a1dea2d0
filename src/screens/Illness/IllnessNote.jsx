import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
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
    <CardList>
      <ListRow
        icon={Thermometer}
        tone="outside"
        title={t('note.title', { title: episode.title })}
        subtitle={t('note.message')}
        onPress={() =>
          navigation.navigate('Episode', { episodeId: episode.id })
        }
      />
    </CardList>
  );
}
