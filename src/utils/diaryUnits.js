/** A value in the base unit of its quantity is `value * factor + offset`. */
const UNITS = {
  'mmol/L': { factor: 1, decimalCount: 1 },
  'mg/dL': { factor: 1 / 18.016, decimalCount: 0 },
  kg: { factor: 1, decimalCount: 1 },
  lb: { factor: 0.45359237, decimalCount: 1 },
  '°C': { factor: 1, decimalCount: 1 },
  '°F': { factor: 5 / 9, offset: -160 / 9, decimalCount: 1 },
  mmHg: { factor: 1, decimalCount: 0 },
  min: { factor: 1, decimalCount: 0 },
};

export const CELSIUS = '°C';
export const MINUTES_PER_HOUR = 60;

// Enough for a Fahrenheit reading to survive being stored in Celsius.
const CONVERSION_DECIMAL_COUNT = 3;

export function convertUnit(value, fromUnit, toUnit) {
  if (fromUnit === toUnit) {
    return value;
  }
  const { factor: fromFactor, offset: fromOffset = 0 } = UNITS[fromUnit];
  const { factor: toFactor, offset: toOffset = 0 } = UNITS[toUnit];
  const converted = (value * fromFactor + fromOffset - toOffset) / toFactor;
  return Number(converted.toFixed(CONVERSION_DECIMAL_COUNT));
}

/** Returns a decimal string with the precision that home devices show for `unit`. */
export const roundForUnit = (value, unit) =>
  value.toFixed(UNITS[unit].decimalCount);
