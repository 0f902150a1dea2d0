import { memo } from 'react';
import { View } from 'react-native';
// The package root also loads its bar charts, which need a native gradient package that the app lacks.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { useTheme } from '../../context/ThemeContext';
import { decimatePoints } from '../../utils/chartLayout';

// With this headroom and no axes, gifted-charts puts value 0 exactly `height` below its top.
const ALIGNING_HEADROOM = 1;
const MIN_DOT_SPACING = 9;
const DOT_RADIUS = 4;
const LAST_DOT_RADIUS = 6;

/** One series. `points` have `x` and `y` in the plot's coordinates, which the band shares. */
function ChartLine({ points: allPoints, color, width, height }) {
  const { tw, colors } = useTheme();
  const isDense = width / allPoints.length < MIN_DOT_SPACING;
  // gifted-charts mounts three views for every point, also for a hidden one.
  const points = isDense
    ? decimatePoints(allPoints, MIN_DOT_SPACING)
    : allPoints;

  const data = points.map((point, index) => {
    const isLast = index === points.length - 1;
    return {
      value: height - point.y,
      spacing: isLast ? 0 : points[index + 1].x - point.x,
      dataPointColor: colors[point.color ?? color],
      dataPointRadius: isLast ? LAST_DOT_RADIUS : DOT_RADIUS,
      hideDataPoint: isDense && !isLast,
    };
  });

  return (
    <View
      pointerEvents="none"
      style={tw.style('absolute left-0 top-0', { width, height })}
    >
      <LineChart
        data={data}
        width={width}
        height={height}
        maxValue={height}
        color={colors[color]}
        thickness={isDense ? 1.5 : 2.25}
        initialSpacing={points[0].x}
        endSpacing={width - points[points.length - 1].x}
        yAxisExtraHeight={ALIGNING_HEADROOM}
        overflowBottom={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
}

// A drag re-renders the plot for its tooltip many times a second.
export default memo(ChartLine);
