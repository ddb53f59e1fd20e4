import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useNearbyPhrases } from '../../services/translationService.js';
import Button from '../ui/Button.js';
import CacheAgeBanner from '../ui/CacheAgeBanner.js';
import Card from '../ui/Card.js';
import ChipGroup from '../ui/ChipGroup.js';
import EmptyState from '../ui/EmptyState.js';
import ListSkeleton from '../ui/ListSkeleton.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import QueryState from '../ui/QueryState.js';
import SectionHeader from '../ui/SectionHeader.js';
import PhraseGroup from './PhraseGroup.js';

const SORTS = ['popular', 'distance'];

export default function NearbyPhrases() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { position, status, requestPosition } = usePosition();
  const [chosenSort, setChosenSort] = useState('popular');
  const sort = position ? chosenSort : 'popular';
  const query = useNearbyPhrases({ position, sort, enabled: status !== 'loading' });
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
          position || status === 'loading'
            ? 'nearbyPhrases.title'
            : 'nearbyPhrases.titleWithoutPosition',
        )}
        trailing={<ChipGroup options={sortOptions} value={sort} onChange={handleSortChange} />}
      />
      {status === 'denied' && <PermissionNotice message={t('nearbyPhrases.locationDenied')} />}
      {status === 'unavailable' && <Notice message={t('nearbyPhrases.locationUnavailable')} />}
      <CacheAgeBanner query={query} />
      <QueryState
        query={query}
        isCompact
        errorTitle={t('nearbyPhrases.errorTitle')}
        skeleton={
          <Card style={styles.skeleton}>
            <ListSkeleton rowCount={4} thumbnailSize={0} />
          </Card>
        }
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

const styles = StyleSheet.create({
  skeleton: { padding: 0 },
});
