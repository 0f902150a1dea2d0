import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import ProfileFields from './ProfileFields';

/** Shows the `form` of `useProfileForm`, and goes back once it is saved. */
export default function ProfileFormScreen({ title, message, form, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, submit, error, isLoading, isSuccess, isDirty } = form;

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('save')} isLoading={isLoading} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      <ProfileFields control={control} />
      {children}
      <DiscardChangesSheet hasChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
