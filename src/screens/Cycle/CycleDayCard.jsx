import { useTranslation } from 'react-i18next';
import { enums, limits } from '../../api/generated/limits';
import Card from '../../components/Card';
import ChoiceChips from '../../components/form/ChoiceChips';
import TextField from '../../components/form/TextField';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import LabelChips from '../Diary/LabelChips';
import { CYCLE_SYMPTOMS, formatSymptom } from '../Diary/symptoms';
import { useCycleDay } from './useCycleDay';

/** The log of one day, which saves itself. */
export default function CycleDayCard({ profileId, date, isToday }) {
  const { tw } = useTheme();
  const { t } = useTranslation('cycle');
  const { formatDate } = useFormat();
  const [day, changeDay] = useCycleDay(profileId, date);

  return (
    <Card style={tw`gap-3`}>
      <Text role="heading" variant="section">
        {isToday ? t('diary:today') : formatDate(date)}
      </Text>
      <ChoiceChips
        label={t('flow.label')}
        tone="cycle"
        options={enums.Flow.map(value => ({
          value,
          label: t(`flow.${value}`),
        }))}
        value={day.flow}
        onChange={flow => changeDay({ flow })}
      />
      <LabelChips
        label={t('diary:symptoms.label')}
        addLabel={t('diary:symptoms.add')}
        tone="cycle"
        suggestions={CYCLE_SYMPTOMS}
        getLabel={symptom => formatSymptom(symptom, t)}
        values={day.symptoms}
        onChange={symptoms => changeDay({ symptoms })}
      />
      <TextField
        multiline
        label={t('diary:note')}
        placeholder={t('diary:addNote')}
        maxLength={limits.CycleDayInput.note.maxLength}
        value={day.note}
        onChangeText={note => changeDay({ note })}
      />
    </Card>
  );
}
