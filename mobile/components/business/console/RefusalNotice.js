import { useLocale } from '../../../hooks/useLocale.js';
import Notice from '../../ui/Notice.js';

/** Says why `request`, an order or a reservation, ended early. */
export default function RefusalNotice({ request: { statusReason, statusNote } }) {
  const { t } = useLocale();
  if (!statusReason) return null;
  return (
    <Notice
      tone="neutral"
      message={[t(`refusalReasons.${statusReason}`), statusNote].filter(Boolean).join('\n')}
    />
  );
}
