import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../ui/Tag.js';

const TAG_PROPS_BY_STATUS = {
  unconfigured: { tone: 'warning' },
  importing: { tone: 'info', icon: 'sync' },
  healthy: { tone: 'primary', icon: 'checkmark-circle' },
  failing: { tone: 'danger', icon: 'alert-circle' },
};

export default function ImportFeedStatusTag({ status }) {
  const { t } = useLocale();
  return <Tag label={t(`importFeeds.statuses.${status}`)} {...TAG_PROPS_BY_STATUS[status]} />;
}
