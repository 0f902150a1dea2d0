import {
  BLANK_ROW,
  createFormValues,
  toResultsInput,
} from '../../../src/screens/Review/resultsForm';
import { findRowProblems } from '../../../src/screens/Review/resultsRules';
import { createFormat } from '../../../src/utils/format';
import { buildReport, buildValue } from '../../support/fixtures';

const { formatDecimal } = createFormat('de');

const buildRow = overrides => ({
  ...BLANK_ROW,
  name: 'Potassium',
  result: '4.3',
  ...overrides,
});

describe('conversion', () => {
  it.each([
    { value: '4.30', comparator: null, refLow: '3.50', refHigh: '5.1' },
    { value: '0.5', comparator: '<=', refLow: null, refHigh: '5' },
    { value: '-2.5', comparator: null, refLow: '-3', refHigh: '3' },
  ])('returns the untouched number %j unchanged', fields => {
    const formValues = createFormValues(
      buildReport({ values: [buildValue(fields)] }),
      formatDecimal,
    );

    expect(toResultsInput(formValues).values[0]).toMatchObject(fields);
  });

  it('keeps an interval as text', () => {
    const value = buildValue({ value: null, textValue: '2-3' });
    const [input] = toResultsInput(
      createFormValues(buildReport({ values: [value] }), formatDecimal),
    ).values;

    expect(input.textValue).toBe('2-3');
    expect(input).not.toHaveProperty('value');
  });

  it('takes only the name from an unread line', () => {
    const report = buildReport({
      values: [],
      unreadLines: [{ text: 'Vitamin B12 4?1 pg/mL' }],
    });

    expect(createFormValues(report, formatDecimal).rows[0]).toMatchObject({
      name: 'Vitamin B12',
      result: '',
    });
  });

  it('drops removed rows and rows that were added but left blank', () => {
    const rows = [buildRow(), buildRow({ isRemoved: true }), BLANK_ROW];

    expect(
      toResultsInput({ labDate: '2026-01-01', labName: '', rows }).values,
    ).toHaveLength(1);
  });
});

describe('validation', () => {
  it.each([
    [{ result: '4,3' }, '.'],
    [{ result: '1.025' }, '.'],
    [{ result: '0.125' }, ','],
    [{ result: '< 0.5' }, '.'],
    [{ result: 'negative', isText: true }, '.'],
    [{ result: '', isRemoved: true }, '.'],
  ])('accepts %j with the separator %j', (fields, separator) => {
    expect(findRowProblems(buildRow(fields), separator)).toEqual({});
  });

  it.each([
    [{ name: ' ' }, '.', { name: 'review:errors.nameRequired' }],
    [{ result: '' }, '.', { result: 'review:errors.resultRequired' }],
    [{ result: '4..3' }, '.', { result: 'common:validation.number' }],
    [{ result: '1234567890123' }, '.', { result: 'common:validation.number' }],
    [{ result: '250,000' }, '.', { result: 'review:errors.thousands' }],
    [{ refHigh: '250.000' }, ',', { refHigh: 'review:errors.thousands' }],
    [
      { refLow: '5', refHigh: '3,5' },
      '.',
      { refHigh: 'review:errors.rangeOrder' },
    ],
  ])('rejects %j with the separator %j', (fields, separator, expected) => {
    expect(findRowProblems(buildRow(fields), separator)).toEqual(expected);
  });
});
