import AdminScreen from '../../components/admin/AdminScreen.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import Column from '../../components/ui/Column.js';
import IllustrationTile from '../../components/ui/IllustrationTile.js';
import Notice from '../../components/ui/Notice.js';
import PagedList from '../../components/ui/PagedList.js';
import Row from '../../components/ui/Row.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useFailedJobs, useJobRetry } from '../../services/adminService.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { showToast } from '../../utils/toasts.js';

function FailedJobCard({ job: { id, name, failedAt, attemptCount, errorMessage } }) {
  const { t, formatInstant } = useLocale();
  const isOnline = useIsOnline();
  const jobRetry = useJobRetry(id);
  const handleRetry = () =>
    jobRetry.mutate(undefined, { onSuccess: () => showToast(t('admin.jobs.queued')) });

  return (
    <Card gap="md">
      <Row gap="md">
        <IllustrationTile name="wrench" gradient="mint" size={44} />
        <Column gap="xxs" flex={1}>
          <AppText variant="subheading">{t([`jobNames.${name}`, 'admin.jobs.otherName'])}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinLabels([
              formatInstant(failedAt),
              t('admin.jobs.attempts', { count: attemptCount }),
            ])}
          </AppText>
        </Column>
      </Row>
      {Boolean(errorMessage) && (
        <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button
        isSmall
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        disabled={!isOnline}
        isLoading={jobRetry.isPending}
        onPress={handleRetry}
      />
    </Card>
  );
}

function FailedJobList() {
  const { t } = useLocale();
  return (
    <PagedList
      query={useFailedJobs()}
      skeleton={<CardListSkeleton thumbnailSize={44} />}
      emptyState={{
        illustration: 'check-mark-button',
        title: t('admin.jobs.emptyTitle'),
        message: t('admin.jobs.emptyMessage'),
      }}
      renderItem={({ item }) => <FailedJobCard job={item} />}
    />
  );
}

export default function FailedJobsScreen() {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('admin.jobs.title')}>
      <FailedJobList />
    </AdminScreen>
  );
}
