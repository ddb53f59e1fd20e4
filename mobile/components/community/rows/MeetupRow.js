import { formatDatePattern } from '@majung/common/rules/dates.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../../theme/index.js';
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
import ListingThumbnail from '../ListingThumbnail.js';
import RowCaption from './RowCaption.js';

const TILE_SIZE = 60;
const MAX_AVATAR_COUNT = 3;

function MeetupDateTile({ date }) {
  const { formatDate } = useLocale();
  return (
    <View style={styles.tile}>
      <AppText variant="label" color="onPrimary" align="center" style={styles.month}>
        {formatDate(date, 'month')}
      </AppText>
      <AppText variant="title" color="primaryDark" align="center">
        {formatDatePattern(date, 'D')}
      </AppText>
      <AppText variant="label" color="primaryText" align="center">
        {formatDate(date, 'weekday')}
      </AppText>
    </View>
  );
}

export default function MeetupRow({ listing, now }) {
  const locale = useLocale();
  return (
    <Row gap="card" align="flex-start">
      {listing.date ? (
        <MeetupDateTile date={listing.date} />
      ) : (
        <ListingThumbnail type={listing.type} size={TILE_SIZE} />
      )}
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

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    paddingBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryTint,
  },
  month: {
    marginBottom: spacing.xxs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primary,
  },
});
