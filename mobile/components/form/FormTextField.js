import { useController } from 'react-hook-form';
import TextField from '../ui/TextField.js';

export default function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  );
}
