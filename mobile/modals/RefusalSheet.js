import { useWatch } from 'react-hook-form';
import ChipField from '../components/form/ChipField.js';
import FormField from '../components/form/FormField.js';
import FormTextField from '../components/form/FormTextField.js';
import SubmitButton from '../components/form/SubmitButton.js';
import Notice from '../components/ui/Notice.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import Sheet from './Sheet.js';

/** Asks an owner for one of `reasons` before `onSubmit` moves an order or a reservation to `status`. */
export default function RefusalSheet({
  title,
  confirmLabel,
  warning,
  schema,
  status,
  reasons,
  onSubmit,
  onClose,
}) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema,
    defaultValues: { status, statusNote: '' },
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  const statusReason = useWatch({ control: form.control, name: 'statusReason' });

  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        component={ChipField}
        control={form.control}
        name="statusReason"
        label={t('queue.refusal.reason')}
        options={reasons.map((value) => ({ value, label: t(`queue.refusal.reasons.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="statusNote"
        label={t('queue.refusal.note')}
        placeholder={t('businessForm.optional')}
      />
      {warning && <Notice message={warning} />}
      <SubmitButton form={form} variant="danger" label={confirmLabel} disabled={!statusReason} />
    </Sheet>
  );
}
