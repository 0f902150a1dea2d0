import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/form/FormTextField';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export default function EmailForm() {
  const { t, i18n } = useTranslation('auth');
  const navigation = useNavigation();
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '' },
  });
  const invalidMessage = t('email.invalid');

  const submit = handleSubmit(async values => {
    const email = values.email.trim();
    const result = await requestCode({
      codeRequest: { email, language: i18n.language },
    });
    if (!result.error) {
      navigation.navigate('Code', { email });
    } else if (result.error.code === 'invalid_request') {
      setError('email', { message: invalidMessage });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        rules={{
          required: invalidMessage,
          pattern: { value: EMAIL_PATTERN, message: invalidMessage },
        }}
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {error?.code !== 'invalid_request' && (
        <ErrorNotice error={error} onRetry={submit} />
      )}
      <Button label={t('email.send')} isLoading={isLoading} onPress={submit} />
    </>
  );
}
