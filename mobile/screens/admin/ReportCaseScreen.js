import { View } from 'react-native';
import AdminScreen from '../../components/admin/AdminScreen.js';
import ReportCaseTags from '../../components/admin/ReportCaseTags.js';
import ResolutionButtons from '../../components/admin/ResolutionButtons.js';
import SnapshotCard from '../../components/admin/SnapshotCard.js';
import AppText from '../../components/ui/AppText.js';
import Avatar from '../../components/ui/Avatar.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import Row from '../../components/ui/Row.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import Tag from '../../components/ui/Tag.js';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useReportCase } from '../../services/adminService.js';

/** The author can edit between two reports, so a case can have several snapshots. */
function groupBySnapshot(reports) {
  const reportsBySnapshot = new Map();
  for (const report of reports) {
    const key = JSON.stringify(report.snapshot);
    reportsBySnapshot.set(key, [...(reportsBySnapshot.get(key) ?? []), report]);
  }
  return [...reportsBySnapshot.values()];
}

function listDecisions({ resolution, availableResolutions }) {
  return ['removed', 'suspended'].includes(resolution) ? ['undo'] : availableResolutions;
}

function CaseDetails({ reportCase, onRefresh }) {
  const { t } = useLocale();
  const openLink = useLinkOpener();
  const { author, link, targetType, contentState, reportCount, reports } = reportCase;
  // An admin sees no more than other users outside the queue, and never a conversation.
  const canOpenTarget =
    Boolean(link) && contentState === 'visible' && !author?.isSuspended && targetType !== 'message';

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <Row>
        <ReportCaseTags reportCase={reportCase} />
        <AppText variant="captionStrong" color="textSecondary">
          {t('admin.reports.count', { count: reportCount })}
        </AppText>
      </Row>
      {(author || canOpenTarget) && (
        <RowGroup>
          {author && (
            <ListRow
              leading={<Avatar user={author} size={38} />}
              title={author.displayName}
              subtitle={t('admin.reports.author')}
              trailing={
                author.isSuspended && (
                  <View>
                    <Tag tone="danger" label={t('admin.suspensions.tag')} />
                  </View>
                )
              }
            />
          )}
          {canOpenTarget && (
            <ListRow
              icon="open-outline"
              title={t('admin.reports.openTarget')}
              onPress={() => openLink(link)}
            />
          )}
        </RowGroup>
      )}
      {groupBySnapshot(reports).map((group) => (
        <SnapshotCard key={group[0].id} reports={group} />
      ))}
    </ScreenScrollView>
  );
}

export default function ReportCaseScreen({ navigation, route }) {
  const { t } = useLocale();
  const query = useReportCase(route.params.id);
  const decisions = query.data ? listDecisions(query.data) : [];

  return (
    <AdminScreen
      title={t('admin.reports.caseTitle')}
      footer={
        decisions.length > 0 && (
          <ResolutionButtons
            caseId={route.params.id}
            decisions={decisions}
            onResolved={navigation.goBack}
          />
        )
      }
    >
      <QueryState query={query}>
        {(reportCase) => <CaseDetails reportCase={reportCase} onRefresh={query.refetch} />}
      </QueryState>
    </AdminScreen>
  );
}
