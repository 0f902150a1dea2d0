import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormDateField from '../../components/form/FormDateField';
import FormNumberField from '../../components/form/FormNumberField';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { logPeriod, selectCycleAnalysis } from '../../store/diary/cycle';
import { getToday, shiftDate } from '../../utils/dates';
import { parseDecimal } from '../../utils/numbers';
import { validatePastDate } from '../Diary/dateRanges';
import RecordFormScreen from '../Diary/RecordFormScreen';

const DEFAULT_DAY_COUNT = 5;
const MAX_DAY_COUNT = 14;

/** Logs a whole period at once. The picker opens at `initialDate`; `labDate` says which period is needed. */
export default function LogPeriodScreen({ route }) {
  const { t } = useTranslation('cycle');
  const { formatDate } = useFormat();
  const dispatch = useDispatch();
  const { labDate, initialDate = labDate } = route.params ?? {};
  const { averagePeriodDays } = useSelector(selectCycleAnalysis);
  const form = useForm({
    defaultValues: {
      startDate: initialDate ? null : getToday(),
      dayCount: String(
        Math.min(averagePeriodDays ?? DEFAULT_DAY_COUNT, MAX_DAY_COUNT),
      ),
    },
  });

  const saveValues = ({ startDate, dayCount }) => {
    const lastDate = shiftDate(startDate, parseDecimal(dayCount) - 1);
    dispatch(
      logPeriod({
        startDate,
        endDate: lastDate < getToday() ? lastDate : getToday(),
      }),
    );
  };

  return (
    <RecordFormScreen
      title={t('logPeriod.title')}
      form={form}
      onSave={saveValues}
    >
      <Text color="muted">
        {labDate
          ? t('logPeriod.beforeTest', { date: formatDate(labDate) })
          : t('logPeriod.description')}
      </Text>
      <FormDateField
        control={form.control}
        name="startDate"
        label={t('logPeriod.firstDay')}
        initialDate={initialDate}
        rules={{ validate: date => validatePastDate(date, t) }}
      />
      <FormNumberField
        isRequired
        isInteger
        control={form.control}
        name="dayCount"
        label={t('logPeriod.dayCount')}
        hint={t('logPeriod.hint')}
        min={1}
        max={MAX_DAY_COUNT}
      />
    </RecordFormScreen>
  );
}
