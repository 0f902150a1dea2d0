import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/device';
import { getToday } from '../utils/dates';

/** Returns today's calendar date, read again whenever the app returns to the foreground. */
export function useToday() {
  useSelector(selectIsForeground);
  return getToday();
}
