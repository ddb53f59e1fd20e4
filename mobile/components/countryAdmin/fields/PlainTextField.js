import TextField from '../../ui/TextField.js';

export default function PlainTextField({ value, errors, onChange, ...textFieldProps }) {
  return (
    <TextField
      value={String(value ?? '')}
      error={errors?.message}
      onChangeText={onChange}
      {...textFieldProps}
    />
  );
}
