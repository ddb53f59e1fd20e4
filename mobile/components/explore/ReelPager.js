import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { buildPagingProps } from '../media/pagingProps.js';
import Button from '../ui/Button.js';
import ReelItem from './ReelItem.js';
import { reelStyles } from './reelStyles.js';

const PREFETCH_DISTANCE_POSTS = 4;

const MemoizedReelItem = memo(ReelItem);

/** Pages vertically through the posts of `query`, each `height` points tall. */
export default function ReelPager({ query, height, position, emptyState }) {
  const { t } = useLocale();
  const listRef = useRef(null);
  const [scrollIndex, setScrollIndex] = useState(0);
  const refreshControl = useRefreshControl(query.refetch, {
    progressViewOffset: useSafeAreaInsets().top,
  });
  useScrollToTop(listRef);
  const lastIndex = query.data.length - 1;
  const activeIndex = Math.min(scrollIndex, lastIndex);

  function handleEndReached() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  const renderPost = ({ item, index }) => (
    <MemoizedReelItem
      post={item}
      height={height}
      position={position}
      isActive={index === activeIndex}
      isPreloaded={index === activeIndex + 1}
    />
  );

  return (
    <>
      <FlatList
        ref={listRef}
        aria-label={t('feed.label')}
        data={query.data}
        renderItem={renderPost}
        ListEmptyComponent={<View style={{ height }}>{emptyState}</View>}
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        onEndReachedThreshold={PREFETCH_DISTANCE_POSTS}
        {...buildPagingProps(height, setScrollIndex)}
      />
      {query.isFetchNextPageError && activeIndex === lastIndex && (
        <View style={[reelStyles.centeredOverlay, reelStyles.passThrough]}>
          <Button
            isSmall
            variant="light"
            icon="refresh"
            label={t('states.loadMoreFailed')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        </View>
      )}
    </>
  );
}
