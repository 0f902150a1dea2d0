import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createPasskey } from '../../store/passkeys';

export default function CreatePasskeyButton({ variant }) {
  const { t } = useTranslation('passkeys');
  const dispatch = useDispatch();
  const showToast = useToast();
  const creation = useAsyncAction(async () => {
    if (await dispatch(createPasskey())) {
      showToast(t('created'));
    }
  });

  return (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        variant={variant}
        label={t('create')}
        isLoading={creation.isLoading}
        onPress={creation.run}
      />
    </>
  );
}
