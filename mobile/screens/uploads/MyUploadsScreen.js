import AppText from '../../components/ui/AppText.js';
import EmptyState from '../../components/ui/EmptyState.js';
import Notice from '../../components/ui/Notice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import UploadJobItem from '../../components/uploads/UploadJobItem.js';
import { useConnectionType } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useUploadJobs } from '../../services/uploadQueueService.js';
import { describeNonWifiConnection } from '../../utils/describeNonWifiConnection.js';

const ICON_BY_CONNECTION_TYPE = { cellular: 'cellular', none: 'cloud-offline', vpn: 'shield-half' };

function ConnectionBanner({ jobs }) {
  const { t } = useLocale();
  const connectionType = useConnectionType();
  const count = jobs.filter(({ status }) => ['waitingForWifi', 'offline'].includes(status)).length;
  if (count === 0) return null;

  const reason = describeNonWifiConnection(t, connectionType);
  const messageKey = connectionType === 'none' ? 'uploads.offlineBanner' : 'uploads.wifiBanner';
  return (
    <Notice
      isBanner
      icon={ICON_BY_CONNECTION_TYPE[connectionType]}
      message={t(messageKey, { reason, count })}
    />
  );
}

export default function MyUploadsScreen({ navigation }) {
  const { t } = useLocale();
  const jobs = useUploadJobs();
  const unfinishedJobs = jobs.filter(({ status }) => status !== 'done');
  const doneJobs = jobs.filter(({ status }) => status === 'done').reverse();

  return (
    <Screen title={t('uploads.title')}>
      <SignInGate illustration="outbox-tray" reason={t('newPost.guestReason')}>
        <ConnectionBanner jobs={jobs} />
        <ScreenScrollView>
          {[...unfinishedJobs, ...doneJobs].map((job) => (
            <UploadJobItem key={job.id} job={job} />
          ))}
          {unfinishedJobs.length > 0 && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('uploads.resumeHint')}
            </AppText>
          )}
          {jobs.length === 0 && (
            <EmptyState
              illustration="outbox-tray"
              title={t('uploads.emptyTitle')}
              message={t('uploads.emptyMessage')}
              action={{ label: t('newPost.title'), onPress: () => navigation.navigate('NewPost') }}
            />
          )}
        </ScreenScrollView>
      </SignInGate>
    </Screen>
  );
}
