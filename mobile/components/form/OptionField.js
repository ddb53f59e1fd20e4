import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import Flag from '../ui/Flag.js';
import SelectField from '../ui/SelectField.js';

/** A field whose value is chosen among `options` in an OptionSheet. */
export default function OptionField({ options, value, onChange, ...fieldProps }) {
  const { t } = useLocale();
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        valueText={selectedOption?.label}
        placeholder={t('common.choose')}
        leading={selectedOption?.countryCode && <Flag countryCode={selectedOption.countryCode} />}
        onPress={sheet.open}
        {...fieldProps}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
