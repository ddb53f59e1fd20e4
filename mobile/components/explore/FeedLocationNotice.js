import { useLocale } from '../../hooks/useLocale.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';

/** Explains why the feed shows popular posts. `failure` is a status of `usePosition`, or null. */
export default function FeedLocationNotice({ failure, onRetry, isBanner }) {
  const { t } = useLocale();
  if (!failure) return null;
  if (failure === 'denied') {
    return (
      <PermissionNotice
        isBanner={isBanner}
        icon="location-outline"
        message={t('feed.locationDenied')}
      />
    );
  }
  return (
    <Notice
      isBanner={isBanner}
      icon="location-outline"
      message={t('feed.locationUnavailable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
