import { useState } from 'react';
import { useExternalActions } from '../hooks/useExternalActions.js';
import { useLocale } from '../hooks/useLocale.js';
import { useOutboxActions } from '../services/chatOutboxService.js';
import ActionSheet from './ActionSheet.js';
import BlockSheet from './BlockSheet.js';
import ReportSheet from './ReportSheet.js';

/** The actions on one row of a conversation. */
export default function MessageMenuSheet({ row: { message, status }, onClose }) {
  const { t } = useLocale();
  const { copyText } = useExternalActions();
  const { retryEntry, deleteEntry } = useOutboxActions();
  const [step, setStep] = useState('menu');
  const isReceived = status === null;
  const hasFailed = status === 'failed';

  if (step === 'report')
    return <ReportSheet targetType="message" targetId={message.id} onClose={onClose} />;
  if (step === 'block') return <BlockSheet user={message.sender} onClose={onClose} />;
  return (
    <ActionSheet
      title={hasFailed && t('chat.failedTitle')}
      onClose={onClose}
      actions={[
        hasFailed && {
          icon: 'refresh',
          title: t('chat.sendAgain'),
          onPress: () => retryEntry(message),
        },
        message.text && {
          icon: 'copy-outline',
          title: t('common.copy'),
          onPress: () => copyText(message.text),
        },
        hasFailed && {
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteEntry(message),
        },
        isReceived && {
          icon: 'flag-outline',
          title: t('reports.report'),
          keepsOpen: true,
          onPress: () => setStep('report'),
        },
        isReceived &&
          message.sender && {
            icon: 'ban-outline',
            title: t('blocks.block'),
            isDestructive: true,
            keepsOpen: true,
            onPress: () => setStep('block'),
          },
      ]}
    />
  );
}
