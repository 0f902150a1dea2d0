import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsScreenReaderEnabled } from '../store/device';

// In list heights: the visible rows, and a quarter of their height before and after them.
const WINDOW_SIZE = 1.5;
// FlatList's default. A screen reader moves only to a row or heading that is mounted.
const SCREEN_READER_WINDOW_SIZE = 21;
const FRAME_MS = 16;
// Enough of the shortest rows to fill a screen before any row is measured.
const INITIAL_ROW_COUNT = 12;

/**
 * Returns the props that limit a FlatList to the rows on screen. Space its rows with padding,
 * not `gap`: when the window ends between two rows, the list renders every following row.
 */
export function useListWindow(initialRowCount = INITIAL_ROW_COUNT) {
  const [isMeasured, setIsMeasured] = useState(false);
  const isScreenReaderEnabled = useSelector(selectIsScreenReaderEnabled);

  return {
    testID: 'list',
    windowSize: isScreenReaderEnabled ? SCREEN_READER_WINDOW_SIZE : WINDOW_SIZE,
    updateCellsBatchingPeriod: FRAME_MS,
    scrollEventThrottle: FRAME_MS,
    // A list never unmounts its initial rows, so only the first one keeps that status.
    initialNumToRender: isMeasured ? 1 : initialRowCount,
    onContentSizeChange: () => setIsMeasured(true),
  };
}
