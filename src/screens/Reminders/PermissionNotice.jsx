import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { selectNotificationPermission } from '../../store/device';
import { requestNotificationPermission } from '../../store/reminders/thunks';

/** Says that reminders cannot notify on this phone; renders nothing once they can. */
export default function PermissionNotice({ style }) {
  const { t } = useTranslation('reminders');
  const { permissions } = useServices();
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);

  // Android also reports "denied" before it has asked, so try the system's prompt first.
  const enableNotifications = async () => {
    const answer = await dispatch(requestNotificationPermission());
    if (answer !== 'granted' && permission === 'denied') {
      await permissions.openSettings();
    }
  };

  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      tone="discuss"
      title={t('permission.title')}
      message={t('permission.message')}
      actionLabel={t('permission.action')}
      onAction={enableNotifications}
      style={style}
    />
  );
}
