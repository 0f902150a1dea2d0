import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import {
  MAX_GRAPHIC_FONT_SCALE,
  useGraphicFontScale,
} from '../hooks/useGraphicFontScale';
import { FLAG_APPEARANCE } from '../theme/flags';
import { computeRangeLayout } from '../utils/rangeScale';
import Text from './Text';

const BAR_HEIGHT = 14;
const LABEL_HEIGHT = 16;

const toPercent = fraction => `${fraction * 100}%`;
const toNumberOrNull = bound => (bound === null ? null : Number(bound));

/**
 * A number line with the lab's range. `value`, `low` and `high` are numbers or decimal
 * strings, whose decimals the labels keep; one bound may be null.
 */
export default function RangeBar({ value, low = null, high = null, flag }) {
  const { tw } = useTheme();
  const fontScale = useGraphicFontScale();
  const { formatDecimal } = useFormat();
  const { bandStart, bandEnd, marker } = computeRangeLayout(
    Number(value),
    toNumberOrNull(low),
    toNumberOrNull(high),
  );
  const { tone } = FLAG_APPEARANCE[flag];

  const renderBound = (bound, position) =>
    bound !== null && (
      <Text
        variant="axis"
        color="muted"
        maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
        style={tw.style('absolute top-3.5 -ml-12 w-24 text-center', {
          left: toPercent(position),
        })}
      >
        {formatDecimal(bound)}
      </Text>
    );

  return (
    <View aria-hidden style={{ height: BAR_HEIGHT + LABEL_HEIGHT * fontScale }}>
      <View style={tw`mt-1 h-1.5 rounded-full bg-neutralTint`}>
        <View
          style={tw.style('absolute inset-y-0 rounded-full bg-rangeBand', {
            left: toPercent(bandStart),
            width: toPercent(bandEnd - bandStart),
          })}
        />
      </View>
      <View
        style={tw.style(
          `absolute -ml-[7px] h-3.5 w-3.5 rounded-full border-[1.5px] border-card bg-${tone}`,
          {
            left: toPercent(marker),
          },
        )}
      />
      {renderBound(low, bandStart)}
      {renderBound(high, bandEnd)}
    </View>
  );
}
