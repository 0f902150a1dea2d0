import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  computeSparklineDomain,
  createScale,
  getExtent,
} from '../../utils/chartLayout';

const DOT_RADIUS = 3;

/** A decorative trend of `points` (`{ time, value }`, oldest first) in the colour token `color`. */
export default function Sparkline({
  points,
  color = 'primary',
  width = 62,
  height = 28,
}) {
  const { colors } = useTheme();

  if (points.length < 2) {
    return null;
  }
  const getX = createScale(getExtent(points.map(point => point.time)), [
    DOT_RADIUS,
    width - DOT_RADIUS,
  ]);
  const getY = createScale(
    computeSparklineDomain(points.map(point => point.value)),
    [height - DOT_RADIUS, DOT_RADIUS],
  );
  const lastPoint = points[points.length - 1];

  return (
    <Svg aria-hidden width={width} height={height}>
      <Polyline
        points={points
          .map(point => `${getX(point.time)},${getY(point.value)}`)
          .join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={getX(lastPoint.time)}
        cy={getY(lastPoint.value)}
        r={DOT_RADIUS}
        fill={colors[color]}
      />
    </Svg>
  );
}
