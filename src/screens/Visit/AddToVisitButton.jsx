import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import { useTheme } from '../../context/ThemeContext';
import { useVisitQuestions } from './useVisitQuestions';

/** Adds `question` to the visit's list. Once it is there, or if the list is full, it opens the list. */
export default function AddToVisitButton({ question }) {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { questions, isFull, addQuestion } = useVisitQuestions();
  const isAdded = questions.includes(question);

  return (
    <Chip
      icon={isAdded ? Check : Plus}
      label={t(isAdded ? 'visit.added' : 'visit.addFromChat')}
      onPress={() =>
        isAdded || isFull ? navigation.navigate('Visit') : addQuestion(question)
      }
      style={tw`self-start`}
    />
  );
}
