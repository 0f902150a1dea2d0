import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../components/form/FormDateField';
import SegmentedControl from '../../components/SegmentedControl';
import { getToday } from '../../utils/dates';
import { validatePastDate } from './dateRanges';

/**
 * The fields `startDate` and `endDate`, which is null while the range is open.
 * `validateStart` and `validateEnd` add a rule each, and return true or a message.
 */
export default function DateRangeFields({
  form,
  validateStart = () => true,
  validateEnd = () => true,
}) {
  const { t } = useTranslation('diary');
  const { control, setValue } = form;
  const endDate = useWatch({ control, name: 'endDate' });

  const startRules = {
    validate: {
      past: date => validatePastDate(date, t),
      custom: validateStart,
    },
  };
  const endRules = {
    validate: {
      past: date => date === null || validatePastDate(date, t),
      order: (date, { startDate }) =>
        date === null || date >= startDate || t('range.endBeforeStart'),
      custom: date => date === null || validateEnd(date),
    },
  };

  return (
    <>
      <FormDateField
        control={control}
        name="startDate"
        label={t('range.start')}
        rules={startRules}
      />
      <SegmentedControl
        label={t('range.status')}
        options={[
          { value: false, label: t('range.ongoing') },
          { value: true, label: t('range.ended') },
        ]}
        value={endDate !== null}
        onChange={hasEnded =>
          setValue('endDate', hasEnded ? (endDate ?? getToday()) : null, {
            shouldDirty: true,
          })
        }
      />
      {endDate !== null && (
        <FormDateField
          control={control}
          name="endDate"
          label={t('range.end')}
          rules={endRules}
        />
      )}
    </>
  );
}
