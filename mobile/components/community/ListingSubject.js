import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { formatListingSummary } from '../../utils/listingLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import ListingPrice from './ListingPrice.js';
import ListingStatusTag from './ListingStatusTag.js';
import ListingThumbnail from './ListingThumbnail.js';
import RowCaption from './rows/RowCaption.js';

/** The listing that a conversation is about, from the thread's `subject`. */
export default function ListingSubject({ subject, ...touchableProps }) {
  const locale = useLocale();
  const now = useNow();
  const listing = { ...subject, ...subject.details };
  return (
    <Touchable {...touchableProps}>
      <Row gap="md" style={styles.content}>
        <ListingThumbnail type={listing.type} photo={listing.photo} size={48} />
        <Column flex={1} gap="xxs">
          <AppText numberOfLines={1}>{listing.title}</AppText>
          {listing.date ? (
            <RowCaption
              text={joinLabels([
                locale.formatDate(listing.date, 'monthDay'),
                formatListingSummary(locale, listing),
              ])}
            />
          ) : (
            <ListingPrice listing={listing} />
          )}
        </Column>
        <ListingStatusTag listing={listing} now={now} showsActive />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.md } });
