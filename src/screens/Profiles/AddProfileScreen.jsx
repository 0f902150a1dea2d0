import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import ProfileFields from './ProfileFields';
import { useNewProfileForm } from './useNewProfileForm';

export default function AddProfileScreen({ navigation }) {
  const { t } = useTranslation('profiles');
  const { control, submit, error, isLoading, isSuccess, isDirty } =
    useNewProfileForm();

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={t('add')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common:save')}
            isLoading={isLoading}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="muted">{t('addMessage')}</Text>
      <ProfileFields control={control} />
      <DiscardChangesSheet hasChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
