import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { limits } from '../../api/generated/limits';
import FormNumberField from '../../components/form/FormNumberField';
import FormTextField from '../../components/form/FormTextField';
import { useTheme } from '../../context/ThemeContext';
import {
  deleteIllnessEntry,
  saveIllnessEntry,
  selectEpisodesById,
  selectIllnessEntries,
  selectIllnessEntriesById,
} from '../../store/diary/illness';
import { CELSIUS, convertUnit } from '../../utils/diaryUnits';
import { parseDecimal } from '../../utils/numbers';
import {
  getCurrentTimestamp,
  getLocalDate,
  joinTimestamp,
  splitTimestamp,
} from '../../utils/timestamps';
import LabelChips from '../Diary/LabelChips';
import RecordFormScreen from '../Diary/RecordFormScreen';
import { formatSymptom, ILLNESS_SYMPTOMS } from '../Diary/symptoms';
import TimestampFields from '../Diary/TimestampFields';
import UnitSelector from '../Diary/UnitSelector';
import { useEditedRecord } from '../Diary/useEditedRecord';
import { useIllnessFormat } from './useIllnessFormat';
import WellbeingField from './WellbeingField';

const LIMITS = limits.IllnessEntryInput;
const SUGGESTED_MEDICATION_COUNT = 8;

/** Now, or noon on the last day of an episode that has ended. */
function getInitialTimestamp({ endDate }) {
  const now = getCurrentTimestamp();
  return endDate && endDate < getLocalDate(now)
    ? joinTimestamp({ date: endDate, time: '12:00' }, now)
    : now;
}

function SymptomFields({ control }) {
  const { t } = useTranslation('illness');
  const { field: symptoms } = useController({ control, name: 'symptoms' });
  const { field: medications } = useController({
    control,
    name: 'medications',
  });
  const entries = useSelector(selectIllnessEntries);
  const recentMedications = [
    ...new Set(entries.flatMap(entry => entry.medications)),
  ];

  return (
    <>
      <LabelChips
        label={t('diary:symptoms.label')}
        addLabel={t('diary:symptoms.add')}
        tone="outside"
        suggestions={ILLNESS_SYMPTOMS}
        getLabel={symptom => formatSymptom(symptom, t)}
        values={symptoms.value}
        onChange={symptoms.onChange}
      />
      <LabelChips
        label={t('medications.label')}
        addLabel={t('medications.add')}
        tone="discuss"
        suggestions={recentMedications.slice(0, SUGGESTED_MEDICATION_COUNT)}
        values={medications.value}
        onChange={medications.onChange}
      />
    </>
  );
}

export default function IllnessEntryScreen({ route }) {
  const { episodeId, entryId } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation('illness');
  const { unit, toUserUnit, formatDegrees } = useIllnessFormat();
  const dispatch = useDispatch();
  const episode = useEditedRecord(
    state => selectEpisodesById(state)[episodeId],
  );
  const entry = useEditedRecord(
    state => selectIllnessEntriesById(state)[entryId],
  );
  const [initialTimestamp] = useState(
    () => entry?.at ?? getInitialTimestamp(episode),
  );
  const form = useForm({
    defaultValues: {
      ...splitTimestamp(initialTimestamp),
      temperature: entry?.temperatureC ? formatDegrees(entry.temperatureC) : '',
      wellbeing: entry?.wellbeing ?? null,
      symptoms: entry?.symptoms ?? [],
      medications: entry?.medications ?? [],
      note: entry?.note ?? '',
    },
  });
  const { control } = form;

  const toStoredTemperature = text => {
    // The field shows a rounded conversion, which must not replace the stored reading.
    if (entry && text === form.formState.defaultValues.temperature) {
      return entry.temperatureC;
    }
    const degrees = parseDecimal(text);
    return degrees === null ? null : convertUnit(degrees, unit, CELSIUS);
  };

  const saveValues = ({ date, time, temperature, ...fields }) => {
    dispatch(
      saveIllnessEntry({
        ...entry,
        ...fields,
        episodeId,
        at: joinTimestamp({ date, time }, initialTimestamp),
        temperatureC: toStoredTemperature(temperature),
      }),
    );
  };

  return (
    <RecordFormScreen
      title={episode.title}
      form={form}
      onSave={saveValues}
      onDelete={entry && (() => dispatch(deleteIllnessEntry(entry)))}
      deleteTitle={t('diary:deleteEntry')}
    >
      <WellbeingField control={control} />
      <View style={tw`flex-row items-start gap-3`}>
        <FormNumberField
          control={control}
          name="temperature"
          label={t('diary:unitSettings.temperatureUnit')}
          suffix={unit}
          min={toUserUnit(LIMITS.temperatureC.minimum)}
          max={toUserUnit(LIMITS.temperatureC.maximum)}
          style={tw`flex-1`}
        />
        {!entry && (
          <UnitSelector
            name="temperatureUnit"
            label={t('diary:unit')}
            style={tw`w-2/5`}
          />
        )}
      </View>
      <SymptomFields control={control} />
      <TimestampFields
        control={control}
        initialTimestamp={initialTimestamp}
        dateRange={episode}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('diary:note')}
        maxLength={LIMITS.note.maxLength}
      />
    </RecordFormScreen>
  );
}
