import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useClearConversationMutation } from '../../api/generated/endpoints';
import ActionSheet from '../../components/ActionSheet';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { selectActiveProfileId } from '../../store/account';
import {
  selectChatMessages,
  selectUnsentMessages,
} from '../../store/assistant/selectors';
import { messagesDequeued } from '../../store/assistant/slice';

export default function ChatMenu() {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profileId = useSelector(selectActiveProfileId);
  const hasMessages = useSelector(selectChatMessages).length > 0;
  const unsentMessages = useSelector(selectUnsentMessages);
  const [openSheet, setOpenSheet] = useState(null);
  const [clearConversation, { isLoading, error, reset }] =
    useClearConversationMutation();
  const closeSheet = () => setOpenSheet(null);

  const clear = async () => {
    const result = await clearConversation({ profileId });
    if (!result.error) {
      const ids = unsentMessages.map(message => message.id);
      dispatch(messagesDequeued({ profileId, ids }));
      closeSheet();
    }
  };

  const actions = [
    {
      icon: Stethoscope,
      title: t('visit.title'),
      onPress: () => navigation.navigate('Visit'),
    },
    hasMessages && {
      icon: Trash,
      tone: 'danger',
      titleColor: 'danger',
      title: t('clear.action'),
      onPress: () => setOpenSheet('clear'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('menu')}
        onPress={() => setOpenSheet('menu')}
        style={tw`-mx-1.5`}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'clear'}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        isLoading={isLoading}
        error={error}
        onConfirm={clear}
        onClose={closeSheet}
        onHidden={reset}
      />
    </>
  );
}
