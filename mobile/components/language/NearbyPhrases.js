import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useNearbyPhrases } from '../../services/translationService.js';
import Button from '../ui/Button.js';
import CacheAgeBanner from '../ui/CacheAgeBanner.js';
import Card from '../ui/Card.js';
import ChipGroup from '../ui/ChipGroup.js';
import EmptyState from '../ui/EmptyState.js';
import LocationNotice from '../ui/LocationNotice.js';
import QueryState from '../ui/QueryState.js';
import SectionHeader from '../ui/SectionHeader.js';
import PhraseGroup from './PhraseGroup.js';
import PhraseGroupSkeleton from './PhraseGroupSkeleton.js';

const SORTS = ['popular', 'distance'];

export default function NearbyPhrases() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { position, status, requestPosition } = usePosition();
  const [chosenSort, setChosenSort] = useState('popular');
  const sort = position ? chosenSort : 'popular';
  const { query, isNearby } = useNearbyPhrases({ position, sort, enabled: status !== 'loading' });
  const sortOptions = SORTS.map((value) => ({ value, label: t(`nearbyPhrases.${value}`) }));

  function handleSortChange(newSort) {
    setChosenSort(newSort);
    if (newSort === 'distance' && !position) requestPosition();
  }

  function describeUse({ useCount, distanceKm }) {
    if (sort === 'popular') return t('nearbyPhrases.useCount', { count: useCount });
    return t(distanceKm === 0 ? 'nearbyPhrases.withinArea' : 'nearbyPhrases.approximateDistance', {
      distanceKm,
    });
  }

  function renderPhrases(phrases) {
    if (phrases.length > 0) return <PhraseGroup phrases={phrases} getNote={describeUse} />;
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="speech-balloon"
          title={t('nearbyPhrases.emptyTitle')}
          message={t('nearbyPhrases.emptyMessage')}
          action={{
            label: t('phrasebook.browse'),
            variant: 'secondary',
            onPress: () => navigation.setParams({ section: 'phrases' }),
          }}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title={t(
          isNearby || status === 'loading'
            ? 'nearbyPhrases.title'
            : 'nearbyPhrases.titleWithoutPosition',
        )}
        trailing={<ChipGroup options={sortOptions} value={sort} onChange={handleSortChange} />}
      />
      {/* Until the permission has been requested, the Closest chip requests it. */}
      {status !== 'undetermined' && (
        <LocationNotice
          permissionMessage={t('nearbyPhrases.locationDenied')}
          unavailableMessage={t('nearbyPhrases.locationUnavailable')}
        />
      )}
      <CacheAgeBanner query={query} />
      <QueryState
        query={query}
        isCompact
        errorTitle={t('nearbyPhrases.errorTitle')}
        skeleton={<PhraseGroupSkeleton />}
      >
        {renderPhrases}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="text"
          isSmall
          label={t(query.isFetchNextPageError ? 'states.loadMoreFailed' : 'nearbyPhrases.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
