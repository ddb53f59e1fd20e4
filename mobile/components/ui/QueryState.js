import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import CacheAgeBanner from './CacheAgeBanner.js';
import ErrorState from './ErrorState.js';
import ListSkeleton from './ListSkeleton.js';

// After these, the server no longer lets the user see what is in the cache.
const REVOKING_ERROR_CODES = ['NOT_FOUND', 'FORBIDDEN'];

/**
 * Renders `children(data)`, under the cache's age when it cannot be refreshed; without data, the
 * `skeleton` or the error. `isCompact` is for a section of a screen, and omits the age.
 */
export default function QueryState({
  query,
  skeleton = <ListSkeleton />,
  errorTitle,
  isCompact,
  isOnDark,
  showsCacheAge = !isCompact,
  children,
}) {
  const { t } = useLocale();
  const isOnline = useIsOnline();

  if (query.data !== undefined && !REVOKING_ERROR_CODES.includes(query.error?.code)) {
    return (
      <>
        {showsCacheAge && <CacheAgeBanner query={query} />}
        {children(query.data)}
      </>
    );
  }

  const error = query.error ?? (isOnline ? null : { code: 'NETWORK_FAILED' });
  if (error) {
    return (
      <ErrorState
        error={error}
        title={errorTitle}
        onRetry={query.refetch}
        isCompact={isCompact}
        isOnDark={isOnDark}
      />
    );
  }
  return (
    <View
      accessible
      aria-busy
      aria-label={t('states.loading')}
      style={!isCompact && styles.fullScreen}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  fullScreen: { flex: 1, overflow: 'hidden' },
});
