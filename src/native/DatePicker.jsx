import DateTimePicker from '@react-native-community/datetimepicker';
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/**
 * The system's date or time picker; mount it while the user is choosing.
 * Android shows a dialog, which calls `onClose` and, if confirmed, `onChange`.
 * iOS shows inline wheels, which call `onChange` on every turn and never `onClose`.
 *
 * @param {object} props
 * @param {Date} props.value In local time.
 * @param {'date' | 'time'} [props.mode]
 * @param {Date} [props.minimumDate]
 * @param {Date} [props.maximumDate]
 * @param {string} props.language
 * @param {boolean} props.isDark The app's theme, which can differ from the system's.
 * @param {string} props.accessibilityLabel
 * @param {(value: Date) => void} props.onChange
 * @param {() => void} props.onClose
 */
export function DatePicker({
  mode = 'date',
  language,
  isDark,
  onChange,
  onClose,
  ...pickerProps
}) {
  const latestProps = useRef(null);
  useLayoutEffect(() => {
    latestProps.current = { onChange, onClose };
  });
  // On Android a new callback opens the dialog again, which resets the user's selection.
  const [callbacks] = useState(() => ({
    onValueChange(_event, value) {
      if (Platform.OS === 'android') {
        latestProps.current.onClose();
      }
      latestProps.current.onChange(value);
    },
    onDismiss: () => latestProps.current.onClose(),
  }));

  return (
    <DateTimePicker
      {...pickerProps}
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      {...callbacks}
    />
  );
}
