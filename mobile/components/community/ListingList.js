import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useHomeCurrencyEquivalent } from '../../services/rateService.js';
import { colors, spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { getCityName } from '../../utils/listingLabels.js';
import AdBanner from '../ads/AdBanner.js';
import Column from '../ui/Column.js';
import PagedList from '../ui/PagedList.js';
import Touchable from '../ui/Touchable.js';
import ListingListSkeleton from './ListingListSkeleton.js';
import JobRow from './rows/JobRow.js';
import MarketRow from './rows/MarketRow.js';
import MeetupRow from './rows/MeetupRow.js';
import TravelInfoRow from './rows/TravelInfoRow.js';

const ROW_COUNT_BEFORE_AD = 5;
const ROW_BY_TYPE = {
  travelInfo: TravelInfoRow,
  job: JobRow,
  meetup: MeetupRow,
  realEstate: MarketRow,
  usedCar: MarketRow,
  secondHand: MarketRow,
};

/** A PagedList of listings from the section `type`, or from any. With `hasAd`, it holds one ad. */
export default function ListingList({ type, hasAd, ...listProps }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const formatEquivalent = useHomeCurrencyEquivalent();

  function renderListing({ item: listing, index }) {
    const SectionRow = ROW_BY_TYPE[listing.type];
    const areaName = listing.neighborhood ?? getCityName(locale, listing);
    return (
      <>
        <Touchable
          onPress={() => navigation.push('Listing', { id: listing.id })}
          style={styles.row}
        >
          <SectionRow
            listing={listing}
            now={now}
            byline={joinLabels([areaName, locale.formatAge(listing.createdAt, now)])}
            equivalent={formatEquivalent(listing.price, listing.currency)}
          />
        </Touchable>
        {hasAd && index + 1 === ROW_COUNT_BEFORE_AD && (
          <AdBanner placement="community" style={styles.ad} />
        )}
      </>
    );
  }

  return (
    <Column flex={1} gap="none" style={styles.list}>
      <PagedList
        layout="rows"
        renderItem={renderListing}
        getItemType={(listing) => listing.type}
        keyboardDismissMode="on-drag"
        skeleton={<ListingListSkeleton type={type} />}
        errorTitle={locale.t('listings.listErrorTitle')}
        {...listProps}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.surface },
  row: { paddingVertical: spacing.card },
  ad: { marginBottom: spacing.card },
});
