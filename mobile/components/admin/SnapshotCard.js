import { useLocale } from '../../hooks/useLocale.js';
import { getUserName } from '../../utils/chatLabels.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import ListRow from '../ui/ListRow.js';
import Notice from '../ui/Notice.js';
import SnapshotMedia from './SnapshotMedia.js';

function ReportRow({ report: { reason, reporter, note, createdAt } }) {
  const { t, formatInstant } = useLocale();
  const isAutomatic = reason === 'wordList';
  const reporterName = isAutomatic ? t('admin.reports.automatic') : getUserName(t, reporter);
  return (
    <Column gap="xs">
      <Divider />
      <ListRow
        icon="flag-outline"
        title={t(`reports.reasons.${reason}`)}
        subtitle={`${reporterName} · ${formatInstant(createdAt)}`}
      />
      {note && (
        <Notice icon={isAutomatic ? 'text-outline' : 'chatbox-ellipses-outline'} message={note} />
      )}
    </Column>
  );
}

/** One version of the reported content, with the `reports` that were sent about it. */
export default function SnapshotCard({ reports }) {
  const { t } = useLocale();
  const { title, text, media } = reports[0].snapshot;
  return (
    <Card>
      <AppText variant="captionStrong" color="primaryText">
        {t('admin.reports.snapshot')}
      </AppText>
      {media.length > 0 && <SnapshotMedia media={media} />}
      {Boolean(title) && (
        <AppText variant="subheading" selectable>
          {title}
        </AppText>
      )}
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </Card>
  );
}
