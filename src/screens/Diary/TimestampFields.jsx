import { useTranslation } from 'react-i18next';
import FormDateField from '../../components/form/FormDateField';
import { useFormat } from '../../hooks/useFormat';
import { containsDate, getToday } from '../../utils/dates';
import { joinTimestamp } from '../../utils/timestamps';
import { formatDateRange, validatePastDate } from './dateRanges';

/** The fields `date` and `time`, which start from `initialTimestamp`. `dateRange` limits the date. */
export default function TimestampFields({
  control,
  initialTimestamp,
  dateRange,
}) {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormat();

  const isFuture = values =>
    Date.parse(joinTimestamp(values, initialTimestamp)) > Date.now();

  const dateRules = {
    deps: 'time',
    validate: {
      // An entry from further east may be dated tomorrow and still be in the past.
      past: (date, values) => !isFuture(values) || validatePastDate(date, t),
      range: date =>
        !dateRange ||
        containsDate(dateRange, date) ||
        t('outsideRange', { range: formatDateRange(dateRange, t, formatDate) }),
    },
  };
  const timeRules = {
    validate: (_time, values) =>
      values.date > getToday() || !isFuture(values) || t('futureTime'),
  };

  return (
    <>
      <FormDateField
        control={control}
        name="date"
        label={t('date')}
        minimumDate={dateRange?.startDate}
        maximumDate={dateRange?.endDate ?? getToday()}
        rules={dateRules}
      />
      <FormDateField
        mode="time"
        control={control}
        name="time"
        label={t('time')}
        maximumDate={null}
        rules={timeRules}
      />
    </>
  );
}
