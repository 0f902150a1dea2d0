import { groupBy } from '../../utils/groupBy';

const isOutsideRange = ({ flag }) => flag === 'low' || flag === 'high';
const isToDiscuss = ({ flag }) => flag === 'discuss';

/**
 * Splits results into those that await a check, those that stand out (outside the range
 * first) and the rest as `[panel, results]` pairs.
 */
export function groupResults(results) {
  const certainResults = results.filter(result => !result.reviewReason);
  const otherResults = certainResults.filter(
    result => !isOutsideRange(result) && !isToDiscuss(result),
  );
  return {
    uncertain: results.filter(result => result.reviewReason),
    notable: [
      ...certainResults.filter(isOutsideRange),
      ...certainResults.filter(isToDiscuss),
    ],
    panels: groupBy(otherResults, result => result.panel),
  };
}
