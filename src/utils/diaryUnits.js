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
const TYPED_DECIMAL_COUNT = 2;
const ROUNDING_EPSILON = 1e-9;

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
export function roundForUnit(value, unit) {
  const { decimalCount } = UNITS[unit];
  // toFixed alone gives 72.3 for 72.35, whose binary value is slightly lower.
  return (value + ROUNDING_EPSILON).toFixed(decimalCount);
}

/** Like `roundForUnit`, but keeps a second decimal, which thermometers and baby scales show. */
export function roundTypedValue(value, unit) {
  const rounded = roundForUnit(value, unit);
  const precise = Number(value.toFixed(TYPED_DECIMAL_COUNT));
  return Number(rounded) === precise ? rounded : String(precise);
}

/** A reading typed in °C is stored with at most two decimals; any other is shown with one. */
export function roundTemperature(temperatureC, unit) {
  const isTypedInUnit =
    unit === CELSIUS &&
    Number(temperatureC.toFixed(TYPED_DECIMAL_COUNT)) === temperatureC;
  return isTypedInUnit
    ? roundTypedValue(temperatureC, unit)
    : roundForUnit(convertUnit(temperatureC, CELSIUS, unit), unit);
}
