import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { limits } from '../../api/generated/limits';
import { useFormat } from '../../hooks/useFormat';
import {
  deleteEpisode,
  saveEpisode,
  selectEpisodeEntries,
  selectEpisodesById,
} from '../../store/diary/illness';
import { getToday } from '../../utils/dates';
import { getLocalDate } from '../../utils/timestamps';
import DateRangeFields from '../Diary/DateRangeFields';
import RequiredTextField from '../Diary/RequiredTextField';
import RecordFormScreen from '../Diary/RecordFormScreen';
import { useEditedRecord } from '../Diary/useEditedRecord';

export default function EpisodeFormScreen({ route }) {
  const { t } = useTranslation('illness');
  const { formatDate } = useFormat();
  const dispatch = useDispatch();
  const episode = useEditedRecord(
    state => selectEpisodesById(state)[route.params?.episodeId],
  );
  const entries = useSelector(state =>
    selectEpisodeEntries(state, episode?.id),
  );
  const form = useForm({
    defaultValues: episode ?? {
      title: '',
      startDate: getToday(),
      endDate: null,
    },
  });

  const rejectExcludedEntry = isExcluded => {
    const date = entries.map(entry => getLocalDate(entry.at)).find(isExcluded);
    return (
      !date || t('form.excludesEntry', { date: formatDate(date, 'dayMonth') })
    );
  };

  const saveValues = values => {
    const { id } = dispatch(
      saveEpisode({ ...values, title: values.title.trim() }),
    );
    return episode
      ? undefined
      : StackActions.replace('Episode', { episodeId: id });
  };

  return (
    <RecordFormScreen
      title={t(episode ? 'form.editTitle' : 'addEpisode')}
      form={form}
      onSave={saveValues}
      onDelete={episode && (() => dispatch(deleteEpisode(episode)))}
      deleteTitle={t('form.deleteTitle')}
      deleteMessage={t('form.deleteMessage')}
    >
      <RequiredTextField
        control={form.control}
        name="title"
        label={t('form.name')}
        placeholder={t('form.placeholder')}
        maxLength={limits.IllnessEpisodeInput.title.maxLength}
      />
      <DateRangeFields
        form={form}
        validateStart={startDate =>
          rejectExcludedEntry(date => date < startDate)
        }
        validateEnd={endDate => rejectExcludedEntry(date => date > endDate)}
      />
    </RecordFormScreen>
  );
}
