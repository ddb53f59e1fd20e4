import { parseDateInput } from '@majung/common/rules/dateInput.js';
import { PASSPORT_SEXES } from '@majung/common/schemas/passportSchemas.js';
import { useWatch } from 'react-hook-form';
import { useAlpha3CountryOptions } from '../../hooks/useAlpha3CountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import ChipField from '../form/ChipField.js';
import FormField from '../form/FormField.js';
import FormTextField from '../form/FormTextField.js';
import OptionField from '../form/OptionField.js';
import Card from '../ui/Card.js';
import { PRIVATE_INPUT_PROPS } from './privateInputProps.js';

/** The text field that the keyboard's Next key moves to. */
const NEXT_FIELD_NAMES = {
  surname: 'givenNames',
  givenNames: 'birthDate',
  number: 'issueDate',
  issueDate: 'expiryDate',
};

function PassportTextField({ form, name, ...textFieldProps }) {
  const { t } = useLocale();
  const nextName = NEXT_FIELD_NAMES[name];
  return (
    <FormTextField
      {...PRIVATE_INPUT_PROPS}
      control={form.control}
      name={name}
      label={t(`passport.${name}`)}
      autoCapitalize="characters"
      keyboardType="ascii-capable"
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...textFieldProps}
    />
  );
}

function PassportDateField({ form, name, example }) {
  const { t, formatDate } = useLocale();
  const { value: date } = parseDateInput(useWatch({ control: form.control, name }));
  return (
    <PassportTextField
      form={form}
      name={name}
      hint={date ? formatDate(date) : t('passport.dateHint', { example })}
      keyboardType="numbers-and-punctuation"
    />
  );
}

export default function PassportFields({ form }) {
  const { t } = useLocale();
  const nationalityOptions = useAlpha3CountryOptions();

  return (
    <>
      <Card gap="md">
        <PassportTextField form={form} name="surname" hint={t('passport.nameHint')} />
        <PassportTextField form={form} name="givenNames" />
        <PassportDateField form={form} name="birthDate" example="19910314" />
        <FormField
          component={ChipField}
          control={form.control}
          name="sex"
          label={t('passport.sex')}
          options={PASSPORT_SEXES.map((value) => ({ value, label: t(`passport.sexes.${value}`) }))}
        />
      </Card>
      <Card gap="md">
        <FormField
          component={OptionField}
          control={form.control}
          name="nationality"
          label={t('passport.nationality')}
          options={nationalityOptions}
        />
        <PassportTextField form={form} name="number" />
        <PassportDateField form={form} name="issueDate" example="20230522" />
        <PassportDateField form={form} name="expiryDate" example="20330522" />
      </Card>
    </>
  );
}
