import { useLocale } from '../../hooks/useLocale.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';

/** A case's kind of target, and what has happened to it. */
export default function ReportCaseTags({ reportCase: { targetType, resolution, contentState } }) {
  const { t } = useLocale();
  return (
    <Row gap="xs" wraps flex={1}>
      <Tag label={t(`reports.targetTypes.${targetType}`)} />
      {resolution && (
        <Tag
          tone={resolution === 'dismissed' ? 'neutral' : 'danger'}
          label={t(`admin.reports.${resolution}.outcome`)}
        />
      )}
      {!resolution && contentState === 'hidden' && (
        <Tag tone="warning" icon="eye-off-outline" label={t('admin.reports.hidden')} />
      )}
    </Row>
  );
}
