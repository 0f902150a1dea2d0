import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Sparkline from '../../components/charts/Sparkline';
import GradientCard from '../../components/GradientCard';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectTrackerEntries } from '../../store/diary/trackers';
import { listReadings } from '../../utils/trackerStats';
import { TRACKERS } from './trackers';
import { useTrackerFormat } from './useTrackerFormat';

const SPARKLINE_ENTRY_COUNT = 7;

export default function TrackerTile({ kind }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const { unit, unitLabel, formatFigure, formatEntryFigure } =
    useTrackerFormat(kind);
  const navigation = useNavigation();
  const entries = useSelector(state => selectTrackerEntries(state, kind));
  const readings = listReadings(entries.slice(0, SPARKLINE_ENTRY_COUNT), unit);
  const latestReading = readings[readings.length - 1];

  return (
    <GradientCard
      gradient={TRACKERS[kind].gradient}
      onPress={() => navigation.navigate('Tracker', { kind })}
      style={tw`min-h-30 grow gap-4 p-3.5`}
    >
      <View style={tw`flex-row items-center justify-between`}>
        <View style={tw`rounded-full bg-onGradientTint p-2`}>
          <Icon icon={TRACKERS[kind].icon} color="onGradient" size={18} />
        </View>
        <Sparkline
          color="onGradient"
          width={60}
          height={20}
          points={readings.map(({ time, values }) => ({
            time,
            value: values[0],
          }))}
        />
      </View>
      <View>
        <Text variant="captionStrong" color="onGradient">
          {t(`${kind}.title`)}
        </Text>
        {latestReading ? (
          <Text variant="heading" color="onGradient">
            {kind === 'sleep'
              ? formatFigure(latestReading.values)
              : formatEntryFigure(entries[0])}
            <Text variant="caption" color="onGradient">{` ${unitLabel}`}</Text>
          </Text>
        ) : (
          <Text variant="note" color="onGradient">
            {t('diary:noEntries')}
          </Text>
        )}
      </View>
    </GradientCard>
  );
}
