import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import OfflineNotice from '../components/ui/OfflineNotice.js';
import { useLocale } from '../hooks/useLocale.js';
import { useOutboxActions, useOutboxEntries } from '../services/chatOutboxService.js';
import { useThreadExit } from '../services/threadService.js';
import { useTextDraft } from '../state/textDraftStore.js';
import ActionSheet from './ActionSheet.js';
import BlockSheet from './BlockSheet.js';
import ConfirmationSheet from './ConfirmationSheet.js';
import ReportSheet from './ReportSheet.js';

function LeaveThreadSheet({ thread, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const threadExit = useThreadExit(thread.id);
  const outboxEntries = useOutboxEntries(thread.id);
  const { deleteEntry } = useOutboxActions();
  const [, setDraft] = useTextDraft(thread.id);

  async function handleConfirm() {
    await threadExit.mutateAsync();
    outboxEntries.forEach(deleteEntry);
    setDraft('');
    navigation.goBack();
  }

  return (
    <ConfirmationSheet
      title={t('chat.leaveTitle')}
      message={t(thread.isGroup ? 'chat.leaveGroupMessage' : 'chat.leaveMessage')}
      confirmLabel={t('chat.leave')}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <OfflineNotice />
    </ConfirmationSheet>
  );
}

export default function ThreadMenuSheet({ thread, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [step, setStep] = useState('menu');
  const { counterpart } = thread;

  if (step === 'leave') return <LeaveThreadSheet thread={thread} onClose={onClose} />;
  if (step === 'report' && counterpart)
    return <ReportSheet targetType="user" targetId={counterpart.id} onClose={onClose} />;
  if (step === 'block' && counterpart)
    return <BlockSheet user={counterpart} onBlocked={navigation.goBack} onClose={onClose} />;

  const counterpartActions = [
    thread.canSend && {
      icon: 'person-circle-outline',
      title: t('chat.viewProfile'),
      onPress: () => navigation.navigate('PublicProfile', { id: counterpart.id }),
    },
    {
      icon: 'flag-outline',
      title: t('reports.report'),
      subtitle: thread.canSend && t('chat.reportMessageHint'),
      keepsOpen: true,
      onPress: () => setStep('report'),
    },
    {
      icon: 'ban-outline',
      title: t('blocks.block'),
      keepsOpen: true,
      onPress: () => setStep('block'),
    },
  ];
  return (
    <ActionSheet
      onClose={onClose}
      actions={[
        ...(counterpart ? counterpartActions : []),
        {
          icon: 'exit-outline',
          title: t('chat.leave'),
          isDestructive: true,
          keepsOpen: true,
          onPress: () => setStep('leave'),
        },
      ]}
    />
  );
}
