import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import { formatQuantity, formatResult, hasRangeBar } from '../utils/results';
import FlagChip from './FlagChip';
import RangeBar from './RangeBar';
import Text from './Text';
import Touchable from './Touchable';

/** One result of a report: name, value, flag, range and explanation. */
export default function ResultRow({ result, onPress }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const { displayName, unit, flag, refText, explanation } = result;
  const resultText = formatResult(result, formatDecimal);
  const rangeText = refText && t('labRange', { range: refText });
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={[
        displayName,
        formatQuantity(result, formatDecimal),
        t(`flags.${flag}`),
        rangeText,
        explanation,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={tw`gap-1 px-4 py-3`}
    >
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}
      >
        <Text variant="bodyStrong" style={tw`shrink`}>
          {displayName}
        </Text>
        <View style={tw`shrink grow flex-row items-center justify-end gap-2.5`}>
          <Text
            variant={result.value === null ? 'bodyStrong' : 'value'}
            style={tw`shrink text-right`}
          >
            {resultText}
            {unit ? (
              <Text variant="caption" color="muted">{` ${unit}`}</Text>
            ) : null}
          </Text>
          <FlagChip flag={flag} />
        </View>
      </View>
      {hasRangeBar(result) && (
        <RangeBar
          value={result.value}
          low={result.refLow}
          high={result.refHigh}
          flag={flag}
        />
      )}
      {!hasRangeBar(result) && rangeText ? (
        <Text variant="caption" color="muted">
          {rangeText}
        </Text>
      ) : null}
      <Text variant="note" color="muted">
        {explanation}
      </Text>
    </Container>
  );
}
