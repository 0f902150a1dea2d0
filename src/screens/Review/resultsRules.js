// Each function returns the translation key of a problem, or null.
import { limits } from '../../api/generated/limits';
import { getToday } from '../../utils/dates';
import { normalizeDecimal } from '../../utils/numbers';
import { isKeptRow, parseNumericResult } from './resultsForm';

const SERVER_NUMBER_PATTERN = new RegExp(`${limits.ValueInput.value.pattern}$`);
const THOUSANDS_PATTERN = /(?:^|[^\d.,])[1-9]\d{0,2}([.,])\d{3}\s*$/;

function findNumberProblem(text, decimal, decimalSeparator) {
  if (decimal === null || !SERVER_NUMBER_PATTERN.test(decimal)) {
    return 'common:validation.number';
  }
  // "250,000" in English and "250.000" in German would otherwise be saved as 250.
  const separator = THOUSANDS_PATTERN.exec(text)?.[1];
  return separator && separator !== decimalSeparator
    ? 'review:errors.thousands'
    : null;
}

function findResultProblem({ result, isText }, decimalSeparator) {
  if (!result.trim()) {
    return 'review:errors.resultRequired';
  }
  const numericResult = parseNumericResult(result);
  if (isText && !numericResult) {
    return null;
  }
  return findNumberProblem(
    result,
    numericResult?.value ?? null,
    decimalSeparator,
  );
}

function findBoundProblem(text, decimalSeparator) {
  return text.trim()
    ? findNumberProblem(text, normalizeDecimal(text), decimalSeparator)
    : null;
}

function findOrderProblem({ refLow, refHigh }) {
  const [low, high] = [refLow, refHigh].map(normalizeDecimal);
  return low !== null && high !== null && Number(low) > Number(high)
    ? 'review:errors.rangeOrder'
    : null;
}

function findDateProblem(labDate) {
  if (!labDate) {
    return 'common:validation.dateRequired';
  }
  return labDate > getToday() ? 'common:validation.futureDate' : null;
}

/** Returns the problem of each invalid field of a row, by field name. */
export function findRowProblems(row, decimalSeparator) {
  const problems = {
    name: row.name.trim() ? null : 'review:errors.nameRequired',
    result: findResultProblem(row, decimalSeparator),
    refLow: findBoundProblem(row.refLow, decimalSeparator),
    refHigh:
      findBoundProblem(row.refHigh, decimalSeparator) ?? findOrderProblem(row),
  };
  return isKeptRow(row)
    ? Object.fromEntries(Object.entries(problems).filter(([, key]) => key))
    : {};
}

/** Returns a react-hook-form resolver. Field rules would skip the rows that are collapsed. */
export function createResultsResolver(t, decimalSeparator) {
  const toError = key => ({
    type: 'validate',
    message: t(key, { separator: decimalSeparator }),
  });

  return values => {
    const errors = {};
    const dateProblem = findDateProblem(values.labDate);
    if (dateProblem) {
      errors.labDate = toError(dateProblem);
    }
    values.rows.forEach((row, index) => {
      for (const [field, key] of Object.entries(
        findRowProblems(row, decimalSeparator),
      )) {
        errors.rows ??= [];
        errors.rows[index] = { ...errors.rows[index], [field]: toError(key) };
      }
    });
    return { values: Object.keys(errors).length > 0 ? {} : values, errors };
  };
}
