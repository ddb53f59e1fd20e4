import { useLocale } from '../../../hooks/useLocale.js';
import { joinLabels } from '../../../utils/joinLabels.js';
import {
  formatAttendance,
  formatListingSummary,
  getCityName,
} from '../../../utils/listingLabels.js';
import AppText from '../../ui/AppText.js';
import Avatar from '../../ui/Avatar.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import ListingStatusTag from '../ListingStatusTag.js';
import MeetupDateTile from '../MeetupDateTile.js';
import RowCaption from './RowCaption.js';

const MAX_AVATAR_COUNT = 3;

export default function MeetupRow({ listing, now }) {
  const locale = useLocale();
  return (
    <Row gap="card" align="flex-start">
      <MeetupDateTile date={listing.date} />
      <Column flex={1} gap="xs">
        <AppText variant="bodyLarge" weight="semibold" numberOfLines={2}>
          {listing.title}
        </AppText>
        <RowCaption
          text={joinLabels([formatListingSummary(locale, listing), getCityName(locale, listing)])}
        />
        <Row wraps>
          <Row gap="xxs">
            {listing.attendees.slice(0, MAX_AVATAR_COUNT).map((attendee) => (
              <Avatar key={attendee.id} user={attendee} size={24} />
            ))}
          </Row>
          <RowCaption text={formatAttendance(locale.t, listing)} />
          {listing.isAttending && <Tag icon="checkmark" label={locale.t('meetup.attending')} />}
          <ListingStatusTag listing={listing} now={now} />
        </Row>
      </Column>
    </Row>
  );
}
