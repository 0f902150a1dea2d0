import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectUnit } from '../../store/diary/units';
import { roundForUnit } from '../../utils/diaryUnits';
import { splitMinutes, TRACKERS } from './trackers';

/** Returns the user's unit for a tracker, and the wording of a reading's `values` in it. */
export function useTrackerFormat(kind) {
  const { t } = useTranslation('trackers');
  const { formatDecimal } = useFormat();
  const unit = useSelector(
    state => TRACKERS[kind].unit ?? selectUnit(state, TRACKERS[kind].unitName),
  );

  return useMemo(() => {
    const unitLabel = t(`diary:units.${unit}`);
    // The text before the unit: "118/76", or "7 h 20" before "min".
    const formatFigure = values =>
      kind === 'sleep'
        ? t('hoursAndMinutes', splitMinutes(values[0]))
        : values
            .map(value => formatDecimal(roundForUnit(value, unit)))
            .join('/');

    return {
      unit,
      unitLabel,
      formatFigure,
      formatValues: values => `${formatFigure(values)} ${unitLabel}`,
    };
  }, [kind, unit, t, formatDecimal]);
}
