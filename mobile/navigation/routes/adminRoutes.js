import AdEditScreen from '../../screens/admin/AdEditScreen.js';
import AdListScreen from '../../screens/admin/AdListScreen.js';
import AdminHomeScreen from '../../screens/admin/AdminHomeScreen.js';
import AuditLogScreen from '../../screens/admin/AuditLogScreen.js';
import FailedJobsScreen from '../../screens/admin/FailedJobsScreen.js';
import FeedbackInboxScreen from '../../screens/admin/FeedbackInboxScreen.js';
import ImportFeedFormScreen from '../../screens/admin/ImportFeedFormScreen.js';
import ImportFeedsScreen from '../../screens/admin/ImportFeedsScreen.js';
import NewAdScreen from '../../screens/admin/NewAdScreen.js';
import ReportCaseScreen from '../../screens/admin/ReportCaseScreen.js';
import ReportQueueScreen from '../../screens/admin/ReportQueueScreen.js';
import SuspendedUsersScreen from '../../screens/admin/SuspendedUsersScreen.js';
import WordListScreen from '../../screens/admin/WordListScreen.js';

export default [
  { name: 'Admin', component: AdminHomeScreen, path: 'admin' },
  { name: 'AdminReports', component: ReportQueueScreen, path: 'admin/reports' },
  { name: 'AdminReport', component: ReportCaseScreen, path: 'admin/reports/:id' },
  { name: 'AdminSuspensions', component: SuspendedUsersScreen, path: 'admin/suspensions' },
  { name: 'AdminWords', component: WordListScreen, path: 'admin/words' },
  { name: 'AdminAuditLog', component: AuditLogScreen, path: 'admin/audit-log' },
  { name: 'AdminFailedJobs', component: FailedJobsScreen, path: 'admin/failed-jobs' },
  { name: 'AdminFeedback', component: FeedbackInboxScreen, path: 'admin/feedback' },
  { name: 'AdminAds', component: AdListScreen, path: 'admin/ads' },
  { name: 'AdminNewAd', component: NewAdScreen, path: 'admin/ads/new' },
  { name: 'AdminAd', component: AdEditScreen, path: 'admin/ads/:id' },
  { name: 'AdminFeeds', component: ImportFeedsScreen, path: 'admin/feeds' },
  { name: 'AdminFeedForm', component: ImportFeedFormScreen },
];
