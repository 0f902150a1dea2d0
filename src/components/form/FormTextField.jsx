import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to react-hook-form; `rules` hold translated messages. */
export default function FormTextField({ control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
