import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { FLAG_APPEARANCE } from '../theme/flags';
import { formatQuantity } from '../utils/results';
import { buildTrend } from '../utils/trend';
import Sparkline from './charts/Sparkline';
import FlagChip from './FlagChip';
import Text from './Text';
import Touchable from './Touchable';

const MAX_SPARKLINE_POINTS = 12;

/** An analyte's latest result with its recent trend. It opens Value detail. */
export default function TrendRow({ history, showsDate = false }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [{ result, report }] = history;
  const { points } = buildTrend(history.slice(0, MAX_SPARKLINE_POINTS));
  const details = [
    formatQuantity(result, formatDecimal),
    showsDate && formatDate(report.labDate, 'short'),
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[
        result.displayName,
        ...details,
        t(`flags.${result.flag}`),
      ].join(', ')}
      onPress={() =>
        navigation.navigate('ValueDetail', { analyteCode: result.analyteCode })
      }
      style={tw`flex-row items-center gap-3 px-4 py-3`}
    >
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="bodyStrong">{result.displayName}</Text>
        <Text variant="caption" color="muted">
          {details.join(isNarrow ? '\n' : ' · ')}
        </Text>
      </View>
      <View
        style={tw.style(
          isNarrow
            ? 'max-w-1/2 items-end gap-1'
            : 'flex-row items-center gap-2',
        )}
      >
        <Sparkline points={points} color={FLAG_APPEARANCE[result.flag].tone} />
        <View style={tw`min-w-21 shrink flex-row justify-end`}>
          <FlagChip flag={result.flag} />
        </View>
      </View>
    </Touchable>
  );
}
