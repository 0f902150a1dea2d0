import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import { MINUTES_PER_HOUR } from '../../utils/diaryUnits';

/**
 * Each tracker has either a fixed `unit` or the `unitName` of a preference.
 * `lineColors` are the colour tokens of v1 and v2.
 */
export const TRACKERS = {
  bp: {
    icon: HeartPulse,
    gradient: 'rose',
    tone: 'cycle',
    lineColors: ['cycle', 'discuss'],
    unit: 'mmHg',
  },
  glucose: {
    icon: Droplet,
    gradient: 'brand',
    tone: 'primary',
    lineColors: ['primary'],
    unitName: 'glucoseUnit',
  },
  weight: {
    icon: Scale,
    gradient: 'blue',
    tone: 'discuss',
    lineColors: ['discuss'],
    unitName: 'weightUnit',
  },
  sleep: {
    icon: Moon,
    gradient: 'violet',
    tone: 'discuss',
    lineColors: ['discuss'],
    unit: 'min',
  },
};

export function splitMinutes(totalMinutes) {
  const rounded = Math.round(totalMinutes);
  return {
    hours: Math.floor(rounded / MINUTES_PER_HOUR),
    minutes: rounded % MINUTES_PER_HOUR,
  };
}
