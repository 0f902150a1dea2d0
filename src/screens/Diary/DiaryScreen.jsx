import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import FadeIn from '../../components/FadeIn';
import SectionHeader from '../../components/SectionHeader';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import { useTheme } from '../../context/ThemeContext';
import { selectActiveProfile } from '../../store/account';
import CycleRow from '../Cycle/CycleRow';
import HabitsCard from '../Habits/HabitsCard';
import IllnessRow from '../Illness/IllnessRow';
import { TRACKERS } from '../Trackers/trackers';
import TrackerTile from '../Trackers/TrackerTile';

export default function DiaryScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation('diary');
  const profile = useSelector(selectActiveProfile);

  return (
    <TabScreen title={t('common:tabs.diary')}>
      <SyncGate>
        <CardList>
          {profile?.sex === 'female' && <CycleRow />}
          <IllnessRow />
        </CardList>
        <SectionHeader title={t('trackers:title')} />
        <View style={tw`flex-row flex-wrap gap-3`}>
          {Object.keys(TRACKERS).map((kind, index) => (
            <FadeIn key={kind} index={index} style={tw`grow basis-2/5`}>
              <TrackerTile kind={kind} />
            </FadeIn>
          ))}
        </View>
        <HabitsCard />
      </SyncGate>
    </TabScreen>
  );
}
