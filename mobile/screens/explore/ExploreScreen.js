import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import FeedHeader from '../../components/explore/FeedHeader.js';
import ReelPager from '../../components/explore/ReelPager.js';
import ReelSkeleton from '../../components/explore/ReelSkeleton.js';
import { reelStyles } from '../../components/explore/reelStyles.js';
import CacheAgeBanner from '../../components/ui/CacheAgeBanner.js';
import EmptyState from '../../components/ui/EmptyState.js';
import LocationNotice from '../../components/ui/LocationNotice.js';
import QueryState from '../../components/ui/QueryState.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useFeedFilters } from '../../hooks/useFeedFilters.js';
import { useLocale } from '../../hooks/useLocale.js';
import FeedFilterSheet from '../../modals/FeedFilterSheet.js';
import { usePostFeed } from '../../services/postService.js';

export default function ExploreScreen({ navigation }) {
  const { t } = useLocale();
  const filterSheet = useDisclosure();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const { filters, feedOptions, position, isFallbackFeed, updateFilters } = useFeedFilters();
  const query = usePostFeed(feedOptions);

  const locationNotice = isFallbackFeed && (
    <LocationNotice
      isBanner={!filterSheet.isOpen}
      permissionMessage={t('feed.locationDenied')}
      unavailableMessage={t('feed.locationUnavailable')}
    />
  );
  const emptyState =
    filters.category || feedOptions.radiusKm
      ? {
          illustration: 'compass',
          title: t('feed.noMatchesTitle'),
          message: t('feed.noMatchesMessage'),
          action: {
            label: t('feed.clearFilters'),
            onPress: () => updateFilters({ category: null, radiusKm: null }),
          },
        }
      : {
          illustration: 'camera-with-flash',
          title: t('feed.emptyTitle'),
          message: t('feed.emptyMessage'),
          action: { label: t('feed.share'), onPress: () => navigation.navigate('NewPost') },
        };

  return (
    <View
      style={reelStyles.screen}
      // A hidden tab can be laid out with no height.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <QueryState
        query={query}
        isOnDark
        showsCacheAge={false}
        skeleton={<ReelSkeleton />}
        errorTitle={t('feed.errorTitle')}
      >
        {() => (
          <ReelPager
            key={JSON.stringify(filters)}
            query={query}
            height={height}
            position={position}
            emptyState={<EmptyState isOnDark {...emptyState} />}
          />
        )}
      </QueryState>
      <FeedHeader filters={filters} onChange={updateFilters} onFiltersPress={filterSheet.open}>
        <CacheAgeBanner query={query} />
        {!filterSheet.isOpen && locationNotice}
      </FeedHeader>
      {filterSheet.isOpen && (
        <FeedFilterSheet
          filters={filters}
          locationNotice={locationNotice}
          onChange={updateFilters}
          onClose={filterSheet.close}
        />
      )}
    </View>
  );
}
