import { formatDatePattern } from '@majung/common/rules/dates.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import ListingThumbnail from './ListingThumbnail.js';

const TILE_SIZE = 60;

export default function MeetupDateTile({ date }) {
  const { formatDate } = useLocale();
  if (!date) return <ListingThumbnail type="meetup" size={TILE_SIZE} />;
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
