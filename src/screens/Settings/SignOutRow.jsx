import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { selectUser } from '../../store/account';
import { selectUnsentCount } from '../../store/unsent';

export default function SignOutRow() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const user = useSelector(selectUser);
  const unsentCount = useSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut.action')}
        subtitle={user?.email}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={unsentCount > 0}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            accessible
            role="alert"
            tone="outside"
            icon={CircleAlert}
            message={t('offline:signOutWarning', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
