import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/form/FormTextField';

/** A text field that must hold more than white space. */
export default function RequiredTextField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      returnKeyType="done"
      rules={{
        validate: text => text.trim() !== '' || t('validation.required'),
      }}
      {...fieldProps}
    />
  );
}
