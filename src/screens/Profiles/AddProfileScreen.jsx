import { useTranslation } from 'react-i18next';
import ProfileFormScreen from './ProfileFormScreen';
import { useProfileForm } from './useProfileForm';

export default function AddProfileScreen() {
  const { t } = useTranslation('profiles');
  const form = useProfileForm();

  return (
    <ProfileFormScreen title={t('add')} message={t('addMessage')} form={form} />
  );
}
