import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import DeleteAccountSheet from '../Settings/DeleteAccountSheet';

/** An account without a profile has no More tab, and must be deletable all the same. */
export default function DeleteAccountLink() {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="link"
        label={t('deleteAccount.label')}
        onPress={() => setIsConfirming(true)}
        style={tw`mt-auto self-center`}
      />
      <DeleteAccountSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
