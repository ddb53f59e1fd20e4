import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import Notice from './Notice.js';

/** Says how old `query`'s data is when the phone is offline or a refresh has failed. */
export default function CacheAgeBanner({ query, isBanner = true }) {
  const { t, formatInstant } = useLocale();
  const isOnline = useIsOnline();
  if (!query.dataUpdatedAt || (isOnline && !query.isRefetchError)) return null;

  const time = formatInstant(query.dataUpdatedAt);
  return (
    <Notice
      isBanner={isBanner}
      icon="cloud-offline-outline"
      message={t(isOnline ? 'states.refreshFailed' : 'states.offlineCached', { time })}
      action={isOnline && { label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
