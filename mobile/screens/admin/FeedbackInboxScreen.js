import { FEEDBACK_STATUSES } from '@majung/common/schemas/feedbackSchemas.js';
import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import FeedbackCard from '../../components/admin/FeedbackCard.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useFeedbackInbox } from '../../services/adminService.js';

function FeedbackInbox() {
  const { t } = useLocale();
  const now = useNow();
  const [status, setStatus] = useState('new');
  const query = useFeedbackInbox(status);
  const tabs = FEEDBACK_STATUSES.map((value) => ({
    value,
    label: t(`admin.feedback.statuses.${value}`),
  }));

  return (
    <>
      <UnderlineTabs tabs={tabs} value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={query}
        skeleton={<CardListSkeleton thumbnailSize={38} />}
        emptyState={{
          illustration: 'closed-mailbox-with-raised-flag',
          title: t('admin.feedback.emptyTitle'),
          message: t(`admin.feedback.emptyMessages.${status}`),
        }}
        renderItem={({ item }) => <FeedbackCard feedback={item} now={now} />}
      />
    </>
  );
}

export default function FeedbackInboxScreen() {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('admin.feedback.title')}>
      <FeedbackInbox />
    </AdminScreen>
  );
}
