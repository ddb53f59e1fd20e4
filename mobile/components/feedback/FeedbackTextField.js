import { MAX_FEEDBACK_LENGTH } from '@majung/common/schemas/feedbackSchemas.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useIsSignedIn } from '../../state/storeHooks.js';
import FormTextField from '../form/FormTextField.js';

/** The `text` field of a feedback form, with a hint that says what is sent along. */
export default function FeedbackTextField(fieldProps) {
  const { t } = useLocale();
  const { version } = useDevice().application;
  const hintKey = useIsSignedIn() ? 'feedback.accountHint' : 'feedback.guestHint';
  return (
    <FormTextField
      name="text"
      multiline
      characterLimit={MAX_FEEDBACK_LENGTH}
      hint={t(hintKey, { version })}
      {...fieldProps}
    />
  );
}
