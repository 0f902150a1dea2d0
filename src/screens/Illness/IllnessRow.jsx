import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import {
  selectEpisodeEntries,
  selectEpisodes,
} from '../../store/diary/illness';
import { joinCaptionParts } from '../../utils/format';
import { formatDateRange } from '../Diary/dateRanges';
import { getDayNumber, listMeasuredEntries } from './episodes';
import { useIllnessFormat } from './useIllnessFormat';

/** The illness diary's row on the Diary tab. */
export default function IllnessRow() {
  const { t } = useTranslation('illness');
  const { formatDate } = useFormat();
  const { formatTemperature } = useIllnessFormat();
  const navigation = useNavigation();
  const today = useToday();
  const episodes = useSelector(selectEpisodes);
  const ongoingEpisode = episodes.find(episode => episode.endDate === null);
  const entries = useSelector(state =>
    selectEpisodeEntries(state, ongoingEpisode?.id),
  );
  const [latestMeasurement] = listMeasuredEntries(entries);

  const listDetails = () => {
    if (ongoingEpisode) {
      return [
        ongoingEpisode.title,
        t('row.day', { day: getDayNumber(ongoingEpisode, today) }),
        latestMeasurement && formatTemperature(latestMeasurement.temperatureC),
      ];
    }
    return episodes[0]
      ? [episodes[0].title, formatDateRange(episodes[0], t, formatDate)]
      : [t('row.empty')];
  };

  return (
    <ListRow
      icon={Thermometer}
      tone="outside"
      title={t('title')}
      subtitle={joinCaptionParts(listDetails())}
      onPress={() => navigation.navigate('Illness')}
    />
  );
}
