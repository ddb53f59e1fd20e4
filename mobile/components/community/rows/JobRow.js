import { findJobScamSignals } from '@majung/common/rules/jobScamSignals.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { formatListingSummary } from '../../../utils/listingLabels.js';
import AppText from '../../ui/AppText.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import ListingKindTag from '../ListingKindTag.js';
import ListingPrice from '../ListingPrice.js';
import ListingStatusTag from '../ListingStatusTag.js';
import ListingThumbnail from '../ListingThumbnail.js';
import RowCaption from './RowCaption.js';
import RowFooter from './RowFooter.js';

export default function JobRow({ listing, now, byline }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Column gap="xs">
      <Row gap="card" align="flex-start">
        <Column flex={1} gap="xs">
          <Row gap="xs" wraps>
            <ListingKindTag listing={listing} />
            {listing.hasWorkPermitSupport && (
              <Tag tone="neutral" label={t('listingFields.hasWorkPermitSupport.label')} />
            )}
            {findJobScamSignals(listing).length > 0 && (
              <Tag tone="danger" icon="warning" label={t('jobScam.tag')} />
            )}
            <ListingStatusTag listing={listing} now={now} />
          </Row>
          <AppText variant="bodyLarge" weight="semibold" numberOfLines={2}>
            {listing.title}
          </AppText>
          <RowCaption text={formatListingSummary(locale, listing)} />
        </Column>
        <ListingThumbnail type={listing.type} photo={listing.media[0]} size={64} />
      </Row>
      <ListingPrice listing={listing} />
      <RowFooter listing={listing} text={byline} />
    </Column>
  );
}
