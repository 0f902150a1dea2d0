import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import Icon from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { selectUnusedVisitQuestions } from '../../store/assistant/selectors';
import QuestionSheet from './QuestionSheet';
import { QUESTION_LIMITS, useVisitQuestions } from './useVisitQuestions';

function QuestionRow({ number, text, icon, label, ...pressableProps }) {
  const { tw } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={tw`flex-row items-center gap-3 px-4 py-3`}
      {...pressableProps}
    >
      {number ? (
        <View
          style={tw`min-h-6 min-w-6 items-center justify-center self-start rounded-full bg-primaryTint px-1`}
        >
          <Text variant="label" color="primary">
            {number}
          </Text>
        </View>
      ) : null}
      <Text style={tw`flex-1`}>{text}</Text>
      <Icon icon={icon} color={number ? 'muted' : 'primary'} size={18} />
    </Touchable>
  );
}

export default function QuestionList() {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const { questions, isFull, addQuestion } = useVisitQuestions();
  const suggestions = useSelector(selectUnusedVisitQuestions);
  // `question` outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [editor, setEditor] = useState({ isVisible: false, question: null });
  const openEditor = question => setEditor({ isVisible: true, question });

  return (
    <>
      <SectionHeader title={t('visit.questions')} />
      {questions.length === 0 ? (
        <Card>
          <Text color="muted">{t('visit.empty')}</Text>
        </Card>
      ) : (
        <CardList>
          {questions.map((text, index) => (
            <QuestionRow
              key={text}
              number={index + 1}
              text={text}
              icon={Pencil}
              label={t('visit.editLabel', { text })}
              onPress={() => openEditor(text)}
            />
          ))}
        </CardList>
      )}
      {isFull ? (
        <Text variant="caption" color="muted" style={tw`text-center`}>
          {t('visit.full', { max: QUESTION_LIMITS.maxItems })}
        </Text>
      ) : (
        <Button
          variant="link"
          icon={Plus}
          label={t('visit.add')}
          onPress={() => openEditor(null)}
          style={tw`-my-1`}
        />
      )}
      {suggestions.length > 0 && !isFull && (
        <>
          <SectionHeader title={t('visit.suggested')} />
          <CardList>
            {suggestions.map(text => (
              <QuestionRow
                key={text}
                text={text}
                icon={Plus}
                label={t('visit.addLabel', { text })}
                onPress={() => addQuestion(text)}
              />
            ))}
          </CardList>
        </>
      )}
      <QuestionSheet
        {...editor}
        onClose={() => setEditor({ ...editor, isVisible: false })}
      />
    </>
  );
}
