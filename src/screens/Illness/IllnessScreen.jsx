import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardSectionList from '../../components/CardSectionList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import {
  selectEpisodeEntries,
  selectEpisodes,
} from '../../store/diary/illness';
import { joinCaptionParts } from '../../utils/format';
import { formatDateRange } from '../Diary/dateRanges';
import { countEpisodeDays, getPeakTemperature } from './episodes';
import { useIllnessFormat } from './useIllnessFormat';

function EpisodeRow({ episode }) {
  const { t } = useTranslation('illness');
  const { formatDate } = useFormat();
  const { formatTemperature } = useIllnessFormat();
  const navigation = useNavigation();
  const today = useToday();
  const peakTemperature = getPeakTemperature(
    useSelector(state => selectEpisodeEntries(state, episode.id)),
  );
  const details = [
    formatDateRange(episode, t, formatDate),
    t('diary:dayCount', { count: countEpisodeDays(episode, today) }),
    peakTemperature !== null &&
      t('upTo', { temperature: formatTemperature(peakTemperature) }),
  ];

  return (
    <ListRow
      icon={Thermometer}
      tone={episode.endDate ? 'neutral' : 'outside'}
      title={episode.title}
      subtitle={joinCaptionParts(details)}
      onPress={() => navigation.navigate('Episode', { episodeId: episode.id })}
    />
  );
}

export default function IllnessScreen({ navigation }) {
  const { t } = useTranslation('illness');
  const episodes = useSelector(selectEpisodes);
  const addEpisode = () => navigation.navigate('EpisodeForm');

  if (episodes.length === 0) {
    return (
      <Screen showsProfile title={t('title')}>
        <EmptyState
          icon={Thermometer}
          tone="outside"
          title={t('empty.title')}
          message={t('empty.message')}
          actionIcon={Plus}
          actionLabel={t('addEpisode')}
          onAction={addEpisode}
        />
      </Screen>
    );
  }

  const sections = [
    {
      key: 'ongoing',
      title: t('sections.ongoing'),
      data: episodes.filter(episode => !episode.endDate),
    },
    {
      key: 'ended',
      title: t('sections.ended'),
      data: episodes.filter(episode => episode.endDate),
    },
  ];

  return (
    <Screen
      showsProfile
      title={t('title')}
      isScrollable={false}
      footer={
        <Button icon={Plus} label={t('addEpisode')} onPress={addEpisode} />
      }
    >
      <CardSectionList
        sections={sections}
        renderRow={episode => <EpisodeRow episode={episode} />}
      />
    </Screen>
  );
}
