import { useCountryOptions } from '../../../hooks/useCountryOptions.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useLocale } from '../../../hooks/useLocale.js';
import OptionSheet from '../../../modals/OptionSheet.js';
import Chip from '../../ui/Chip.js';
import LabeledField from '../../ui/LabeledField.js';
import Row from '../../ui/Row.js';

export default function NationalityListField({ label, value: codes, onChange }) {
  const { t } = useLocale();
  const options = useCountryOptions();
  const selectedOptions = useCountryOptions(codes);
  const sheet = useDisclosure();
  return (
    <LabeledField label={label}>
      <Row wraps>
        {selectedOptions.map((option) => (
          <Chip
            key={option.value}
            icon="close"
            label={option.label}
            aria-label={t('countryAdmin.removeItem', { name: option.label })}
            onPress={() => onChange(codes.filter((code) => code !== option.value))}
          />
        ))}
        <Chip icon="add" label={t('common.add')} onPress={sheet.open} />
      </Row>
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options.filter((option) => !codes.includes(option.value))}
          onSelect={(code) => onChange([...codes, code])}
          onClose={sheet.close}
        />
      )}
    </LabeledField>
  );
}
