import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { parseDecimal } from '../../utils/numbers';
import FormTextField from './FormTextField';

/**
 * A number field that accepts a decimal comma. The form holds the typed text: convert it
 * with `parseDecimal` on submit. `validate(number, formValues)` returns true or a message.
 */
export default function FormNumberField({
  isRequired = false,
  isInteger = false,
  min = -Infinity,
  max = Infinity,
  validate = () => true,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  const validateText = (text, formValues) => {
    if (!text?.trim()) {
      return !isRequired || t('validation.required');
    }
    const number = parseDecimal(text);
    if (number === null) {
      return t('validation.number');
    }
    if (isInteger && !Number.isInteger(number)) {
      return t('validation.integer');
    }
    if (number < min || number > max) {
      return t('validation.between', {
        min: formatNumber(min),
        max: formatNumber(max),
      });
    }
    return validate(number, formValues);
  };

  return (
    <FormTextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      rules={{ validate: validateText }}
      {...fieldProps}
    />
  );
}
