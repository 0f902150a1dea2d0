import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { FLAG_APPEARANCE } from '../theme/flags';
import { joinCaptionParts } from '../utils/format';
import { formatQuantity } from '../utils/results';
import { buildTrend } from '../utils/trend';
import Sparkline from './charts/Sparkline';
import FlagChip from './FlagChip';
import Text from './Text';
import Touchable from './Touchable';

const MAX_SPARKLINE_POINTS = 12;
const NARROW_SPARKLINE_HEIGHT = 20;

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

  const name = (
    <Text variant="bodyStrong" style={tw`shrink`}>
      {result.displayName}
    </Text>
  );
  const caption = (
    <Text variant="caption" color="muted" style={tw`shrink`}>
      {joinCaptionParts(details)}
    </Text>
  );
  const chip = <FlagChip flag={result.flag} />;
  const sparkline = (
    <Sparkline
      points={points}
      color={FLAG_APPEARANCE[result.flag].tone}
      height={isNarrow ? NARROW_SPARKLINE_HEIGHT : undefined}
    />
  );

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
      style={tw`gap-1 px-4 py-3`}
    >
      {isNarrow ? (
        <>
          <View style={tw`flex-row items-center justify-between gap-2`}>
            {name}
            {sparkline}
          </View>
          <View style={tw`flex-row items-center justify-between gap-2`}>
            {caption}
            {chip}
          </View>
        </>
      ) : (
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1 gap-0.5`}>
            {name}
            {caption}
          </View>
          {sparkline}
          <View style={tw`min-w-21 flex-row justify-end`}>{chip}</View>
        </View>
      )}
    </Touchable>
  );
}
