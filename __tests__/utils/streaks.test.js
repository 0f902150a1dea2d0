import {
  countCurrentStreak,
  countLongestStreak,
} from '../../src/utils/streaks';

const DONE_DATES = new Set([
  '2026-12-30',
  '2026-12-31',
  '2027-01-01',
  '2027-01-08',
  '2027-01-09',
]);

it('counts today in the streak once it is done', () => {
  expect(countCurrentStreak(DONE_DATES, '2027-01-09')).toBe(2);
});

it('keeps the streak while today is still open', () => {
  expect(countCurrentStreak(DONE_DATES, '2027-01-10')).toBe(2);
});

it('ends the streak after a missed day', () => {
  expect(countCurrentStreak(DONE_DATES, '2027-01-11')).toBe(0);
});

it('finds the longest streak across a year boundary', () => {
  expect(countLongestStreak(DONE_DATES)).toBe(3);
});
