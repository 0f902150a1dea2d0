import { useState } from 'react';

// In list heights: the visible rows, and a quarter of their height before and after them.
const WINDOW_SIZE = 1.5;
const FRAME_MS = 16;
// Enough of the shortest rows to fill a screen before any row is measured.
const INITIAL_ROW_COUNT = 12;

/**
 * Returns the props that limit a FlatList to the rows on screen. Space its rows with padding,
 * not `gap`: when the window ends between two rows, the list renders every following row.
 */
export function useListWindow(initialRowCount = INITIAL_ROW_COUNT) {
  const [isMeasured, setIsMeasured] = useState(false);

  return {
    testID: 'list',
    windowSize: WINDOW_SIZE,
    updateCellsBatchingPeriod: FRAME_MS,
    scrollEventThrottle: FRAME_MS,
    // A list never unmounts its initial rows, so only the first one keeps that status.
    initialNumToRender: isMeasured ? 1 : initialRowCount,
    onContentSizeChange: () => setIsMeasured(true),
  };
}
