import { convertUnit, roundForUnit } from '../../src/utils/diaryUnits';

it.each([
  [5.5, 'mmol/L', 'mg/dL', '99'],
  [126, 'mg/dL', 'mmol/L', '7.0'],
  [64.3, 'kg', 'lb', '141.8'],
  [38, '°C', '°F', '100.4'],
])('shows %d %s in %s as %s', (value, fromUnit, toUnit, expected) => {
  expect(roundForUnit(convertUnit(value, fromUnit, toUnit), toUnit)).toBe(
    expected,
  );
});

it('returns each Fahrenheit reading unchanged from Celsius storage', () => {
  const readings = Array.from({ length: 163 }, (_, index) =>
    (93.2 + index / 10).toFixed(1),
  );
  const toCelsius = reading => convertUnit(Number(reading), '°F', '°C');

  expect(
    readings
      .map(toCelsius)
      .map(celsius => roundForUnit(convertUnit(celsius, '°C', '°F'), '°F')),
  ).toEqual(readings);
});

it('rounds a half up although its binary value is below it', () => {
  expect(roundForUnit(72.35, 'kg')).toBe('72.4');
});
