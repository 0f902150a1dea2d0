import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Sparkline from '../../components/charts/Sparkline';
import FlagChip from '../../components/FlagChip';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectHistory } from '../../store/trends/selectors';
import { FLAG_APPEARANCE } from '../../theme/flags';
import { buildTrend } from '../../utils/trend';

const MAX_SPARKLINE_POINTS = 12;

/** A cited result with the trend up to it. It is left out if the result has since been removed. */
export default function ValueCard({ card: { analyteCode, reportId } }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const history = useSelector(state => selectHistory(state, analyteCode));
  const index = history.findIndex(({ report }) => report.id === reportId);

  if (index < 0) {
    return null;
  }
  const { result, report } = history[index];
  const { points } = buildTrend(
    history.slice(index, index + MAX_SPARKLINE_POINTS),
  );
  const date = formatDate(report.labDate, 'short');

  return (
    <Touchable
      aria-label={`${result.displayName}, ${date}, ${t(`flags.${result.flag}`)}`}
      onPress={() =>
        navigation.navigate('ValueDetail', {
          analyteCode,
          reportId,
          valueId: result.id,
        })
      }
      style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1 rounded-xl bg-background px-3 py-2.5`}
    >
      <View style={tw`min-w-24 flex-1`}>
        <Text variant="link">{result.displayName}</Text>
        <Text variant="caption" color="muted">
          {date}
        </Text>
      </View>
      {!isNarrow && points.length > 1 && (
        <Sparkline points={points} color={FLAG_APPEARANCE[result.flag].tone} />
      )}
      <View>
        <FlagChip flag={result.flag} />
      </View>
    </Touchable>
  );
}
