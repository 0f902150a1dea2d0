import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { limits } from '../../api/generated/limits';
import FormTextField from '../../components/form/FormTextField';
import { useFormat } from '../../hooks/useFormat';
import {
  deleteTrackerEntry,
  saveTrackerEntry,
  selectTrackerEntriesById,
} from '../../store/diary/trackers';
import {
  getCurrentTimestamp,
  joinTimestamp,
  splitTimestamp,
} from '../../utils/timestamps';
import RecordFormScreen from '../Diary/RecordFormScreen';
import TimestampFields from '../Diary/TimestampFields';
import { useEditedRecord } from '../Diary/useEditedRecord';
import MeasurementFields from './MeasurementFields';
import { toEntryFields, toFormValues } from './trackerForm';
import { useTrackerFormat } from './useTrackerFormat';

export default function TrackerEntryScreen({ route }) {
  const { kind, entryId } = route.params;
  const { t } = useTranslation('trackers');
  const { formatDecimal } = useFormat();
  const { unit: preferredUnit } = useTrackerFormat(kind);
  const dispatch = useDispatch();
  const entry = useEditedRecord(
    state => selectTrackerEntriesById(state)[entryId],
  );
  const [initialTimestamp] = useState(() => entry?.at ?? getCurrentTimestamp());
  const form = useForm({
    defaultValues: {
      ...toFormValues(entry, formatDecimal),
      ...splitTimestamp(initialTimestamp),
    },
  });
  // An entry is edited in its own unit, so that saving it again rounds nothing.
  const unit = entry?.unit ?? preferredUnit;

  const saveValues = values => {
    const at = joinTimestamp(values, initialTimestamp);
    dispatch(
      saveTrackerEntry({ ...entry, ...toEntryFields(kind, values), unit, at }),
    );
  };

  return (
    <RecordFormScreen
      title={t(`${kind}.title`)}
      form={form}
      onSave={saveValues}
      onDelete={entry && (() => dispatch(deleteTrackerEntry(entry)))}
      deleteTitle={t('diary:deleteEntry')}
    >
      <MeasurementFields
        kind={kind}
        control={form.control}
        unit={unit}
        isNew={!entry}
      />
      <TimestampFields
        control={form.control}
        initialTimestamp={initialTimestamp}
      />
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('diary:note')}
        maxLength={limits.TrackerEntryInput.note.maxLength}
      />
    </RecordFormScreen>
  );
}
