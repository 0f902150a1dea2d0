import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectUnit } from '../../store/diary/units';
import { CELSIUS, convertUnit, roundTemperature } from '../../utils/diaryUnits';
import { toWallClock } from '../../utils/timestamps';
import { formatSymptom } from '../Diary/symptoms';
import { getDayNumber } from './episodes';

/** Returns the wording of illness entries in the user's language and temperature unit. */
export function useIllnessFormat() {
  const { t } = useTranslation('illness');
  const { formatDate, formatDecimal } = useFormat();
  const unit = useSelector(state => selectUnit(state, 'temperatureUnit'));

  return useMemo(() => {
    const toUserUnit = temperatureC => convertUnit(temperatureC, CELSIUS, unit);
    const formatDegrees = temperatureC =>
      formatDecimal(roundTemperature(temperatureC, unit));

    return {
      unit,
      toUserUnit,
      formatDegrees,
      formatTemperature: temperatureC =>
        `${formatDegrees(temperatureC)}\u00A0${unit}`,
      formatTime: ({ at }) => formatDate(toWallClock(at), 'time'),
      formatSymptoms: symptoms =>
        symptoms.map(symptom => formatSymptom(symptom, t)).join(', '),
      formatDay: (episode, date) =>
        `${t('diary:dayNumber', { day: getDayNumber(episode, date) })} · ${formatDate(date, 'dayMonth')}`,
    };
  }, [t, formatDate, formatDecimal, unit]);
}
