const DONE_TAG = { tone: 'primary', icon: 'checkmark' };
export const LOCKED_TAG = { tone: 'neutral', icon: 'lock-closed-outline' };

export const VALIDITY_TAGS = {
  valid: DONE_TAG,
  expiringSoon: { tone: 'warning', icon: 'warning-outline' },
  expired: { tone: 'danger', icon: 'warning-outline' },
};

/** Returns Tag props for the arrival form of a result of `useTripStatus`. */
export function getFilingTag({ t, formatDate }, { summary, filingWindow }) {
  if (summary?.isFilingComplete) return { ...DONE_TAG, label: t('checklist.filing.complete') };
  const windowStatus = filingWindow?.status ?? 'open';
  const date = filingWindow && formatDate(filingWindow.openingDate, 'monthDay');
  return {
    tone: windowStatus === 'open' ? 'info' : 'neutral',
    icon: 'document-text-outline',
    label: t(`checklist.filing.${windowStatus}`, { date }),
  };
}
