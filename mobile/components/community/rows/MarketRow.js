import { useWindowDimensions } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { formatListingPrice, formatListingSummary } from '../../../utils/listingLabels.js';
import AppText from '../../ui/AppText.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import ListingStatusTag from '../ListingStatusTag.js';
import ListingThumbnail from '../ListingThumbnail.js';
import RowCaption from './RowCaption.js';
import RowFooter from './RowFooter.js';

export const MARKET_THUMBNAIL_SIZE = 104;
const MAX_THUMBNAIL_WIDTH_RATIO = 0.27;

/** The row of a property, a car or a second-hand item, each with its section's summary. */
export default function MarketRow({ listing, now, byline, equivalent }) {
  const locale = useLocale();
  const { width } = useWindowDimensions();
  const thumbnailSize = Math.min(MARKET_THUMBNAIL_SIZE, width * MAX_THUMBNAIL_WIDTH_RATIO);
  return (
    <Row gap="card" align="stretch">
      <ListingThumbnail type={listing.type} photo={listing.media[0]} size={thumbnailSize} />
      <Column flex={1} gap="xs" justify="space-between">
        <Column gap="xxs">
          <AppText variant="bodyLarge" numberOfLines={2}>
            {listing.title}
          </AppText>
          <RowCaption text={formatListingSummary(locale, listing)} />
          <RowCaption text={byline} />
          <Row wraps>
            <ListingStatusTag listing={listing} now={now} />
            <AppText variant="subheading" isNumeric>
              {formatListingPrice(locale.t, listing)}
            </AppText>
          </Row>
        </Column>
        <RowFooter listing={listing} text={equivalent} />
      </Column>
    </Row>
  );
}
