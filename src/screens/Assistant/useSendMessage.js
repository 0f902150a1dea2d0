import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSendMessageMutation } from '../../api/generated/endpoints';
import { selectActiveProfileId } from '../../store/account';
import { sendChatMessage } from '../../store/assistant/thunks';
import { selectIsOnline } from '../../store/device';

/** `send({ text, id? })` with the state of the active profile's last attempt. */
export function useSendMessage() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [, { isLoading, error }] = useSendMessageMutation({
    fixedCacheKey: useSelector(selectActiveProfileId),
  });

  const send = async message => {
    const answer = await dispatch(sendChatMessage(message));
    if (answer) {
      AccessibilityInfo.announceForAccessibility(answer.text);
    }
  };

  return { send, error, isSending: isLoading, canSend: isOnline && !isLoading };
}
