import { useEffect, useRef } from 'react';
import { FIRST_ROW_INDEX } from '../../components/ScreenList';

// Lets newly rendered rows be measured before the list scrolls.
const SCROLL_DELAY_MS = 100;

/** Returns the props of a ScreenList that follows the `scrollRequest` of `useRowEditing`. */
export function useScrollRequest(scrollRequest, openPosition) {
  const listRef = useRef(null);
  const timerRef = useRef(null);

  useEffect(() => {
    const scrollToTarget = () => {
      if (scrollRequest?.target === 'top') {
        listRef.current.scrollToOffset({ offset: 0 });
      } else if (scrollRequest && openPosition !== -1) {
        scrollToCell(listRef.current, FIRST_ROW_INDEX + openPosition);
      }
    };
    timerRef.current = setTimeout(scrollToTarget, SCROLL_DELAY_MS);
    return () => clearTimeout(timerRef.current);
  }, [scrollRequest, openPosition]);

  // A list scrolls only to a row that it has measured, so it approaches a distant row in steps.
  const approachCell = ({ index, averageItemLength }) => {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    timerRef.current = setTimeout(
      () => scrollToCell(listRef.current, index),
      SCROLL_DELAY_MS,
    );
  };

  return { ref: listRef, onScrollToIndexFailed: approachCell };
}

function scrollToCell(list, index) {
  list.scrollToIndex({ index, viewOffset: 4 });
}
