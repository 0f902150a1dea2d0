import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectUnit } from '../../store/diary/units';
import { roundForUnit, roundTypedValue } from '../../utils/diaryUnits';
import { toReading } from '../../utils/trackerStats';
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
    const formatFigure = (values, round = roundForUnit) =>
      kind === 'sleep'
        ? t('hoursAndMinutes', splitMinutes(values[0]))
        : values.map(value => formatDecimal(round(value, unit))).join('/');

    // One entry is shown as it was typed, unless it is converted to another unit.
    const formatEntryFigure = entry =>
      formatFigure(
        toReading(entry, unit).values,
        entry.unit === unit ? roundTypedValue : roundForUnit,
      );

    return {
      unit,
      unitLabel,
      formatFigure,
      formatEntryFigure,
      formatValues: values => `${formatFigure(values)} ${unitLabel}`,
    };
  }, [kind, unit, t, formatDecimal]);
}
