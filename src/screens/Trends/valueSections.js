import { groupBy } from '../../utils/groupBy';
import { isNotable } from '../../utils/results';

const getLatest = history => history[0].result;

const foldText = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Matches every word of `query` against the name, the panel, the code and each name that a lab printed. */
function matchesQuery(history, query) {
  const { displayName, panelName, analyteCode } = getLatest(history);
  const printedNames = new Set(history.map(entry => entry.result.printedName));
  const text = foldText(
    [displayName, panelName, analyteCode, ...printedNames].join(' '),
  );
  return foldText(query)
    .split(/\s+/)
    .every(word => text.includes(word));
}

/** Returns the histories that match `query`: those that stand out, then `[panelName, histories]` pairs by name. */
export function groupHistories(histories, query, locale) {
  const { compare } = new Intl.Collator(locale);
  const matches = histories
    .filter(history => matchesQuery(history, query))
    .sort((left, right) =>
      compare(getLatest(left).displayName, getLatest(right).displayName),
    );
  const panels = groupBy(
    matches.filter(history => !isNotable(getLatest(history))),
    history => getLatest(history).panelName,
  );
  return {
    notable: matches
      .filter(history => isNotable(getLatest(history)))
      .sort((left, right) => getLatest(left).rank - getLatest(right).rank),
    panels: panels.sort(
      ([left], [right]) =>
        (left === null) - (right === null) || compare(left, right),
    ),
  };
}
