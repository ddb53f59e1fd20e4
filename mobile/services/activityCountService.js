import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApiQuery } from './apiHooks.js';
import { ORDERS_KEY } from './orderService.js';
import { usePublicProfile } from './postService.js';
import { useSavedPhraseCount } from './studyService.js';

/** Returns the account's counts, refetched whenever the screen gains focus. One is undefined until known. */
export function useActivityCounts(accountId) {
  const { data: profile, refetch: refetchProfile } = usePublicProfile(accountId);
  const { data: orders, refetch: refetchOrders } = useApiQuery({
    queryKey: [...ORDERS_KEY, 'count'],
    path: '/me/order-count',
  });
  const phraseCount = useSavedPhraseCount();

  useFocusEffect(
    useCallback(() => {
      refetchProfile({ cancelRefetch: false });
      refetchOrders({ cancelRefetch: false });
    }, [refetchProfile, refetchOrders]),
  );

  return {
    posts: profile?.postCount,
    listings: profile?.listingCount,
    orders: orders?.orderCount,
    phrases: phraseCount,
  };
}
