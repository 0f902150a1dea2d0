import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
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

// The picker and JavaScript can disagree about a past UTC offset, which moves midnight to another day.
const parseAtNoon = date => parseISO(`${date}T12:00`);

const MODES = {
  date: {
    icon: Calendar,
    dateStyle: 'long',
    parse: parseAtNoon,
    serialize: toCalendarDate,
  },
  time: {
    icon: Clock,
    dateStyle: 'time',
    // Any date without a daylight saving change.
    parse: time => parseISO(`2000-01-01T${time}`),
    serialize: date => lightFormat(date, 'HH:mm'),
  },
};

/**
 * A calendar date (`YYYY-MM-DD`), or a time (`HH:mm`) if `mode` is 'time', chosen with the
 * system's picker, which opens at `initialDate` while the field is empty.
 * `maximumDate` defaults to today; null allows future dates.
 */
export default function FormDateField({
  mode = 'date',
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
  const { icon, dateStyle, parse, serialize } = MODES[mode];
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
        text={
          field.value ? formatDate(parse(field.value), dateStyle) : undefined
        }
        placeholder={t('chooseDate')}
        icon={icon}
        hasError={fieldState.invalid}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={parse(pickerDate)}
          minimumDate={minimumDate ? parseAtNoon(minimumDate) : undefined}
          maximumDate={maximumDate ? parseAtNoon(maximumDate) : undefined}
          language={i18n.language}
          isDark={isDark}
          accessibilityLabel={label}
          onChange={date => field.onChange(serialize(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isOpen && Platform.OS !== 'android' && (
        <Button variant="link" label={t('done')} onPress={acceptPickerDate} />
      )}
    </Field>
  );
}
