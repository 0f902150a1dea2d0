import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_GRAPHIC_FONT_SCALE } from '../../hooks/useGraphicFontScale';
import Text from '../Text';

const POINT_CLEARANCE = 14;

/** Marks `point` and shows its `title` and `caption` in the half of the plot that it leaves free. */
export default function ChartTooltip({ point, width, height }) {
  const { tw } = useTheme();
  const verticalPosition =
    point.y > height / 2
      ? { bottom: height - point.y + POINT_CLEARANCE }
      : { top: point.y + POINT_CLEARANCE };

  return (
    <View pointerEvents="none" style={tw`absolute inset-0`}>
      <View
        style={tw.style('absolute inset-y-0 w-px bg-muted opacity-40', {
          left: point.x,
        })}
      />
      <View
        style={tw.style(
          'absolute -ml-2.5 -mt-2.5 h-5 w-5 rounded-full border-2 border-foreground',
          {
            left: point.x,
            top: point.y,
          },
        )}
      />
      <View style={tw.style('absolute inset-x-0 flex-row', verticalPosition)}>
        {/* The two spacers keep the bubble over the point and inside the plot at any text size. */}
        <View style={{ flexGrow: point.x }} />
        <View style={tw`shrink rounded-xl bg-foreground px-3 py-1.5`}>
          <Text
            variant="captionStrong"
            color="background"
            maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
          >
            {point.title}
          </Text>
          <Text
            variant="axis"
            color="background"
            maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
          >
            {point.caption}
          </Text>
        </View>
        <View style={{ flexGrow: width - point.x }} />
      </View>
    </View>
  );
}
