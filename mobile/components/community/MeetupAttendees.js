import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import Touchable from '../ui/Touchable.js';

const AVATAR_SIZE = 44;

/** The attendees that the server lists, each of whom opens their profile, and the count of the rest. */
export default function MeetupAttendees({ meetup: { attendees, attendeeCount, authorId } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const unlistedCount = attendeeCount - attendees.length;

  function renderAttendee(attendee) {
    const isHost = attendee.id === authorId;
    return (
      <Touchable
        key={attendee.id}
        aria-label={t('profile.open', { name: attendee.displayName })}
        onPress={() => navigation.navigate('PublicProfile', { id: attendee.id })}
        style={styles.attendee}
      >
        <Avatar user={attendee} size={AVATAR_SIZE} />
        <AppText variant="label" color={isHost ? 'primaryText' : 'textSecondary'} numberOfLines={1}>
          {isHost ? t('meetup.host') : attendee.displayName}
        </AppText>
      </Touchable>
    );
  }

  return (
    <HorizontalScroller>
      {attendees.map(renderAttendee)}
      {unlistedCount > 0 && (
        <View style={styles.unlistedCount}>
          <AppText variant="captionStrong" color="textSecondary">{`+${unlistedCount}`}</AppText>
        </View>
      )}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  attendee: { maxWidth: 64, alignItems: 'center', gap: spacing.xs },
  unlistedCount: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
});
