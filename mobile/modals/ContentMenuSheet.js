import { useState } from 'react';
import { useLocale } from '../hooks/useLocale.js';
import { useSignedInAction } from '../hooks/useSignedInAction.js';
import { useAccountId } from '../state/storeHooks.js';
import ActionSheet from './ActionSheet.js';
import BlockSheet from './BlockSheet.js';
import ConfirmationSheet from './ConfirmationSheet.js';
import ReportSheet from './ReportSheet.js';

/**
 * The menu of a post, listing, comment or profile, and its sheets. Anybody but `author` can report
 * and block. `onEdit` adds Edit, and `deletion`, as `{ title, message, onConfirm }`, adds Delete.
 */
export default function ContentMenuSheet({
  targetType,
  targetId,
  isJob,
  author,
  onEdit,
  deletion,
  onBlocked,
  onClose,
}) {
  const { t } = useLocale();
  const isAuthor = useAccountId() === author.id;
  const [step, setStep] = useState('menu');
  const handleBlockPress = useSignedInAction(t('blocks.guestReason'), () => setStep('block'));

  if (step === 'report')
    return (
      <ReportSheet targetType={targetType} targetId={targetId} isJob={isJob} onClose={onClose} />
    );
  if (step === 'block') return <BlockSheet user={author} onBlocked={onBlocked} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmationSheet
        confirmLabel={t('common.delete')}
        isDestructive
        onClose={onClose}
        {...deletion}
      />
    );
  }

  const actions = [
    onEdit && { icon: 'create-outline', title: t('common.edit'), onPress: onEdit },
    !isAuthor && {
      icon: 'flag-outline',
      title: t('reports.report'),
      keepsOpen: true,
      onPress: () => setStep('report'),
    },
    !isAuthor && {
      icon: 'ban-outline',
      title: t('profile.block', { name: author.displayName }),
      isDestructive: true,
      keepsOpen: true,
      onPress: handleBlockPress,
    },
    deletion && {
      icon: 'trash-outline',
      title: t('common.delete'),
      isDestructive: true,
      keepsOpen: true,
      onPress: () => setStep('delete'),
    },
  ];
  return <ActionSheet actions={actions} onClose={onClose} />;
}
