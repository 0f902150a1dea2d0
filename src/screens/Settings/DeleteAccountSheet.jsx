import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDeleteAccountMutation } from '../../api/generated/endpoints';
import CommandSheet from '../../components/CommandSheet';
import Notice from '../../components/Notice';
import { selectIsLifetime, selectUser } from '../../store/account';

export default function DeleteAccountSheet({ isVisible, onClose }) {
  const { t } = useTranslation('settings');
  const user = useSelector(selectUser);
  const isLifetime = useSelector(selectIsLifetime);
  const deletion = useDeleteAccountMutation();

  return (
    <CommandSheet
      isVisible={isVisible}
      textKey="settings:deleteAccount"
      textValues={{ email: user?.email }}
      mutation={deletion}
      onClose={onClose}
    >
      {isLifetime && <Notice message={t('deleteAccount.purchaseNote')} />}
    </CommandSheet>
  );
}
