import { useLocale } from '../../hooks/useLocale.js';
import { listServiceLabels } from '../../utils/storeLabels.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';

/** `children` are tags that come before the services. */
export default function ServiceTags({ offers, children }) {
  const { t } = useLocale();
  return (
    <Row wraps gap="xs">
      {children}
      {listServiceLabels(t, offers).map((label) => (
        <Tag key={label} label={label} />
      ))}
    </Row>
  );
}
