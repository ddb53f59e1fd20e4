import { createRangeFormSchema } from '@majung/common/schemas/listingSchemas.js';
import FormTextField from '../components/form/FormTextField.js';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import Chip from '../components/ui/Chip.js';
import Row from '../components/ui/Row.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import Sheet from './Sheet.js';

export default function RangeFilterSheet({ title, field, range, currency, onApply, onClose }) {
  const { t } = useLocale();
  const isAmount = field.kind === 'amount';

  function applyRange(newRange) {
    onApply(newRange);
    onClose();
  }

  const form = useSchemaForm({
    schema: createRangeFormSchema(field, currency),
    defaultValues: range,
    onSubmit: applyRange,
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Row align="flex-start">
        {['min', 'max'].map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`listings.range.${name}`)}
            suffix={isAmount ? currency : field.unit}
            inputMode="decimal"
            flex={1}
          />
        ))}
      </Row>
      {field.offersFree && (
        <Row>
          <Chip
            icon="gift-outline"
            label={t('listings.freeOnly')}
            isSelected={range.max === '0'}
            onPress={() => applyRange({ max: '0' })}
          />
        </Row>
      )}
      {isAmount && (
        <AppText variant="caption" color="textSecondary">
          {t('listings.range.currencyHint')}
        </AppText>
      )}
      <Row>
        <Button variant="secondary" label={t('common.clear')} onPress={() => applyRange({})} />
        <Button flex={1} label={t('listings.range.apply')} onPress={form.submitForm} />
      </Row>
    </Sheet>
  );
}
