import { computeRangeLayout } from '../../src/utils/rangeScale';

it.each([
  [15, 10, 20],
  [10, 10, 20],
  [3, null, 5],
  [900, 60, null],
  [-1, -2, 2],
  [0, 0, 0],
])('puts %p on the band of %p to %p', (value, low, high) => {
  const { bandStart, bandEnd, marker } = computeRangeLayout(value, low, high);

  expect(marker).toBeGreaterThanOrEqual(bandStart);
  expect(marker).toBeLessThanOrEqual(bandEnd);
});

it('puts a value just below the range visibly before the band', () => {
  const { bandStart, marker } = computeRangeLayout(14.99, 15, 150);

  expect(bandStart - marker).toBeGreaterThan(0.02);
});

it('keeps an extreme value on the bar, beyond a moderate one', () => {
  const [moderate, extreme] = [50, 5000].map(
    value => computeRangeLayout(value, null, 40).marker,
  );

  expect(extreme).toBeGreaterThan(moderate);
  expect(extreme).toBeLessThan(1);
});
