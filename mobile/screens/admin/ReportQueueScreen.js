import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import ReportCaseCard from '../../components/admin/ReportCaseCard.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useReportCases } from '../../services/adminService.js';

const ILLUSTRATION_BY_STATE = { open: 'party-popper', resolved: 'clipboard' };

function ReportQueue({ navigation }) {
  const { t } = useLocale();
  const now = useNow();
  const [state, setState] = useState('open');
  const query = useReportCases(state);
  const tabs = ['open', 'resolved'].map((value) => ({
    value,
    label: t(`admin.reports.${value}.tab`),
  }));

  return (
    <>
      <UnderlineTabs tabs={tabs} value={state} onChange={setState} />
      <PagedList
        key={state}
        query={query}
        skeleton={<CardListSkeleton thumbnailSize={56} />}
        emptyState={{
          illustration: ILLUSTRATION_BY_STATE[state],
          title: t(`admin.reports.${state}.emptyTitle`),
          message: t(`admin.reports.${state}.emptyMessage`),
        }}
        renderItem={({ item }) => (
          <ReportCaseCard
            reportCase={item}
            now={now}
            onPress={() => navigation.navigate('AdminReport', { id: item.id })}
          />
        )}
      />
    </>
  );
}

export default function ReportQueueScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('admin.reports.title')}>
      <ReportQueue navigation={navigation} />
    </AdminScreen>
  );
}
