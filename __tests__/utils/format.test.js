import { createFormat, joinCaptionParts } from '../../src/utils/format';
import { parseDecimal } from '../../src/utils/numbers';

it.each([
  ['en', '4.30', '4.30'],
  ['de', '4.30', '4,30'],
  ['uk', '250000', '250000'],
])(
  'keeps the printed digits in %s: %s is %s',
  (language, decimal, expected) => {
    expect(createFormat(language).formatDecimal(decimal)).toBe(expected);
  },
);

it.each([
  ['en', '1 January 2026'],
  ['es', '1 de enero de 2026'],
  ['de', '1. Januar 2026'],
])(
  'formats a calendar date in %s without shifting it',
  (language, expected) => {
    expect(createFormat(language).formatDate('2026-01-01')).toBe(expected);
  },
);

it('leaves the year suffix out of an abbreviated Ukrainian date', () => {
  expect(createFormat('uk').formatDate('2026-01-01', 'short')).toBe(
    '1 січ. 2026',
  );
});

it.each([
  ['37,5', 37.5],
  [' 37.5 ', 37.5],
  ['−2', -2],
  ['', null],
  ['1,2,3', null],
  ['1e3', null],
  ['12 000', null],
])('parses %j as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('keeps a short part of a caption on one line', () => {
  expect(joinCaptionParts(['9 Jun 2026', null, '5 days'])).toBe(
    '9\u00a0Jun\u00a02026 · 5\u00a0days',
  );
});

it('lets a long part of a caption wrap', () => {
  const dateRange = '5 Dec 2026 – 1 Jan 2027';
  expect(joinCaptionParts([dateRange])).toBe(dateRange);
});
