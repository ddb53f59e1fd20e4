import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { formatMeetupCountdown } from '../../utils/listingLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import MeetupDateTile from './MeetupDateTile.js';

/** When and where `meetup` takes place. The venue can be copied, for a map or a taxi app. */
export default function MeetupSchedule({ meetup, now }) {
  const { t, formatTimeOfDay } = useLocale();
  const { copyText } = useExternalActions();
  const { date, time, venue } = meetup;
  if (!date && !venue) return null;

  return (
    <Row gap="card" style={styles.card}>
      <MeetupDateTile date={date} />
      <Column flex={1} gap="xxs">
        <AppText variant="captionStrong" color="primaryText">
          {joinLabels([
            formatMeetupCountdown(t, meetup, now),
            time && t('listingFields.time.label'),
          ])}
        </AppText>
        {time && <AppText variant="heading">{formatTimeOfDay(time)}</AppText>}
        {venue && <AppText selectable>{venue}</AppText>}
      </Column>
      {venue && (
        <IconButton
          icon="copy-outline"
          size={20}
          color="textSecondary"
          label={t('meetup.copyVenue')}
          onPress={() => copyText(venue)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
});
