export const CLEAR_GROUP_KEY = 'clearGroup';

/**
 * Orders the editor's list: uncertain rows, then the rows that were read clearly (behind a
 * group row when `isGrouped`), then added rows. Closed neighbours share one card.
 */
export function buildListItems({ rows, openIndex, isGrouped, isGroupOpen }) {
  const items = rows.map((row, index) => ({
    key: `row:${index}`,
    index,
    isOpen: index === openIndex,
  }));
  const uncertainItems = items.filter(({ index }) => rows[index].reason);
  const clearItems = items.filter(
    ({ index }) => !rows[index].reason && rows[index].valueId,
  );
  const addedItems = items.filter(
    ({ index }) => !rows[index].reason && !rows[index].valueId,
  );
  const hasGroupRow = isGrouped && clearItems.length > 0;

  const orderedItems = [
    ...uncertainItems,
    ...(hasGroupRow
      ? [{ key: CLEAR_GROUP_KEY, rowCount: clearItems.length }]
      : []),
    ...(hasGroupRow && !isGroupOpen
      ? clearItems.filter(item => item.isOpen)
      : clearItems),
    ...addedItems,
  ];
  const isClosedItem = item => item !== undefined && !item.isOpen;
  return orderedItems.map((item, position) => ({
    ...item,
    isFirst: !isClosedItem(orderedItems[position - 1]),
    isLast: !isClosedItem(orderedItems[position + 1]),
  }));
}
