import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { limits } from '../../api/generated/limits';
import Chip from '../../components/Chip';
import { useTheme } from '../../context/ThemeContext';
import {
  deleteHabit,
  saveHabit,
  selectHabitsById,
} from '../../store/diary/habits';
import RequiredTextField from '../Diary/RequiredTextField';
import RecordFormScreen from '../Diary/RecordFormScreen';
import { useEditedRecord } from '../Diary/useEditedRecord';

const SUGGESTIONS = ['walk', 'water', 'vegetables', 'stretching', 'noAlcohol'];

export default function HabitFormScreen({ route }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const dispatch = useDispatch();
  const habit = useEditedRecord(
    state => selectHabitsById(state)[route.params?.habitId],
  );
  const form = useForm({ defaultValues: { name: habit?.name ?? '' } });

  const saveValues = ({ name }) => {
    dispatch(saveHabit({ ...habit, name: name.trim() }));
  };

  return (
    <RecordFormScreen
      title={t(habit ? 'habits.edit' : 'habits.add')}
      form={form}
      onSave={saveValues}
      onDelete={habit && (() => dispatch(deleteHabit(habit)))}
      deleteTitle={t('habits.deleteTitle')}
      deleteMessage={t('habits.deleteMessage')}
    >
      <RequiredTextField
        control={form.control}
        name="name"
        label={t('habits.name')}
        maxLength={limits.HabitInput.name.maxLength}
      />
      {!habit && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {SUGGESTIONS.map(key => t(`habits.suggestions.${key}`)).map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() =>
                form.setValue('name', name, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </View>
      )}
    </RecordFormScreen>
  );
}
