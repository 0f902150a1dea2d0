import { useState } from 'react';
import { useSelector } from 'react-redux';

/** Returns the record as it was when its form opened, so that a sync or a deletion cannot change the form. */
export function useEditedRecord(selectRecord) {
  return useState(useSelector(selectRecord))[0];
}
