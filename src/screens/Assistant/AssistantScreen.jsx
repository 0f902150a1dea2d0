import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SyncGate from '../../components/SyncGate';
import TabScreen from '../../components/TabScreen';
import { useTheme } from '../../context/ThemeContext';
import { selectActiveProfileId } from '../../store/account';
import ChatFooter from './ChatFooter';
import ChatMenu from './ChatMenu';
import MessageList from './MessageList';
import { useAssistantStatus } from './useAssistantStatus';

export default function AssistantScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const profileId = useSelector(selectActiveProfileId);
  useAssistantStatus();

  return (
    <TabScreen
      title={t('tabs.assistant')}
      headerRight={<ChatMenu />}
      isScrollable={false}
      footer={<ChatFooter />}
    >
      <SyncGate skeletonStyle={tw`px-4 pt-1`}>
        <MessageList key={profileId} />
      </SyncGate>
    </TabScreen>
  );
}
