import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import Notice from './Notice.js';
import PermissionNotice from './PermissionNotice.js';

/**
 * Explains a list's order while the phone's position is unknown: `permissionMessage` without the
 * permission, and `unavailableMessage` without a fix. Other props go to `Notice`.
 */
export default function LocationNotice({ permissionMessage, unavailableMessage, ...otherProps }) {
  const { t } = useLocale();
  const { status, requestPosition } = usePosition();
  const noticeProps = { icon: 'location-outline', ...otherProps };

  if (status === 'loading' || status === 'available') return null;
  if (status === 'denied') return <PermissionNotice {...noticeProps} message={permissionMessage} />;

  const isUnavailable = status === 'unavailable';
  return (
    <Notice
      {...noticeProps}
      message={isUnavailable ? unavailableMessage : permissionMessage}
      action={{
        label: t(isUnavailable ? 'common.retry' : 'common.useLocation'),
        onPress: requestPosition,
      }}
    />
  );
}
