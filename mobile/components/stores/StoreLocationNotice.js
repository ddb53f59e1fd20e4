import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';

/** Explains why the list is by popularity, while the phone's position is unknown. */
export default function StoreLocationNotice() {
  const { t } = useLocale();
  const { status, requestPosition } = usePosition();
  const noticeProps = { isBanner: true, tone: 'primary', icon: 'location-outline' };

  if (status === 'loading' || status === 'available') return null;
  if (status === 'denied')
    return <PermissionNotice {...noticeProps} message={t('stores.locationPrompt')} />;
  const [messageKey, labelKey] =
    status === 'unavailable'
      ? ['stores.locationUnavailable', 'common.retry']
      : ['stores.locationPrompt', 'stores.useLocation'];
  return (
    <Notice
      {...noticeProps}
      message={t(messageKey)}
      action={{ label: t(labelKey), onPress: requestPosition }}
    />
  );
}
