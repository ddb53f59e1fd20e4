import { adminBusinessUpdateSchema } from '@majung/common/schemas/businessSchemas.js';
import FormTextField from '../components/form/FormTextField.js';
import SubmitButton from '../components/form/SubmitButton.js';
import AppText from '../components/ui/AppText.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useAdminBusinessUpdate } from '../services/businessService.js';
import { showToast } from '../utils/toasts.js';
import Sheet from './Sheet.js';

// The API accepts a decision without a note, but an owner cannot act on one.
const refusalSchema = adminBusinessUpdateSchema.refine(({ statusNote }) => Boolean(statusNote), {
  path: ['statusNote'],
  params: { reason: 'required' },
});

/** Confirms an admin's move of `business` to `status`. A rejection or suspension needs a reason. */
export default function BusinessDecisionSheet({ business, status, onDecided, onClose }) {
  const { t } = useLocale();
  const isApproval = status === 'approved';
  const update = useAdminBusinessUpdate(business.id);
  const form = useSchemaForm({
    schema: isApproval ? adminBusinessUpdateSchema : refusalSchema,
    defaultValues: { status, statusNote: '' },
    async onSubmit(values) {
      await update.mutateAsync(values);
      showToast(t('adminBusinesses.ownerNotified'));
      onDecided();
    },
  });

  return (
    <Sheet title={t(`adminBusinesses.decisions.${status}.title`)} onClose={onClose}>
      <AppText color="textSecondary">{t(`adminBusinesses.decisions.${status}.message`)}</AppText>
      {!isApproval && (
        <FormTextField
          control={form.control}
          name="statusNote"
          label={t('adminBusinesses.reason')}
          multiline
        />
      )}
      <SubmitButton
        form={form}
        variant={isApproval ? 'primary' : 'danger'}
        label={t(`adminBusinesses.decisions.${status}.confirm`)}
      />
    </Sheet>
  );
}
