import { buildTrend } from '../../src/utils/trend';
import { buildReport, buildValue } from '../support/fixtures';

const IN_PERCENT = { unit: '%', value: '43', refLow: '37.5', refHigh: '51.0' };
const IN_LITRES = {
  unit: 'L/L',
  value: '0.43',
  refLow: '0.40',
  refHigh: '0.50',
  chartScale: { basis: 'canonical:', factor: 100, offset: 0 },
};

/** `results` are newest first, a year apart. */
const buildHistory = (...results) =>
  results.map((fields, index) => ({
    result: buildValue(fields),
    report: buildReport({ labDate: `${2026 - index}-06-09` }),
  }));

it('converts each value with its own range into the latest unit', () => {
  const { unit, points } = buildTrend(buildHistory(IN_LITRES, IN_PERCENT));
  expect(unit).toBe('L/L');
  expect(points.map(({ value, range }) => [value, range.low])).toEqual([
    [0.43, 0.375],
    [0.43, 0.4],
  ]);
});

it('uses the unit of the result in view', () => {
  const history = buildHistory(IN_LITRES, IN_PERCENT);
  expect(
    buildTrend(history, history[1].result).points.map(point => point.value),
  ).toEqual([43, 43]);
});

it('applies the offset of a scale', () => {
  const inMillimoles = {
    value: '48',
    chartScale: { basis: 'canonical:', factor: 0.09148, offset: 2.152 },
  };
  expect(
    buildTrend(buildHistory({ value: '6.0' }, inMillimoles)).points[0].value,
  ).toBeCloseTo(6.54);
});

it.each([
  [
    'a unit with no known conversion',
    { chartScale: { basis: 'amount/volume:', factor: 1, offset: 0 } },
  ],
  ['a comparator', { comparator: '<' }],
  ['a text', { value: null, textValue: 'positive', chartScale: null }],
])('draws no point for %s', (_name, fields) => {
  expect(buildTrend(buildHistory({}, fields)).points).toHaveLength(1);
});

it('draws a line without a band when no range was printed', () => {
  const noRange = { refLow: null, refHigh: null };
  expect(
    buildTrend(buildHistory(noRange, noRange)).points.map(point => point.range),
  ).toEqual([undefined, undefined]);
});
