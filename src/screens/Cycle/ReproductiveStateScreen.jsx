import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { enums } from '../../api/generated/limits';
import CardList from '../../components/CardList';
import Field from '../../components/form/Field';
import OptionRow from '../../components/OptionRow';
import Text from '../../components/Text';
import {
  deleteReproductiveState,
  saveReproductiveState,
  selectReproductiveStates,
} from '../../store/diary/cycle';
import DateRangeFields from '../Diary/DateRangeFields';
import RecordFormScreen from '../Diary/RecordFormScreen';
import { useEditedRecord } from '../Diary/useEditedRecord';
import { STATE_ICONS } from './stateIcons';

export default function ReproductiveStateScreen({ route }) {
  const { t } = useTranslation('cycle');
  const dispatch = useDispatch();
  const entry = useEditedRecord(state =>
    selectReproductiveStates(state).find(
      ({ id }) => id === route.params?.stateId,
    ),
  );
  const form = useForm({
    defaultValues: entry ?? { state: null, startDate: null, endDate: null },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'state',
    rules: { required: t('diary:choiceRequired') },
  });

  const saveValues = values => {
    dispatch(saveReproductiveState(values));
  };

  return (
    <RecordFormScreen
      title={t('stateForm.section')}
      form={form}
      onSave={saveValues}
      onDelete={entry && (() => dispatch(deleteReproductiveState(entry)))}
      deleteTitle={t('diary:deleteEntry')}
    >
      <Text color="muted">{t('stateForm.description')}</Text>
      <Field error={fieldState.error?.message}>
        <CardList role="radiogroup">
          {enums.ReproductiveState.map(state => (
            <OptionRow
              key={state}
              icon={STATE_ICONS[state]}
              tone="cycle"
              title={t(`states.${state}`)}
              isSelected={field.value === state}
              onPress={() => field.onChange(state)}
            />
          ))}
        </CardList>
      </Field>
      <DateRangeFields form={form} />
    </RecordFormScreen>
  );
}
