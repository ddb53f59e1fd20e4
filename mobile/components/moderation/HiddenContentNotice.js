import { useLocale } from '../../hooks/useLocale.js';
import { useHiddenContentReasons } from '../../services/reportService.js';
import Notice from '../ui/Notice.js';

/** Tells the author of content whose `moderationState` is `hidden` why others cannot see it. */
export default function HiddenContentNotice({ targetType, targetId, ...noticeProps }) {
  const { t } = useLocale();
  const { data } = useHiddenContentReasons({ targetType, targetId });
  const reasons = data?.reasons.map((reason) => t(`reports.reasons.${reason}`)).join(', ');
  const message = reasons ? t('reports.hiddenWithReasons', { reasons }) : t('reports.hidden');
  return <Notice icon="eye-off-outline" message={message} {...noticeProps} />;
}
