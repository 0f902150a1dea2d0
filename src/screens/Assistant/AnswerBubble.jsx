import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import AddToVisitButton from '../Visit/AddToVisitButton';
import AnswerCards from './AnswerCards';
import AnswerFrame from './AnswerFrame';
import AnswerText from './AnswerText';

function AnswerBubble({ message, isExpanded, onExpand }) {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const { text, highlights, cards, caution, doctorQuestion } = message;
  const isEmergency = caution === 'emergency';

  return (
    <AnswerFrame
      style={tw.style(
        cards.length > 0 && 'w-11/12',
        isEmergency && 'border-outside bg-outsideTint',
      )}
    >
      {isEmergency && (
        <View style={tw`flex-row items-center gap-2`}>
          <Icon icon={Phone} color="outside" />
          <Text
            role="heading"
            variant="section"
            color="outside"
            style={tw`shrink`}
          >
            {t('emergency')}
          </Text>
        </View>
      )}
      <AnswerText text={text} highlights={highlights} />
      <AnswerCards
        cards={cards}
        isExpanded={isExpanded}
        onExpand={() => onExpand(message.id)}
      />
      {doctorQuestion ? <AddToVisitButton question={doctorQuestion} /> : null}
      {caution === 'disclaimer' && (
        <View style={tw`flex-row gap-1.5`}>
          <View style={tw`pt-0.5`}>
            <Icon icon={Info} color="muted" size={14} />
          </View>
          <Text variant="caption" color="muted" style={tw`shrink`}>
            {t('disclaimer')}
          </Text>
        </View>
      )}
    </AnswerFrame>
  );
}

export default memo(AnswerBubble);
