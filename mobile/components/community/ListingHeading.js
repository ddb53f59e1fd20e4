import { useLocale } from '../../hooks/useLocale.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { getCityName } from '../../utils/listingLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import ListingCounts from './ListingCounts.js';
import ListingKindTag from './ListingKindTag.js';
import ListingPrice from './ListingPrice.js';
import ListingStatusTag from './ListingStatusTag.js';

export default function ListingHeading({ listing, now }) {
  const locale = useLocale();
  const byline = joinLabels([
    getCityName(locale, listing),
    listing.neighborhood,
    locale.formatAge(listing.createdAt, now),
  ]);
  return (
    <Column>
      <Row gap="xs">
        <ListingKindTag listing={listing} />
        <ListingStatusTag
          listing={listing}
          now={now}
          showsActive={!listing.topic && !listing.jobKind}
        />
      </Row>
      <AppText variant="title" role="heading" selectable>
        {listing.title}
      </AppText>
      <Row>
        <Column flex={1}>
          <AppText variant="caption" color="textSecondary">
            {byline}
          </AppText>
        </Column>
        <ListingCounts listing={listing} />
      </Row>
      <ListingPrice listing={listing} variant="title" />
    </Column>
  );
}
