import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { getToday, toCalendarDate } from '../../utils/dates';
import Button from '../Button';
import Field from './Field';
import SelectButton from './SelectButton';

/**
 * A calendar date (`YYYY-MM-DD`) chosen with the system's picker, which opens at `initialDate`
 * while the field is empty. `maximumDate` defaults to today; null allows future dates.
 */
export default function FormDateField({
  control,
  name,
  rules,
  label,
  hint,
  minimumDate,
  maximumDate = getToday(),
  initialDate = getToday(),
  style,
}) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const { formatDate } = useFormat();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const pickerDate = field.value || initialDate;

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  // Inline wheels report no change for the date that they open at.
  const acceptPickerDate = () => {
    field.onChange(pickerDate);
    setIsOpen(false);
  };

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <SelectButton
        label={label}
        text={field.value ? formatDate(field.value) : undefined}
        placeholder={t('chooseDate')}
        icon={Calendar}
        hasError={fieldState.invalid}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          value={parseISO(pickerDate)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          language={i18n.language}
          isDark={isDark}
          accessibilityLabel={label}
          onChange={date => field.onChange(toCalendarDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isOpen && Platform.OS !== 'android' && (
        <Button variant="link" label={t('done')} onPress={acceptPickerDate} />
      )}
    </Field>
  );
}
