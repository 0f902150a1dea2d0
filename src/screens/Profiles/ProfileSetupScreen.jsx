import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import DeleteAccountLink from './DeleteAccountLink';
import ProfileFields from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export default function ProfileSetupScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation('profiles');
  const { signOut } = useSession();
  const { control, submit, error, isLoading } = useProfileForm();

  return (
    <Screen
      headerRight={
        <Button
          variant="link"
          label={t('settings:signOut.action')}
          onPress={signOut}
          style={tw`px-2.5`}
        />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('setup.continue')}
            isLoading={isLoading}
            onPress={submit}
          />
        </>
      }
    >
      <IconTile icon={UserRound} size={56} />
      <Text role="heading" variant="title">
        {t('setup.title')}
      </Text>
      <Text color="muted" style={tw`-mt-1 mb-2`}>
        {t('setup.message')}
      </Text>
      <ProfileFields control={control} />
      <DeleteAccountLink />
    </Screen>
  );
}
