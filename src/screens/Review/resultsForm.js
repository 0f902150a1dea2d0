// Converts between a report, the editor's form values and the API's `ResultsInput`.
import { normalizeDecimal } from '../../utils/numbers';
import { formatResult } from '../../utils/results';

const COMPARATORS = {
  '<': '<',
  '<=': '<=',
  '≤': '<=',
  '>': '>',
  '>=': '>=',
  '≥': '>=',
};
const RESULT_PATTERN = /^(<=|>=|[<>≤≥])?(.*)$/s;

export const BLANK_ROW = {
  valueId: null,
  lineIndex: null,
  // A RowReviewReason, 'unread_line' or null.
  reason: null,
  name: '',
  analyteCode: null,
  result: '',
  unit: '',
  refLow: '',
  refHigh: '',
  // Whether `result` may be words, and the fields use the full keyboard.
  isText: false,
  isRemoved: false,
};

/** Returns `{ value, comparator }` for text such as "4,30" or "< 0.5", otherwise null. */
export function parseNumericResult(text) {
  const [, symbol, number] = RESULT_PATTERN.exec(text.trim());
  const value = normalizeDecimal(number);
  return value === null
    ? null
    : { value, comparator: COMPARATORS[symbol] ?? null };
}

function createValueRow(value, formatDecimal) {
  const formatBound = bound => (bound === null ? '' : formatDecimal(bound));
  return {
    ...BLANK_ROW,
    valueId: value.id,
    reason: value.reviewReason,
    name: value.printedName,
    result: formatResult(value, formatDecimal),
    unit: value.unit,
    refLow: formatBound(value.refLow),
    refHigh: formatBound(value.refHigh),
    isText: value.value === null || value.comparator !== null,
  };
}

/** The row has no result, so saving requires the user to complete it or leave it out. */
function createUnreadLineRow({ text }, lineIndex) {
  const [name] = text.split(/\s+[<>≤≥]?\d/);
  return { ...BLANK_ROW, lineIndex, reason: 'unread_line', name: name.trim() };
}

/** `report` is undefined for results that are entered without a file. */
export function createFormValues(report, formatDecimal) {
  const rows = [
    ...(report?.values ?? []).map(value =>
      createValueRow(value, formatDecimal),
    ),
    ...(report?.unreadLines ?? []).map(createUnreadLineRow),
  ];
  return {
    labDate: report?.labDate ?? null,
    labName: report?.labName ?? '',
    rows: rows.length > 0 ? rows : [BLANK_ROW],
  };
}

/** A row that was added and left empty is not a result. */
export function isKeptRow(row) {
  const isBlank = [
    row.name,
    row.result,
    row.unit,
    row.refLow,
    row.refHigh,
  ].every(text => !text.trim());
  return (
    !row.isRemoved && (row.valueId !== null || row.reason !== null || !isBlank)
  );
}

function toValueInput(row) {
  return {
    id: row.valueId,
    name: row.name.trim(),
    analyteCode: row.analyteCode,
    ...(parseNumericResult(row.result) ?? { textValue: row.result.trim() }),
    unit: row.unit.trim(),
    refLow: normalizeDecimal(row.refLow),
    refHigh: normalizeDecimal(row.refHigh),
  };
}

export function toResultsInput({ labDate, labName, rows }) {
  return {
    labDate,
    labName: labName.trim() || null,
    values: rows.filter(isKeptRow).map(toValueInput),
  };
}
