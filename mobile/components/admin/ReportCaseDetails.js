import { Fragment } from 'react';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useLocale } from '../../hooks/useLocale.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import SectionHeader from '../ui/SectionHeader.js';
import ReportCaseTags from './ReportCaseTags.js';
import ReportRow from './ReportRow.js';
import SnapshotCard from './SnapshotCard.js';

/** The author can edit between two reports, so a case can have several snapshots. */
function groupBySnapshot(reports) {
  const reportsBySnapshot = new Map();
  for (const report of reports) {
    const key = JSON.stringify(report.snapshot);
    reportsBySnapshot.set(key, [...(reportsBySnapshot.get(key) ?? []), report]);
  }
  return [...reportsBySnapshot.values()];
}

function CaseHeading({ reportCase }) {
  const { t, formatInstant } = useLocale();
  const { reasons, reportCount, createdAt, resolvedAt } = reportCase;
  const [mostFrequentReason] = reasons;
  const timeText = resolvedAt
    ? t('admin.reports.resolvedAt', { time: formatInstant(resolvedAt) })
    : t('admin.reports.openedAt', { time: formatInstant(createdAt) });
  return (
    <Column gap="xs">
      <Row>
        <ReportCaseTags reportCase={reportCase} />
      </Row>
      <AppText variant="title" role="heading">
        {t(`reports.reasons.${mostFrequentReason}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinLabels([t('admin.reports.count', { count: reportCount }), timeText])}
      </AppText>
    </Column>
  );
}

export default function ReportCaseDetails({ reportCase, onRefresh }) {
  const { t } = useLocale();
  const openLink = useLinkOpener();
  const { author, link, targetType, contentState, reports } = reportCase;
  // An admin sees no more than other users outside the queue, and never a conversation.
  const canOpenTarget =
    Boolean(link) && contentState === 'visible' && !author?.isSuspended && targetType !== 'message';

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <CaseHeading reportCase={reportCase} />
      {groupBySnapshot(reports).map((group) => (
        <Fragment key={group[0].id}>
          <SnapshotCard snapshot={group[0].snapshot} author={author} />
          <SectionHeader title={t('admin.reports.history')} />
          <RowGroup>
            {group.map((report) => (
              <ReportRow key={report.id} report={report} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {canOpenTarget && (
        <Button
          isSmall
          variant="text"
          icon="open-outline"
          label={t('admin.reports.openTarget')}
          onPress={() => openLink(link)}
        />
      )}
    </ScreenScrollView>
  );
}
