import { useLocale } from '../../hooks/useLocale.js';
import { describeError } from '../../utils/errorMessages.js';
import EmptyState from './EmptyState.js';

export default function ErrorState({ error, title, onRetry, ...emptyStateProps }) {
  const { t } = useLocale();
  if (error.code === 'NOT_FOUND') {
    return (
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={t('states.notFoundTitle')}
        message={describeError(error)}
        {...emptyStateProps}
      />
    );
  }
  return (
    <EmptyState
      illustration="satellite-antenna"
      title={title ?? t('states.errorTitle')}
      message={describeError(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
