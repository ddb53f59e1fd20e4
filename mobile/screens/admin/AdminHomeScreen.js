import { COUNT_CAP, formatCappedCount } from '@majung/common/rules/counts.js';
import AdminHomeSkeleton from '../../components/admin/AdminHomeSkeleton.js';
import AdminScreen from '../../components/admin/AdminScreen.js';
import CountTile from '../../components/admin/CountTile.js';
import FeedHealthRows from '../../components/admin/FeedHealthRows.js';
import AppText from '../../components/ui/AppText.js';
import Column from '../../components/ui/Column.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import Row from '../../components/ui/Row.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAdminSummary } from '../../services/adminService.js';
import { useImportFeeds } from '../../services/importFeedService.js';

const COUNT_TILES = [
  {
    route: 'AdminReports',
    countName: 'openReportCount',
    illustration: 'triangular-flag',
    gradient: 'peach',
  },
  {
    route: 'AdminBusinesses',
    countName: 'pendingBusinessCount',
    illustration: 'convenience-store',
    gradient: 'lavender',
  },
  {
    route: 'AdminFeedback',
    countName: 'newFeedbackCount',
    illustration: 'closed-mailbox-with-raised-flag',
    gradient: 'sky',
  },
  {
    route: 'AdminFailedJobs',
    countName: 'failedJobCount',
    illustration: 'wrench',
    gradient: 'mint',
  },
];

const ROWS_BY_SECTION = {
  editors: [
    { route: 'AdminBusinesses', icon: 'storefront-outline', titleKey: 'adminBusinesses.title' },
    { route: 'AdminCountries', icon: 'earth-outline', titleKey: 'admin.home.countries' },
    { route: 'AdminAppLinks', icon: 'apps-outline', titleKey: 'admin.home.appLinks' },
    { route: 'AdminAds', icon: 'megaphone-outline', titleKey: 'admin.ads.title' },
  ],
  safety: [
    {
      route: 'AdminSuspensions',
      icon: 'ban-outline',
      titleKey: 'admin.suspensions.title',
      countName: 'suspendedUserCount',
    },
    { route: 'AdminWords', icon: 'text-outline', titleKey: 'admin.words.title' },
    { route: 'AdminAuditLog', icon: 'time-outline', titleKey: 'admin.auditLog.title' },
  ],
};

function formatHeadline(t, summary) {
  const counts = COUNT_TILES.map(({ countName }) => summary[countName]);
  const count = counts.reduce((total, tileCount) => total + tileCount);
  return count < COUNT_CAP
    ? t('admin.home.headline', { count })
    : t('admin.home.cappedHeadline', { minimum: COUNT_CAP });
}

function AdminOverview({ navigation }) {
  const { t } = useLocale();
  const summaryQuery = useAdminSummary();
  const feedsQuery = useImportFeeds();
  const handleRefresh = () => Promise.all([summaryQuery.refetch(), feedsQuery.refetch()]);

  return (
    <QueryState query={summaryQuery} skeleton={<AdminHomeSkeleton />}>
      {(summary) => (
        <ScreenScrollView onRefresh={handleRefresh}>
          <AppText variant="title" role="heading">
            {formatHeadline(t, summary)}
          </AppText>
          <Row wraps gap="md" align="stretch">
            {COUNT_TILES.map(({ route, countName, ...tileProps }) => (
              <CountTile
                key={route}
                count={summary[countName]}
                label={t(`admin.home.${countName}`)}
                onPress={() => navigation.navigate(route)}
                {...tileProps}
              />
            ))}
          </Row>
          <SectionHeader title={t('admin.home.feeds')} />
          <FeedHealthRows query={feedsQuery} onPress={() => navigation.navigate('AdminFeeds')} />
          {Object.entries(ROWS_BY_SECTION).map(([section, rows]) => (
            <Column key={section} gap="md">
              <SectionHeader title={t(`admin.home.${section}`)} />
              <RowGroup>
                {rows.map(({ route, icon, titleKey, countName }) => (
                  <ListRow
                    key={route}
                    icon={icon}
                    title={t(titleKey)}
                    value={summary[countName] && formatCappedCount(summary[countName])}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowGroup>
            </Column>
          ))}
        </ScreenScrollView>
      )}
    </QueryState>
  );
}

export default function AdminHomeScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('admin.title')}>
      <AdminOverview navigation={navigation} />
    </AdminScreen>
  );
}
