import { joinLabels } from '../../../utils/joinLabels.js';
import AppText from '../../ui/AppText.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import ListingKindTag from '../ListingKindTag.js';
import ListingStatusTag from '../ListingStatusTag.js';
import ListingThumbnail from '../ListingThumbnail.js';
import RowFooter from './RowFooter.js';

export default function TravelInfoRow({ listing, now, byline }) {
  const [photo] = listing.media;
  return (
    <Column>
      <Row gap="card">
        <Column flex={1} gap="xs">
          <Row gap="xs">
            <ListingKindTag listing={listing} />
            <ListingStatusTag listing={listing} now={now} />
          </Row>
          <AppText variant="bodyLarge" weight="semibold" numberOfLines={2}>
            {listing.title}
          </AppText>
          <AppText color="textSecondary" numberOfLines={2}>
            {listing.body.replace(/\s+/g, ' ')}
          </AppText>
        </Column>
        {photo && <ListingThumbnail photo={photo} size={80} />}
      </Row>
      <RowFooter listing={listing} text={joinLabels([listing.author.displayName, byline])} />
    </Column>
  );
}
