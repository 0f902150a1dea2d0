import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signInWithPasskey } from '../../store/passkeys';

export default function PasskeyButton() {
  const { t } = useTranslation('passkeys');
  const { passkeys } = useServices();
  const dispatch = useDispatch();
  const signIn = useAsyncAction(() => dispatch(signInWithPasskey()));

  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('signIn')}
        isLoading={signIn.isLoading}
        onPress={signIn.run}
      />
      <ErrorNotice error={signIn.error} />
    </>
  );
}
