import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../../api/errors';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectActiveProfileId } from '../../store/account';
import { messagesDequeued } from '../../store/assistant/slice';
import { MESSAGE_LIMIT_ERROR_CODE } from '../../store/assistant/thunks';
import AnswerFrame from './AnswerFrame';
import QuestionBubble from './QuestionBubble';
import { useSendMessage } from './useSendMessage';

/** A message without an answer: waiting for it, or failed and ready to be sent again. */
export default function UnsentMessage({ message, isNewest }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const profileId = useSelector(selectActiveProfileId);
  const { send, error, isSending, canSend } = useSendMessage();
  // The footer already explains the limit.
  const showsError =
    isNewest && error && error.code !== MESSAGE_LIMIT_ERROR_CODE;

  if (isNewest && isSending) {
    return (
      <View style={tw`gap-3`}>
        <QuestionBubble text={message.text} />
        <AnswerFrame aria-busy style={tw`flex-row items-center`}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="muted" style={tw`shrink`}>
            {t('waiting')}
          </Text>
        </AnswerFrame>
      </View>
    );
  }
  return (
    <View style={tw`gap-1`}>
      <QuestionBubble text={message.text} />
      <Text
        role="alert"
        variant="caption"
        color="outside"
        style={tw`pl-12 text-right`}
      >
        {showsError ? getErrorText(t, error) : t('notSent')}
      </Text>
      <View style={tw`-my-2 flex-row flex-wrap justify-end gap-x-5`}>
        <Button
          variant="link"
          label={t('common:delete')}
          onPress={() =>
            dispatch(messagesDequeued({ profileId, ids: [message.id] }))
          }
        />
        <Button
          variant="link"
          label={t('common:retry')}
          isDisabled={!canSend}
          onPress={() => send(message)}
        />
      </View>
    </View>
  );
}
