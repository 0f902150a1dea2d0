import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/device';
import { selectCycleDay, updateCycleDay } from '../../store/diary/cycle';

const SAVE_DELAY_MS = 700;

/**
 * Returns a day's log and a function that changes it. Changes are saved after a pause, on
 * unmount and on leaving the foreground, so that typing makes one edit and not one per letter.
 * Key the caller by its arguments.
 */
export function useCycleDay(profileId, date) {
  const dispatch = useDispatch();
  const savedDay = useSelector(state => selectCycleDay(state, date, profileId));
  const isForeground = useSelector(selectIsForeground);
  const [unsavedChanges, setUnsavedChanges] = useState(null);
  // Kept apart from the saved note, which the server trims while the user may still be typing.
  const [typedNote, setTypedNote] = useState(null);

  const saveChanges = useEffectEvent(() => {
    if (unsavedChanges) {
      dispatch(updateCycleDay(profileId, date, unsavedChanges));
      setUnsavedChanges(null);
    }
  });

  useEffect(() => {
    // The calendar shows the flow, so it should not lag.
    const delayMs = unsavedChanges?.flow ? 0 : SAVE_DELAY_MS;
    const timer = setTimeout(() => saveChanges(), delayMs);
    return () => clearTimeout(timer);
  }, [unsavedChanges]);

  // Timers stop in the background, where the system may kill the app.
  useEffect(() => () => saveChanges(), [isForeground]);

  const changeDay = changes => {
    setUnsavedChanges(previous => ({ ...previous, ...changes }));
    setTypedNote(previous => changes.note ?? previous);
  };

  return [
    { ...savedDay, ...unsavedChanges, note: typedNote ?? savedDay.note },
    changeDay,
  ];
}
