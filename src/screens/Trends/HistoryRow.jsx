import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlagChip from '../../components/FlagChip';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatQuantity, formatResult } from '../../utils/results';
import { listPhaseLabels } from './phases';

function getResultLayout(isLargeText, isNarrow) {
  if (isLargeText) {
    return 'flex-row flex-wrap items-center justify-between gap-x-2.5';
  }
  return isNarrow
    ? 'max-w-3/5 items-end gap-1'
    : 'max-w-3/5 flex-row items-center gap-2.5';
}

/** One past result, as its lab printed it. It opens its report. */
export default function HistoryRow({ entry: { result, report } }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const date = formatDate(report.labDate, 'short');
  const details = [report.labName, ...listPhaseLabels(result, t)].filter(
    Boolean,
  );

  return (
    <Touchable
      aria-label={[
        date,
        formatQuantity(result, formatDecimal),
        t(`flags.${result.flag}`),
        ...details,
      ].join(', ')}
      onPress={() =>
        navigation.navigate('ReportDetail', { reportId: report.id })
      }
      style={tw.style(
        'min-h-12 px-4 py-2.5',
        isLargeText ? 'gap-1' : 'flex-row items-center gap-3',
      )}
    >
      <View style={!isLargeText && tw`flex-1`}>
        <Text>{date}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="muted">
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <View style={tw.style(getResultLayout(isLargeText, isNarrow))}>
        <Text variant="bodyStrong" style={tw`shrink text-right`}>
          {formatResult(result, formatDecimal)}
          {result.unit ? (
            <Text variant="caption" color="muted">{` ${result.unit}`}</Text>
          ) : null}
        </Text>
        <View style={tw`min-w-21 shrink flex-row justify-end`}>
          <FlagChip flag={result.flag} />
        </View>
      </View>
    </Touchable>
  );
}
