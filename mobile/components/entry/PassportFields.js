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

function PassportDateField({ control, name, example }) {
  const { t, formatDate } = useLocale();
  const { value: date } = parseDateInput(useWatch({ control, name }));
  return (
    <FormTextField
      {...PRIVATE_INPUT_PROPS}
      control={control}
      name={name}
      label={t(`passport.${name}`)}
      hint={date ? formatDate(date) : t('passport.dateHint', { example })}
      keyboardType="numbers-and-punctuation"
    />
  );
}

export default function PassportFields({ control }) {
  const { t } = useLocale();
  const nationalityOptions = useAlpha3CountryOptions();
  const getTextProps = (name) => ({
    ...PRIVATE_INPUT_PROPS,
    control,
    name,
    label: t(`passport.${name}`),
    autoCapitalize: 'characters',
    keyboardType: 'ascii-capable',
  });
  return (
    <>
      <Card gap="md">
        <FormTextField {...getTextProps('surname')} hint={t('passport.nameHint')} />
        <FormTextField {...getTextProps('givenNames')} />
        <PassportDateField control={control} name="birthDate" example="19910314" />
        <FormField
          component={ChipField}
          control={control}
          name="sex"
          label={t('passport.sex')}
          options={PASSPORT_SEXES.map((value) => ({ value, label: t(`passport.sexes.${value}`) }))}
        />
      </Card>
      <Card gap="md">
        <FormField
          component={OptionField}
          control={control}
          name="nationality"
          label={t('passport.nationality')}
          options={nationalityOptions}
        />
        <FormTextField {...getTextProps('number')} />
        <PassportDateField control={control} name="issueDate" example="20230522" />
        <PassportDateField control={control} name="expiryDate" example="20330522" />
      </Card>
    </>
  );
}
