import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../api/errors';
import { useUnlockReportMutation } from '../../api/generated/endpoints';
import { limits } from '../../api/generated/limits';
import Button from '../../components/Button';
import FormTextField from '../../components/form/FormTextField';
import Sheet from '../../components/Sheet';

/** Asks for the password of a report's PDF and sends it once; nothing stores it. */
export default function PasswordSheet({ reportId, isVisible, onClose }) {
  const { t } = useTranslation('reports');
  const [unlockReport, { isLoading }] = useUnlockReportMutation();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { password: '' },
  });

  const submit = handleSubmit(async passwordInput => {
    const { error } = await unlockReport({ reportId, passwordInput });
    if (error) {
      setError('password', { message: getErrorText(t, error) });
    } else {
      onClose();
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('password.title')}
      description={t('password.message')}
      onClose={onClose}
      onHidden={() => reset()}
    >
      <FormTextField
        control={control}
        name="password"
        rules={{ required: t('common:validation.required') }}
        label={t('password.label')}
        maxLength={limits.PasswordInput.password.maxLength}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('password.unlock')}
        isLoading={isLoading}
        onPress={submit}
      />
    </Sheet>
  );
}
