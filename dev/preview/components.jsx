import { format, isValid, parse } from 'date-fns';
import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { capturePhoto } from './capture';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const DATE_INPUT_STYLE = { font: '16px Inter-Regular', padding: 12 };
const PDF_FRAME_STYLE = { flex: 1, border: 0 };

export function DatePicker({
  value,
  mode = 'date',
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}) {
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange(event) {
    const date = parse(event.target.value, inputFormat, value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={handleChange}
      style={DATE_INPUT_STYLE}
    />
  );
}

export function PdfView({ uri, style }) {
  return (
    <View style={style}>
      <iframe title="PDF" src={`${uri}#toolbar=0`} style={PDF_FRAME_STYLE} />
    </View>
  );
}

/** The shutter opens a file chooser. */
export function CameraView({ ref, style }) {
  useImperativeHandle(ref, () => ({ capture: capturePhoto }));
  return <View style={[styles.viewfinder, style]} />;
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#44403C' },
});
