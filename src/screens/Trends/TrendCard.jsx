import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import FlagChip from '../../components/FlagChip';
import RangeBar from '../../components/RangeBar';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { formatResult, hasRangeBar } from '../../utils/results';
import { buildTrend } from '../../utils/trend';
import { joinCaptionParts, preventLineBreaks } from '../../utils/format';
import TrendChart from './TrendChart';

function describeChange({ change }, t, { formatDate, formatDecimal }) {
  if (!change?.delta) {
    return null;
  }
  return t(`since.${change.direction}`, {
    delta: formatDecimal(change.delta.replace('-', '')),
    date: preventLineBreaks(formatDate(change.previousDate, 'short')),
  });
}

/** One result in large type, above the chart of its analyte's `history`. */
export default function TrendCard({ entry: { result, report }, history }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const format = useFormat();
  const trend = useMemo(() => buildTrend(history, result), [history, result]);
  const details = [
    report.labDate && format.formatDate(report.labDate, 'short'),
    describeChange(result, t, format),
  ];
  const hasChart = trend.points.length > 0;

  return (
    <Card style={tw`gap-3`}>
      <View>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <Text
            variant={result.value === null ? 'heading' : 'display'}
            style={tw`shrink`}
          >
            {formatResult(result, format.formatDecimal)}
            {result.unit ? (
              <Text color="muted">{` ${result.unit}`}</Text>
            ) : null}
          </Text>
          <FlagChip flag={result.flag} />
        </View>
        <Text variant="caption" color="muted">
          {joinCaptionParts(details)}
        </Text>
      </View>
      {hasChart && (
        <TrendChart
          trend={trend}
          result={result}
          resultCount={history.length}
        />
      )}
      {!hasChart && hasRangeBar(result) && (
        <RangeBar
          value={result.value}
          low={result.refLow}
          high={result.refHigh}
          flag={result.flag}
        />
      )}
    </Card>
  );
}
