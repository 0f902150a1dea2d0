import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeSessionsMutation } from '../../api/generated/endpoints';
import CommandSheet from '../../components/CommandSheet';
import ListRow from '../../components/ListRow';
import UnsentDataWarning from './UnsentDataWarning';

export default function SignOutEverywhereRow() {
  const { t } = useTranslation('settings');
  const revocation = useRevokeSessionsMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={MonitorSmartphone}
        tone="neutral"
        title={t('signOutEverywhere.action')}
        subtitle={t('signOutEverywhere.subtitle')}
        onPress={() => setIsConfirming(true)}
      />
      <CommandSheet
        isVisible={isConfirming}
        textKey="settings:signOutEverywhere"
        mutation={revocation}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentDataWarning />
      </CommandSheet>
    </>
  );
}
