import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { BLANK_ROW } from './resultsForm';

/**
 * Tracks which row is open and which uncertain rows have not been seen. A removed row stays
 * in the form, so that indexes are stable and the removal can be undone.
 */
export function useRowEditing({ control, setValue, clearErrors }) {
  const { fields: rows, append } = useFieldArray({ control, name: 'rows' });
  const [openIndex, setOpenIndex] = useState(() =>
    rows.findIndex(row => row.reason || !row.valueId),
  );
  const [seenIndexes, setSeenIndexes] = useState([openIndex]);
  const [scrollRequest, setScrollRequest] = useState(null);
  const uncheckedIndexes = rows.flatMap((row, index) =>
    row.reason && !seenIndexes.includes(index) ? [index] : [],
  );

  const showRow = index => {
    setOpenIndex(index);
    setSeenIndexes([...seenIndexes, index]);
    setScrollRequest({ target: 'openRow' });
  };

  const setIsRemoved = (index, isRemoved) =>
    setValue(`rows.${index}.isRemoved`, isRemoved, { shouldDirty: true });

  return {
    rows,
    openIndex,
    uncheckedIndexes,
    scrollRequest,

    scrollToTop: () => setScrollRequest({ target: 'top' }),

    /** Also restores a removed row. */
    openRow(index) {
      setIsRemoved(index, false);
      showRow(index);
    },

    addRow() {
      append(BLANK_ROW, { shouldFocus: false });
      showRow(rows.length);
    },

    removeRow(index) {
      setIsRemoved(index, true);
      clearErrors(`rows.${index}`);
      showRow(uncheckedIndexes[0] ?? -1);
    },
  };
}
