import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../OptionSheet';
import Field from './Field';
import SelectButton from './SelectButton';

/** Selects one of `options` (`{ value, label }`) in a sheet. */
export default function FormSelectField({
  control,
  name,
  rules,
  label,
  hint,
  options,
  style,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <SelectButton
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        placeholder={t('choose')}
        icon={ChevronDown}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
