import { getCycleStatus, getDayMark } from '../../src/utils/cycleStatus';
import { buildRange, CYCLE_ANALYSIS, TODAY } from '../support/diary';

const getStatus = (today, states = []) =>
  getCycleStatus(CYCLE_ANALYSIS, states, today);
const getMark = (date, flow, today = TODAY) =>
  getDayMark(date, flow, CYCLE_ANALYSIS, today);

it.each([
  ['2027-01-10', { dayNumber: 9, phase: 'follicular', daysUntilNext: 20 }],
  ['2027-01-20', { dayNumber: 19, phase: 'luteal', daysUntilNext: 10 }],
  ['2027-02-01', { dayNumber: 31, phase: undefined, daysUntilNext: -2 }],
])('reads the status of %s from the same analysis', (today, expected) => {
  expect(getStatus(today)).toMatchObject(expected);
});

it('reports an ongoing state instead of a cycle day', () => {
  const pregnancy = { state: 'pregnancy', ...buildRange('2027-01-08', null) };

  expect(getStatus(TODAY, [pregnancy])).toEqual({ state: 'pregnancy' });
});

it.each([
  ['2027-01-06', 'light', 'period'],
  ['2027-01-10', 'light', 'spotting'],
  ['2027-01-14', undefined, 'fertile'],
  ['2027-02-27', undefined, 'predicted'],
  ['2027-01-20', 'none', null],
])('marks %s with flow %s as %s', (date, flow, expectedMark) => {
  expect(getMark(date, flow)).toBe(expectedMark);
});

it('drops later predictions once the period is overdue', () => {
  expect(getMark('2027-02-27', undefined, '2027-02-01')).toBeNull();
});
