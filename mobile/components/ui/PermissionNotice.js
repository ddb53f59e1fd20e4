import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import Notice from './Notice.js';

/** Explains a denied permission with `message`, and links to the phone's settings. */
export default function PermissionNotice(noticeProps) {
  const { t } = useLocale();
  const { links } = useDevice();
  return (
    <Notice
      action={{ label: t('common.openSettings'), onPress: links.openSettings }}
      {...noticeProps}
    />
  );
}
