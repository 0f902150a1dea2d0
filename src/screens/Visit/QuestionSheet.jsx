import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import FormTextField from '../../components/form/FormTextField';
import Sheet from '../../components/Sheet';
import { useTheme } from '../../context/ThemeContext';
import { QUESTION_LIMITS, useVisitQuestions } from './useVisitQuestions';

/**
 * Edits `question`, or adds one if it is null. Dismissing the sheet keeps what was typed
 * until another question is opened.
 */
export default function QuestionSheet({ question, isVisible, onClose }) {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const list = useVisitQuestions();
  const { control, handleSubmit, reset } = useForm({
    values: { text: question ?? '' },
  });

  const closeAfter = edit => () => {
    edit(question);
    onClose();
  };

  const submit = handleSubmit(({ text }) => {
    if (question === null) {
      list.addQuestion(text.trim());
      reset();
    } else {
      list.replaceQuestion(question, text.trim());
    }
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t(question === null ? 'visit.add' : 'visit.edit')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        rules={{
          validate: text =>
            text.trim() !== '' || t('common:validation.required'),
        }}
        label={t('visit.question')}
        maxLength={QUESTION_LIMITS.items.maxLength}
        multiline
        autoFocus={question === null}
      />
      <Button label={t('common:save')} onPress={submit} />
      {question !== null && (
        <View style={tw`flex-row flex-wrap justify-evenly gap-x-4`}>
          {question !== list.questions[0] && (
            <Button
              variant="link"
              icon={ArrowUpToLine}
              label={t('visit.moveToTop')}
              onPress={closeAfter(list.moveQuestionToTop)}
            />
          )}
          <Button
            variant="link"
            icon={Trash}
            label={t('visit.remove')}
            onPress={closeAfter(list.removeQuestion)}
          />
        </View>
      )}
    </Sheet>
  );
}
