import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import Notice from './Notice.js';

/** Explains, while offline, why an action is disabled. */
export default function OfflineNotice(noticeProps) {
  const { t } = useLocale();
  if (useIsOnline()) return null;
  return (
    <Notice icon="cloud-offline-outline" message={t('states.offlineAction')} {...noticeProps} />
  );
}
