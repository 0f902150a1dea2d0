import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useSession } from '../../context/SessionContext';
import { selectUser } from '../../store/account';
import { selectUnsentCount } from '../../store/unsent';
import UnsentDataWarning from './UnsentDataWarning';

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
        <UnsentDataWarning />
      </ConfirmSheet>
    </>
  );
}
