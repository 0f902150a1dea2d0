import { groupBy } from '../../utils/groupBy';
import { isNotable } from '../../utils/results';

const compareRanks = (left, right) => left.rank - right.rank;

/**
 * Splits results into those that await a check, those that stand out (the most important
 * first) and the rest as `[panel, results]` pairs.
 */
export function groupResults(results) {
  const certainResults = results.filter(result => !result.reviewReason);
  return {
    uncertain: results.filter(result => result.reviewReason),
    notable: certainResults.filter(isNotable).sort(compareRanks),
    panels: groupBy(
      certainResults.filter(result => !isNotable(result)),
      result => result.panelName ?? result.panel,
    ),
  };
}

const isKeyChange = result => isNotable(result) || result.change.isBackInRange;

function getRelativeChange({ change: { delta, previousValue } }) {
  return delta === null
    ? 0
    : Math.abs(delta / (Number(previousValue) || delta));
}

/** Returns the numbers that rose, fell or are not comparable: those that matter first, then by relative size. */
export function listChangedResults(results) {
  return results
    .filter(
      ({ isPrimary, value, change }) =>
        isPrimary &&
        value !== null &&
        change &&
        change.direction !== 'unchanged',
    )
    .sort(
      (left, right) =>
        isKeyChange(right) - isKeyChange(left) ||
        getRelativeChange(right) - getRelativeChange(left),
    );
}
