import { useController } from 'react-hook-form';
import { i18n } from '../../locales/index.js';

/** Connects a field definition to the form. `errors` is nested like the field's value. */
export default function PartField({ control, pathPrefix, definition, context }) {
  const { name, component: Field, isOptional, isShown, getProps, ...fieldProps } = definition;
  const { field, fieldState } = useController({ control, name: pathPrefix + name });
  if (isShown && !isShown(context)) return null;

  const { t } = context;
  const label = t(`countryAdmin.fields.${name}`);
  const hintKey = `countryAdmin.hints.${name}`;
  return (
    <Field
      label={isOptional ? t('countryAdmin.optionalLabel', { label }) : label}
      hint={i18n.exists(hintKey) && t(hintKey)}
      value={field.value}
      errors={fieldState.error}
      onChange={field.onChange}
      {...fieldProps}
      {...getProps?.(context)}
    />
  );
}
