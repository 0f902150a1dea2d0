import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlagChip from '../../components/FlagChip';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { formatQuantity, formatResult } from '../../utils/results';
import { listPhaseLabels } from './phases';

/** One past result, as its lab printed it. It opens its report. */
export default function HistoryRow({ entry: { result, report } }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormat();
  const navigation = useNavigation();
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
      style={tw`min-h-12 justify-center px-4 py-2.5`}
    >
      <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
        <Text>{date}</Text>
        <View style={tw`shrink grow flex-row items-center justify-end gap-2.5`}>
          <Text variant="bodyStrong" style={tw`shrink text-right`}>
            {formatResult(result, formatDecimal)}
            {result.unit ? (
              <Text variant="caption" color="muted">{` ${result.unit}`}</Text>
            ) : null}
          </Text>
          <FlagChip flag={result.flag} />
        </View>
      </View>
      {details.length > 0 && (
        <Text variant="caption" color="muted">
          {details.join(' · ')}
        </Text>
      )}
    </Touchable>
  );
}
