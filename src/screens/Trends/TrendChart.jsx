import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TimeChart from '../../components/charts/TimeChart';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { FLAG_APPEARANCE } from '../../theme/flags';
import { formatQuantity } from '../../utils/results';
import { listPhaseLabels } from './phases';

const CONVERTED_NUMBER_FORMAT = {
  maximumSignificantDigits: 3,
  useGrouping: false,
};

function toChartPoint(
  point,
  unit,
  t,
  { formatDate, formatDecimal, formatNumber },
) {
  const { result, report } = point;
  const printed = formatQuantity(result, formatDecimal);
  const converted = `${formatNumber(point.value, CONVERTED_NUMBER_FORMAT)} ${unit}`;
  return {
    ...point,
    color:
      result.flag === 'in_range'
        ? 'primary'
        : FLAG_APPEARANCE[result.flag].tone,
    title: point.isConverted ? `${printed} ≈ ${converted}` : printed,
    caption: [
      formatDate(report.labDate, 'short'),
      t(`common:flags.${result.flag}`),
      ...listPhaseLabels(result, t),
    ].join(' · '),
  };
}

function listNotes({ points, unit }, resultCount, t) {
  const countDistinct = getKey =>
    new Set(points.map(getKey).filter(Boolean)).size;
  const omittedCount = resultCount - points.length;
  return [
    resultCount === 1 && t('chart.single'),
    points.some(point => point.isConverted) && t('chart.converted', { unit }),
    countDistinct(({ range }) => range && `${range.low} ${range.high}`) > 1 &&
      t('chart.steppedBand'),
    countDistinct(
      ({ result }) => result.cyclePhase !== 'none' && result.cyclePhase,
    ) > 1 && t('chart.differentPhases'),
    omittedCount > 0 && t('chart.omitted', { count: omittedCount }),
  ].filter(Boolean);
}

/** The chart of a `trend` from buildTrend, with the range of `result` as its legend. */
export default function TrendChart({ trend, result, resultCount }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const format = useFormat();
  const series = useMemo(
    () => [
      {
        points: trend.points.map(point =>
          toChartPoint(point, trend.unit, t, format),
        ),
      },
    ],
    [trend, t, format],
  );
  const [{ points }] = series;
  const describePoint = point => `${point.title}, ${point.caption}`;
  const label = t(points.length === 1 ? 'chart.singleLabel' : 'chart.label', {
    name: result.displayName,
    count: points.length,
    first: describePoint(points[0]),
    last: describePoint(points[points.length - 1]),
  });
  const notes = listNotes(trend, resultCount, t);
  const hasLegend = points.some(
    point => point.result === result && point.range,
  );

  return (
    <View style={tw`gap-2`}>
      <TimeChart series={series} label={label} />
      {hasLegend && (
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`h-3 w-5 rounded bg-rangeBand`} />
          <Text variant="captionStrong" color="inRange" style={tw`shrink`}>
            {t('common:labRange', { range: result.refLabel })}
          </Text>
        </View>
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' ')}
        </Text>
      )}
    </View>
  );
}
