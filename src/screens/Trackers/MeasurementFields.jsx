import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { enums, limits } from '../../api/generated/limits';
import Columns from '../../components/Columns';
import ChoiceChips from '../../components/form/ChoiceChips';
import FormNumberField from '../../components/form/FormNumberField';
import { MINUTES_PER_HOUR } from '../../utils/diaryUnits';
import { parseDecimal } from '../../utils/numbers';
import UnitSelector from '../Diary/UnitSelector';
import { getSleepMinutes } from './trackerForm';
import { TRACKERS } from './trackers';

const LIMITS = limits.TrackerEntryInput;

const toBounds = ({ minimum, maximum }) => ({ min: minimum, max: maximum });

function BloodPressureFields({ control, unit, isNew }) {
  const { t } = useTranslation('trackers');
  const sharedProps = {
    control,
    isInteger: true,
    isRequired: true,
  };

  const validateDiastolic = (diastolic, { v1 }) =>
    diastolic < (parseDecimal(v1) ?? Infinity) || t('bp.diastolicTooHigh');

  return (
    <>
      <Columns>
        <FormNumberField
          {...sharedProps}
          {...toBounds(LIMITS.v1.byKind.bp[unit])}
          autoFocus={isNew}
          name="v1"
          label={t('bp.systolic')}
          hint={t(`diary:units.${unit}`)}
        />
        <FormNumberField
          {...sharedProps}
          {...toBounds(LIMITS.v2)}
          name="v2"
          label={t('bp.diastolic')}
          hint={t(`diary:units.${unit}`)}
          validate={validateDiastolic}
        />
      </Columns>
      <FormNumberField
        {...toBounds(LIMITS.pulse)}
        isInteger
        control={control}
        name="pulse"
        label={t('bp.pulse')}
        suffix={t('bp.perMinute')}
      />
    </>
  );
}

function SleepFields({ control, unit, isNew }) {
  const { t } = useTranslation('trackers');
  const { minimum, maximum } = LIMITS.v1.byKind.sleep[unit];

  const validateDuration = (_hours, values) => {
    const duration = getSleepMinutes(values);
    return (
      (duration >= minimum && duration <= maximum) || t('sleep.invalidDuration')
    );
  };

  return (
    <Columns>
      <FormNumberField
        isRequired
        autoFocus={isNew}
        control={control}
        name="hours"
        label={t('sleep.hours')}
        min={0}
        max={maximum / MINUTES_PER_HOUR}
        validate={validateDuration}
      />
      <FormNumberField
        isInteger
        control={control}
        name="minutes"
        label={t('sleep.minutes')}
        min={0}
        max={MINUTES_PER_HOUR - 1}
      />
    </Columns>
  );
}

function QuantityFields({ kind, control, unit, isNew }) {
  const { t } = useTranslation('trackers');

  return (
    <>
      <FormNumberField
        {...toBounds(LIMITS.v1.byKind[kind][unit])}
        isRequired
        autoFocus={isNew}
        control={control}
        name="v1"
        label={t(`${kind}.title`)}
        suffix={t(`diary:units.${unit}`)}
      />
      {isNew && (
        <UnitSelector name={TRACKERS[kind].unitName} label={t('diary:unit')} />
      )}
    </>
  );
}

function GlucoseFields(props) {
  const { t } = useTranslation('trackers');
  const { field } = useController({
    control: props.control,
    name: 'mealContext',
  });

  return (
    <>
      <QuantityFields {...props} />
      <ChoiceChips
        label={t('mealContext.label')}
        options={enums.MealContext.map(value => ({
          value,
          label: t(`mealContext.${value}`),
        }))}
        value={field.value}
        onChange={value => field.onChange(value === field.value ? null : value)}
      />
    </>
  );
}

const FIELDS_BY_KIND = {
  bp: BloodPressureFields,
  glucose: GlucoseFields,
  weight: QuantityFields,
  sleep: SleepFields,
};

/** The fields of a tracker `kind`, with the server's limits for `unit`. */
export default function MeasurementFields(props) {
  const Fields = FIELDS_BY_KIND[props.kind];
  return <Fields {...props} />;
}
