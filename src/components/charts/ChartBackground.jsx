import Svg, { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const BAND_OPACITY = 0.6;

/** The grid lines at `tickValues`, and the reference band from listBandSteps. */
export default function ChartBackground({
  bandSteps,
  tickValues,
  getY,
  width,
  height,
}) {
  const { colors } = useTheme();
  const getClampedY = value => Math.min(Math.max(getY(value), 0), height);

  const renderBound = (step, bound) =>
    bound !== null && (
      <Line
        x1={step.left}
        x2={step.right}
        y1={getY(bound)}
        y2={getY(bound)}
        stroke={colors.inRange}
        strokeOpacity={BAND_OPACITY}
        strokeDasharray="3 4"
      />
    );

  const renderStep = step => {
    const top = step.high === null ? 0 : getClampedY(step.high);
    const bottom = step.low === null ? height : getClampedY(step.low);
    return (
      <G key={`${step.left}-${step.right}`}>
        <Rect
          x={step.left}
          y={top}
          width={step.right - step.left}
          height={bottom - top}
          fill={colors.inRangeTint}
          fillOpacity={BAND_OPACITY}
        />
        {renderBound(step, step.low)}
        {renderBound(step, step.high)}
      </G>
    );
  };

  return (
    <Svg width={width} height={height}>
      {tickValues.map(value => (
        <Line
          key={value}
          x1={0}
          x2={width}
          y1={getY(value)}
          y2={getY(value)}
          stroke={colors.line}
          strokeOpacity={0.7}
        />
      ))}
      {bandSteps.map(renderStep)}
    </Svg>
  );
}
