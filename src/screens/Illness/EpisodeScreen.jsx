import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardSectionList from '../../components/CardSectionList';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import { useGoBackWhenMissing } from '../../hooks/useGoBackWhenMissing';
import { selectActiveProfile } from '../../store/account';
import { presentSystemModal } from '../../store/device';
import {
  selectEpisodeEntries,
  selectEpisodesById,
} from '../../store/diary/illness';
import { groupEntriesByDate } from './episodes';
import EpisodeSummaryCard from './EpisodeSummaryCard';
import { writeEpisodeText } from './episodeText';
import IllnessEntryRow from './IllnessEntryRow';
import { useIllnessFormat } from './useIllnessFormat';

function EpisodeDetail({ episode }) {
  const { t } = useTranslation('illness');
  const format = { ...useFormat(), ...useIllnessFormat() };
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { share } = useServices();
  const showToast = useToast();
  const profile = useSelector(selectActiveProfile);
  const entries = useSelector(state => selectEpisodeEntries(state, episode.id));
  const sections = groupEntriesByDate(entries).map(([date, data]) => ({
    key: date,
    title: format.formatDay(episode, date),
    data,
  }));

  const exportText = () => {
    const text = writeEpisodeText({ episode, entries, profile }, t, format);
    dispatch(presentSystemModal(() => share.shareText(text))).catch(() =>
      showToast(t('trends:share.failed')),
    );
  };

  return (
    <Screen
      showsProfile
      title={episode.title}
      isScrollable={false}
      headerRight={
        entries.length > 0 && (
          <IconButton
            icon={Share}
            color="primary"
            label={t('export.action')}
            onPress={exportText}
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          label={t('diary:addEntry')}
          onPress={() =>
            navigation.navigate('IllnessEntry', { episodeId: episode.id })
          }
        />
      }
    >
      <CardSectionList
        sections={sections}
        renderRow={entry => <IllnessEntryRow entry={entry} />}
        header={<EpisodeSummaryCard episode={episode} entries={entries} />}
        emptyState={
          <EmptyState
            icon={Thermometer}
            tone="outside"
            title={t('diary:noEntries')}
            message={t('noEntriesMessage')}
          />
        }
      />
    </Screen>
  );
}

export default function EpisodeScreen({ route }) {
  const episode = useSelector(selectEpisodesById)[route.params.episodeId];
  useGoBackWhenMissing(episode);

  return episode ? <EpisodeDetail episode={episode} /> : <Screen />;
}
