import { LISTING_SECTIONS } from '@majung/common/content/listingSections.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import { useListings } from '../../services/listingService.js';
import { useCommunityArea } from '../../state/communityCityStore.js';
import { shadows, sizes, spacing } from '../../theme/index.js';
import { ARTWORK_BY_LISTING_TYPE } from '../../utils/listingArtwork.js';
import { getSectionText, hasValue } from '../../utils/listingLabels.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import { buildNoResultsState } from '../ui/noResultsState.js';
import SearchField from '../ui/SearchField.js';
import ListingFilterBar from './ListingFilterBar.js';
import ListingList from './ListingList.js';

/** One section of Community: its search, filters, list and compose button. */
export default function ListingBoard({ type }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { countryCode, cityId } = useCommunityArea();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const [filters, setFilters] = useState({});
  const [sort, setSort] = useState(LISTING_SECTIONS[type].sorts[0]);
  const parameters = { type, countryCode, cityId, sort, query: searchQuery, ...filters };
  const query = useListings(parameters);
  const isFiltered = searchQuery !== '' || Object.values(filters).some(hasValue);
  const composeAction = {
    icon: 'add',
    label: t('listings.compose'),
    onPress: useSignedInAction(t('listings.guestReasons.compose'), () =>
      navigation.navigate('ListingForm', { type }),
    ),
  };

  function handleClearPress() {
    setSearchText('');
    setFilters({});
  }

  const noResultsState = {
    ...buildNoResultsState(t),
    message: t('listings.noResultsMessage'),
    action: { label: t('listings.clearFilters'), variant: 'secondary', onPress: handleClearPress },
  };
  const emptySectionState = {
    illustration: ARTWORK_BY_LISTING_TYPE[type].illustration,
    title: t('listings.emptyTitle'),
    message: getSectionText(t, type, 'emptyMessage'),
    action: composeAction,
  };

  return (
    <>
      <Column style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('listings.searchPlaceholder', {
            section: getSectionText(t, type, 'name'),
          })}
        />
        <ListingFilterBar
          type={type}
          filters={filters}
          sort={sort}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
          onSortChange={setSort}
        />
      </Column>
      <ListingList
        // A new result starts at the top.
        key={JSON.stringify(parameters)}
        type={type}
        query={query}
        hasAd={!isFiltered}
        emptyState={isFiltered ? noResultsState : emptySectionState}
        extraBottomPadding={sizes.button}
      />
      {query.data?.length > 0 && <Button {...composeAction} style={styles.composeButton} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  composeButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    ...shadows.floating,
  },
});
