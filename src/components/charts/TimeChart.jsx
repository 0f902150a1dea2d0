import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import {
  MAX_GRAPHIC_FONT_SCALE,
  useGraphicFontScale,
} from '../../hooks/useGraphicFontScale';
import {
  computeValueDomain,
  createScale,
  findNearestPoint,
  getExtent,
  listBandSteps,
  listTimeTicks,
  listValueTicks,
} from '../../utils/chartLayout';
import Text from '../Text';
import ChartBackground from './ChartBackground';
import ChartLine from './ChartLine';
import ChartTooltip from './ChartTooltip';

const EDGE_INSET = 14;
const TIME_LABEL_WIDTH = 88;
// How far a time label's box may reach past the plot and stay on the screen.
const LABEL_OVERHANG = 32;
const AXIS_LINE_HEIGHT = 16;
const AXIS_CHARACTER_WIDTH = 8.5;
const AXIS_GAP = 8;
const AXIS_TEXT_PROPS = {
  variant: 'axis',
  color: 'muted',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_GRAPHIC_FONT_SCALE,
};

/**
 * @typedef {object} ChartPoint
 * @property {number} time Milliseconds since the epoch.
 * @property {number} value
 * @property {string} title The tooltip's first line.
 * @property {string} caption The tooltip's second line.
 * @property {string} [color] A colour token for the dot.
 * @property {{ low: number | null, high: number | null }} [range] The band at this point; first series only.
 */

function computeAxes(series, timeDomain) {
  const points = series.flatMap(line => line.points);
  const values = points.map(point => point.value);
  const bounds = points
    .flatMap(({ range }) => (range ? [range.low, range.high] : []))
    .filter(bound => bound !== null);
  const valueDomain = computeValueDomain(values, bounds);
  return {
    valueDomain,
    tickValues: listValueTicks(valueDomain, Math.min(...values, ...bounds) < 0),
    timeDomain: timeDomain ?? getExtent(points.map(point => point.time)),
  };
}

function Plot({ series, axes, getY, width, height }) {
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  const labelWidth = TIME_LABEL_WIDTH * useGraphicFontScale();
  const [selectedPoint, setSelectedPoint] = useState(null);
  const getX = useMemo(
    () => createScale(axes.timeDomain, [EDGE_INSET, width - EDGE_INSET]),
    [axes, width],
  );
  const lines = useMemo(
    () =>
      series.map(({ color = 'primary', points }) => ({
        color,
        points: points.map(point => ({
          ...point,
          x: getX(point.time),
          y: getY(point.value),
        })),
      })),
    [series, getX, getY],
  );
  const timeTicks = listTimeTicks(
    axes.timeDomain,
    Math.max(2, Math.floor(width / labelWidth) + 1),
  );

  const points = lines.flatMap(line => line.points);
  const findTouchedPoint = ({ nativeEvent }) =>
    findNearestPoint(points, nativeEvent.locationX, nativeEvent.locationY);

  const togglePoint = event => {
    const point = findTouchedPoint(event);
    setSelectedPoint(point === selectedPoint ? null : point);
  };

  return (
    <>
      <ChartBackground
        bandSteps={listBandSteps(lines[0].points, width)}
        tickValues={axes.tickValues}
        getY={getY}
        width={width}
        height={height}
      />
      {lines.map((line, index) => (
        <ChartLine
          key={index}
          points={line.points}
          color={line.color}
          width={width}
          height={height}
        />
      ))}
      {timeTicks.times.map(time => (
        <Text
          key={time}
          {...AXIS_TEXT_PROPS}
          style={tw.style('absolute mt-2 text-center', {
            top: height,
            left: Math.min(
              getX(time) - labelWidth / 2,
              width + LABEL_OVERHANG - labelWidth,
            ),
            width: labelWidth,
          })}
        >
          {formatDate(new Date(time), timeTicks.dateStyle)}
        </Text>
      ))}
      {points.includes(selectedPoint) && (
        <ChartTooltip point={selectedPoint} width={width} height={height} />
      )}
      <View
        testID="chart-touch-area"
        onStartShouldSetResponder={() => true}
        onResponderGrant={togglePoint}
        onResponderMove={event => setSelectedPoint(findTouchedPoint(event))}
        onResponderTerminate={() => setSelectedPoint(null)}
        style={tw`absolute inset-0`}
      />
    </>
  );
}

/**
 * A line chart on a true time axis, with a stepped reference band and a touch tooltip.
 *
 * @param {object} props
 * @param {{ color?: string, points: ChartPoint[] }[]} props.series Memoized. Each has points, oldest first.
 * @param {string} props.label The text alternative.
 * @param {[number, number]} [props.timeDomain] Memoized. Defaults to the span of the points.
 */
export default function TimeChart({ series, label, timeDomain, height = 180 }) {
  const { tw } = useTheme();
  const { formatNumber } = useFormat();
  const fontScale = useGraphicFontScale();
  const lineHeight = AXIS_LINE_HEIGHT * fontScale;
  const [plotWidth, setPlotWidth] = useState(0);
  const axes = useMemo(
    () => computeAxes(series, timeDomain),
    [series, timeDomain],
  );
  const getY = useMemo(
    () => createScale(axes.valueDomain, [height, 0]),
    [axes, height],
  );

  const tickLabels = axes.tickValues.map(value =>
    formatNumber(value, { maximumFractionDigits: 6, useGrouping: false }),
  );
  const axisWidth =
    Math.max(...tickLabels.map(text => text.length)) *
      AXIS_CHARACTER_WIDTH *
      fontScale +
    AXIS_GAP;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={tw.style('flex-row', { paddingBottom: AXIS_GAP + lineHeight })}
    >
      <View style={{ width: axisWidth }}>
        {axes.tickValues.map((value, index) => (
          <Text
            key={value}
            {...AXIS_TEXT_PROPS}
            style={tw.style('absolute', {
              top: getY(value) - lineHeight / 2,
              right: AXIS_GAP,
            })}
          >
            {tickLabels[index]}
          </Text>
        ))}
      </View>
      <View
        testID="chart-plot"
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        style={tw.style('flex-1', { height })}
      >
        {plotWidth > 0 && (
          <Plot
            series={series}
            axes={axes}
            getY={getY}
            width={plotWidth}
            height={height}
          />
        )}
      </View>
    </View>
  );
}
