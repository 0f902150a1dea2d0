import Annoyed from 'lucide-react-native/icons/annoyed';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import { countDaysBetween } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';
import { getLocalDate } from '../../utils/timestamps';

export const WELLBEING_ICONS = {
  1: Frown,
  2: Annoyed,
  3: Meh,
  4: Smile,
  5: Laugh,
};

export const getDayNumber = (episode, date) =>
  countDaysBetween(episode.startDate, date) + 1;

export const countEpisodeDays = (episode, today) =>
  getDayNumber(episode, episode.endDate ?? today);

export const listMeasuredEntries = entries =>
  entries.filter(entry => entry.temperatureC !== null);

/** Returns null if no entry has a temperature. */
export function getPeakTemperature(entries) {
  const temperatures = listMeasuredEntries(entries).map(
    entry => entry.temperatureC,
  );
  return temperatures.length > 0 ? Math.max(...temperatures) : null;
}

export const groupEntriesByDate = entries =>
  groupBy(entries, entry => getLocalDate(entry.at));
