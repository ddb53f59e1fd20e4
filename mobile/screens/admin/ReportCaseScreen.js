import AdminScreen from '../../components/admin/AdminScreen.js';
import ReportCaseDetails from '../../components/admin/ReportCaseDetails.js';
import ReportCaseSkeleton from '../../components/admin/ReportCaseSkeleton.js';
import ResolutionButtons from '../../components/admin/ResolutionButtons.js';
import QueryState from '../../components/ui/QueryState.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useReportCase } from '../../services/adminService.js';

function listDecisions({ resolution, availableResolutions }) {
  return ['removed', 'suspended'].includes(resolution) ? ['undo'] : availableResolutions;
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
      <QueryState query={query} skeleton={<ReportCaseSkeleton />}>
        {(reportCase) => <ReportCaseDetails reportCase={reportCase} onRefresh={query.refetch} />}
      </QueryState>
    </AdminScreen>
  );
}
