import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import TimeChart from '../../components/charts/TimeChart';
import Pager from '../../components/Pager';
import StatRow from '../../components/StatRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { MINUTES_PER_HOUR } from '../../utils/diaryUnits';
import {
  getTimeDomain,
  listReadings,
  reduceReadings,
  summarizeReadings,
} from '../../utils/trackerStats';
import { formatDateRange } from '../Diary/dateRanges';
import { TRACKERS } from './trackers';
import { useTrackerFormat } from './useTrackerFormat';

function TrackerChart({ kind, span, range, readings, label }) {
  const { t } = useTranslation('trackers');
  const { formatDate } = useFormat();
  const { formatValues } = useTrackerFormat(kind);

  const series = useMemo(() => {
    const describeTime = ({ date, endDate, time }) =>
      endDate
        ? `${t('average')} · ${formatDateRange({ startDate: date, endDate }, t, formatDate)}`
        : `${formatDate(date, 'short')}, ${formatDate(new Date(time), 'time')}`;
    // The sleep axis is in hours.
    const divisor = kind === 'sleep' ? MINUTES_PER_HOUR : 1;
    const drawnReadings = reduceReadings(readings, span);

    return TRACKERS[kind].lineColors.map((color, index) => ({
      color,
      points: drawnReadings.map(reading => ({
        time: reading.time,
        value: reading.values[index] / divisor,
        title: formatValues(reading.values),
        caption: describeTime(reading),
      })),
    }));
  }, [kind, span, readings, t, formatDate, formatValues]);

  const timeDomain = useMemo(() => getTimeDomain(range), [range]);

  return <TimeChart series={series} timeDomain={timeDomain} label={label} />;
}

/** The average, chart and extremes of the `entries` of one span. */
export default function TrackerChartCard({
  kind,
  span,
  range,
  entries,
  onPrevious,
  onNext,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const { formatDate } = useFormat();
  const { unit, unitLabel, formatFigure, formatValues } =
    useTrackerFormat(kind);
  const readings = useMemo(() => listReadings(entries, unit), [entries, unit]);
  const summary = readings.length > 0 && summarizeReadings(readings);
  const rangeText = formatDateRange(range, t, formatDate);

  // The lowest systolic and diastolic may come from different readings, so they are not shown as a pair.
  const listExtremes = () =>
    kind === 'bp'
      ? ['systolic', 'diastolic'].map((name, index) => ({
          label: t(`bp.${name}`),
          color: TRACKERS.bp.lineColors[index],
          value: `${summary.lowest[index]}–${summary.highest[index]}`,
        }))
      : ['lowest', 'highest'].map(name => ({
          label: t(name),
          value: formatValues(summary[name]),
        }));

  return (
    <Card style={tw`gap-3 pt-1.5`}>
      <View style={tw`-mx-3 -mb-2`}>
        <Pager
          title={rangeText}
          previousLabel={t('earlier')}
          nextLabel={t('later')}
          onPrevious={onPrevious}
          onNext={onNext}
        />
      </View>
      {summary ? (
        <>
          <View>
            <Text variant="caption" color="muted">
              {t('average')}
            </Text>
            <Text variant="display">
              {formatFigure(summary.average)}
              <Text color="muted">{` ${unitLabel}`}</Text>
            </Text>
          </View>
          {kind === 'sleep' && (
            <Text variant="axis" color="muted" style={tw`-mb-2`}>
              {t('sleep.hours')}
            </Text>
          )}
          <TrackerChart
            kind={kind}
            span={span}
            range={range}
            readings={readings}
            label={t('chart', {
              title: t(`${kind}.title`),
              range: rangeText,
              average: formatValues(summary.average),
            })}
          />
          <StatRow stats={listExtremes()} />
        </>
      ) : (
        <Text color="muted" style={tw`py-12 text-center`}>
          {t('emptySpan')}
        </Text>
      )}
    </Card>
  );
}
