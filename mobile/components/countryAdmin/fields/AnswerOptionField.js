import { PASSPORT_SEXES } from '@majung/common/schemas/passportSchemas.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { listEnumOptions } from '../parts/fieldDefinitions.js';
import ChoiceField from './ChoiceField.js';
import LocalizedTextField from './LocalizedTextField.js';
import PlainTextField from './PlainTextField.js';

/** One option of a declaration form's choice question. */
export default function AnswerOptionField({ value: option, errors, onChange, hasPassportValue }) {
  const { t } = useLocale();
  const getFieldProps = (key) => ({
    label: t(`countryAdmin.optionFields.${key}`),
    value: option[key] ?? null,
    errors: errors?.[key],
    onChange: (value) => onChange({ ...option, [key]: value }),
  });
  return (
    <>
      <PlainTextField {...getFieldProps('value')} errors={errors?.value ?? errors} />
      <LocalizedTextField {...getFieldProps('label')} />
      {hasPassportValue && (
        <ChoiceField
          {...getFieldProps('passportValue')}
          options={listEnumOptions(t, 'countryAdmin.sexes', [null, ...PASSPORT_SEXES])}
        />
      )}
    </>
  );
}
