import { useController } from 'react-hook-form';
import { FieldRefContext } from '../../contexts/FieldFocusContext.js';

/** Connects a `component` that takes `value`, `onChange` and `error` to the form field `name`. */
export default function FormField({ component: Component, control, name, ...componentProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRefContext value={field.ref}>
      <Component
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        {...componentProps}
      />
    </FieldRefContext>
  );
}
