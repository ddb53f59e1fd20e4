import { useIsOnline } from '../../hooks/useConnection.js';
import Button from '../ui/Button.js';
import OfflineNotice from '../ui/OfflineNotice.js';

/** Submits a `form` that needs the server. Offline, it is disabled under a notice. */
export default function SubmitButton({ form, disabled, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice />
      <Button
        disabled={disabled || !isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        {...buttonProps}
      />
    </>
  );
}
