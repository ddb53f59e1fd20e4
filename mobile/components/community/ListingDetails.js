import { findJobScamSignals } from '@majung/common/rules/jobScamSignals.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import HiddenContentNotice from '../moderation/HiddenContentNotice.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Divider from '../ui/Divider.js';
import ListRow from '../ui/ListRow.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import JobSafetyAdvice from './JobSafetyAdvice.js';
import JobScamWarning from './JobScamWarning.js';
import ListingComments from './ListingComments.js';
import ListingFacts from './ListingFacts.js';
import ListingGallery from './ListingGallery.js';
import ListingHeading from './ListingHeading.js';
import MeetupAttendance from './MeetupAttendance.js';
import MeetupSchedule from './MeetupSchedule.js';

const DEFAULT_ASPECT_RATIO = 5 / 4;
// A lower cover leaves room for the time, the venue and the seats.
const MEETUP_ASPECT_RATIO = 8 / 5;

export default function ListingDetails({ listing, now, onRefresh }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { author, media } = listing;
  const isMeetup = listing.type === 'meetup';
  const scamSignals = findJobScamSignals(listing);
  // A job's photos must not push its scam warning off the screen.
  const isGalleryFirst = listing.type !== 'job';
  const gallery = media.length > 0 && (
    <ListingGallery
      key={listing.photos.join()}
      photos={media}
      aspectRatio={isMeetup ? MEETUP_ASPECT_RATIO : DEFAULT_ASPECT_RATIO}
      style={isGalleryFirst && styles.firstGallery}
    />
  );

  return (
    <ScreenScrollView gap="lg" onRefresh={onRefresh}>
      {isGalleryFirst && gallery}
      {listing.moderationState === 'hidden' && (
        <HiddenContentNotice targetType="listing" targetId={listing.id} />
      )}
      <ListingHeading listing={listing} now={now} />
      {scamSignals.length > 0 && <JobScamWarning signals={scamSignals} />}
      {isMeetup ? (
        <>
          <MeetupSchedule meetup={listing} now={now} />
          <MeetupAttendance meetup={listing} now={now} />
          <Divider />
        </>
      ) : (
        <ListingFacts listing={listing} />
      )}
      <AppText variant="bodyLarge" selectable>
        {listing.body}
      </AppText>
      {listing.type === 'job' && scamSignals.length === 0 && <JobSafetyAdvice />}
      {!isGalleryFirst && gallery}
      <View>
        <Divider />
        <ListRow
          leading={<Avatar user={author} />}
          title={author.displayName}
          subtitle={t('listings.viewAuthor')}
          onPress={() => navigation.navigate('PublicProfile', { id: author.id, tab: 'listings' })}
        />
        <Divider />
      </View>
      {listing.type === 'travelInfo' && <ListingComments listing={listing} now={now} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ firstGallery: { marginTop: -spacing.lg } });
