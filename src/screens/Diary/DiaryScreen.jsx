import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import CardSectionList from '../../components/CardSectionList';
import FadeIn from '../../components/FadeIn';
import SectionHeader from '../../components/SectionHeader';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectActiveProfile } from '../../store/account';
import { selectHasSynced } from '../../store/sync/slice';
import CycleRow from '../Cycle/CycleRow';
import { useHabitSection } from '../Habits/useHabitSection';
import IllnessRow from '../Illness/IllnessRow';
import { TRACKERS } from '../Trackers/trackers';
import TrackerTile from '../Trackers/TrackerTile';

function DiaryOverview() {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const profile = useSelector(selectActiveProfile);

  return (
    <View style={tw`gap-3`}>
      <CardList>
        {profile?.sex === 'female' && <CycleRow />}
        <IllnessRow />
      </CardList>
      <SectionHeader title={t('trackers:title')} />
      <View style={tw`flex-row flex-wrap gap-3`}>
        {Object.keys(TRACKERS).map((kind, index) => (
          <FadeIn
            key={kind}
            index={index}
            style={tw.style('grow', isLargeText ? 'basis-full' : 'basis-2/5')}
          >
            <TrackerTile kind={kind} />
          </FadeIn>
        ))}
      </View>
    </View>
  );
}

export default function DiaryScreen() {
  const { t } = useTranslation();
  const hasSynced = useSelector(selectHasSynced);
  const habitSection = useHabitSection();

  return (
    <TabScreen title={t('tabs.diary')} isScrollable={false}>
      <CardSectionList
        sections={hasSynced ? [habitSection] : []}
        header={hasSynced && <DiaryOverview />}
        emptyState={<SyncGate />}
      />
    </TabScreen>
  );
}
