import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TimeChart from '../../components/charts/TimeChart';
import IconButton from '../../components/IconButton';
import StatRow from '../../components/StatRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { saveEpisode } from '../../store/diary/illness';
import { getLocalDate, toWallClock } from '../../utils/timestamps';
import { getTimeDomain, keepPeaks } from '../../utils/trackerStats';
import { formatDateRange } from '../Diary/dateRanges';
import {
  countEpisodeDays,
  getPeakTemperature,
  listMeasuredEntries,
} from './episodes';
import { useIllnessFormat } from './useIllnessFormat';

function TemperatureChart({ entries, peakText }) {
  const { t } = useTranslation('illness');
  const { formatDate } = useFormat();
  const format = useIllnessFormat();

  const series = useMemo(() => {
    const points = listMeasuredEntries(entries)
      .map(entry => ({
        time: toWallClock(entry.at).getTime(),
        value: format.toUserUnit(entry.temperatureC),
        title: format.formatTemperature(entry.temperatureC),
        caption: `${formatDate(getLocalDate(entry.at), 'dayMonthShort')}, ${format.formatTime(entry)}`,
      }))
      .sort((left, right) => left.time - right.time);
    return [{ color: 'outside', points: keepPeaks(points) }];
  }, [entries, format, formatDate]);

  const timeDomain = useMemo(() => {
    const dates = listMeasuredEntries(entries)
      .map(entry => getLocalDate(entry.at))
      .sort();
    return getTimeDomain({
      startDate: dates[0],
      endDate: dates[dates.length - 1],
    });
  }, [entries]);

  return (
    <TimeChart
      series={series}
      timeDomain={timeDomain}
      height={150}
      label={t('chart', { temperature: peakText })}
    />
  );
}

export default function EpisodeSummaryCard({ episode, entries }) {
  const { tw } = useTheme();
  const { t } = useTranslation('illness');
  const { formatDate } = useFormat();
  const { formatTemperature } = useIllnessFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const today = useToday();
  const dayCount = countEpisodeDays(episode, today);
  const [latestMeasurement] = listMeasuredEntries(entries);
  const peakText =
    latestMeasurement && formatTemperature(getPeakTemperature(entries));

  const endEpisode = () => {
    dispatch(saveEpisode({ ...episode, endDate: today }));
    showToast(t('recoveredToast'));
  };

  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="title">
            {episode.endDate
              ? t('diary:dayCount', { count: dayCount })
              : t('diary:dayNumber', { day: dayCount })}
          </Text>
          <Text variant="caption" color="muted">
            {formatDateRange(episode, t, formatDate)}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          size={20}
          color="primary"
          label={t('form.editTitle')}
          onPress={() =>
            navigation.navigate('EpisodeForm', { episodeId: episode.id })
          }
          style={tw`-mr-2 -mt-1`}
        />
      </View>
      {latestMeasurement && (
        <>
          <TemperatureChart entries={entries} peakText={peakText} />
          <StatRow
            stats={[
              {
                label: t('latest'),
                value: formatTemperature(latestMeasurement.temperatureC),
              },
              { label: t('peak'), value: peakText },
            ]}
          />
        </>
      )}
      {!episode.endDate && (
        <Button
          variant="secondary"
          icon={Check}
          label={t('recovered')}
          onPress={endEpisode}
        />
      )}
    </Card>
  );
}
