import { useController } from 'react-hook-form';
import SegmentedControl from '../SegmentedControl';
import Field from './Field';

export default function FormSegmentedField({
  control,
  name,
  rules,
  label,
  hint,
  options,
  style,
}) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
