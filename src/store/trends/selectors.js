import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { groupBy } from '../../utils/groupBy';
import { createCollectionSelectors } from '../records';
import { selectReadyReports } from '../reports/selectors';

const NO_ENTRIES = [];

/** @typedef {{ result: object, report: object }} HistoryEntry */

const { selectAll: selectSummaries } = createCollectionSelectors('summaries');

export const selectOverallSummary = state => selectSummaries(state)[0];

/** The confirmed reports that do not repeat another, newest first. */
export const selectHistoryReports = createSelector(
  [selectReadyReports],
  reports => reports.filter(report => !report.duplicateOfId),
  // Each poll of a pending report would otherwise rebuild the histories of thousands of values.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Two photos of one report can overlap in part, and a result that both show counts once. */
function dropRepeatedResults(entries) {
  const seenKeys = new Set();
  return entries.filter(({ report, result }) => {
    const { analyteCode, comparator, value, textValue, unit } = result;
    const key = [
      report.labDate,
      analyteCode,
      comparator,
      value,
      textValue,
      unit,
    ].join('|');
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    return !isRepeated;
  });
}

/** A Map from each analyte code to its HistoryEntry list, newest first. */
export const selectHistories = createSelector(
  [selectHistoryReports],
  reports => {
    const entries = reports.flatMap(report =>
      report.values
        .filter(result => result.isPrimary)
        .map(result => ({ result, report })),
    );
    return new Map(
      groupBy(dropRepeatedResults(entries), entry => entry.result.analyteCode),
    );
  },
);

export const selectHistory = (state, analyteCode) =>
  selectHistories(state).get(analyteCode) ?? NO_ENTRIES;

/** The histories that the overall summary says to watch, the most important first. */
export const selectWatchedHistories = createSelector(
  [selectOverallSummary, selectHistories],
  (summary, histories) =>
    // A deleted report leaves this device before the regenerated summary arrives.
    (summary?.watchedCodes ?? [])
      .map(code => histories.get(code))
      .filter(Boolean),
);
