import { feedbackSchema } from '@majung/common/schemas/feedbackSchemas.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useFeedbackSubmission, usePendingFeedback } from '../../services/feedbackService.js';
import { useWriteQueueWorkers } from '../../services/writeQueueService.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Notice from '../ui/Notice.js';
import FeedbackTextField from './FeedbackTextField.js';
import PendingFeedbackCard from './PendingFeedbackCard.js';

/** Feedback from the error screen, where navigation and the background tasks are unmounted. */
export default function CrashFeedbackForm() {
  const { t } = useLocale();
  const submitFeedback = useFeedbackSubmission();
  const pendingWrite = usePendingFeedback().at(-1);
  const form = useSchemaForm({
    schema: feedbackSchema,
    defaultValues: { category: 'crash', text: '' },
    onSubmit: submitFeedback,
  });
  useWriteQueueWorkers();

  if (!form.formState.isSubmitSuccessful) {
    return (
      <Column gap="md">
        <FeedbackTextField autoFocus control={form.control} label={t('feedback.crashText')} />
        <Button variant="secondary" label={t('feedback.send')} onPress={form.submitForm} />
      </Column>
    );
  }
  if (pendingWrite) return <PendingFeedbackCard write={pendingWrite} />;
  return <Notice tone="primary" icon="checkmark-circle" message={t('feedback.thanks')} />;
}
