import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../theme/index.js';
import { useIsOnline } from './useConnection.js';

/** Returns a `refreshControl` element that spins only during a refresh that the user pulled. */
export function useRefreshControl(onRefresh, controlProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Offline, a refetch stays pending until the connection returns.
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primaryText]}
      tintColor={colors.primaryText}
      {...controlProps}
    />
  );
}
