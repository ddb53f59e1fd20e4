import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { showErrorToast, showToast } from '../../utils/toasts.js';
import Button from '../ui/Button.js';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from when it appears, and again after each `onResend`. */
export default function ResendCodeButton({ onResend }) {
  const { t } = useLocale();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.floor((now - sentAt) / 1000);
  const resending = useMutation({
    mutationFn: onResend,
    onError: showErrorToast,
    onSuccess() {
      setSentAt(now);
      showToast(t('signIn.resent'));
    },
  });

  return (
    <Button
      variant="text"
      isSmall
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      disabled={seconds > 0}
      isLoading={resending.isPending}
      onPress={resending.mutate}
    />
  );
}
