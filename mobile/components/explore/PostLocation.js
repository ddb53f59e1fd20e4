import { getDistanceKm } from '@majung/common/rules/geo.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

function HiddenLocationLabel({ text }) {
  return (
    <Row>
      <Icon name="eye-off-outline" size={16} color="onDarkSecondary" />
      <AppText variant="caption" color="onDarkSecondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** The pin that opens the map, with its distance from `position` if that is known. */
export default function PostLocation({ post, position }) {
  const { t, formatDate, formatDistance } = useLocale();
  const navigation = useNavigation();
  const { lat, lng, placeName } = post;
  if (lat === null) return <HiddenLocationLabel text={t('post.locationHidden')} />;

  return (
    <>
      <Touchable
        accessibilityHint={t('post.openMap')}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate('PlaceMap', { title: placeName, lat, lng })}
        style={styles.pin}
      >
        <Icon name="location" size={15} color="primaryLight" />
        <AppText variant="captionStrong" color="onDark" numberOfLines={1} style={styles.text}>
          {placeName}
        </AppText>
        {position && (
          <AppText variant="captionStrong" color="onDark" style={styles.distance}>
            {`· ${formatDistance(getDistanceKm(position, post))}`}
          </AppText>
        )}
      </Touchable>
      {post.isLocationHidden && (
        <HiddenLocationLabel
          text={t('post.locationRevealDate', {
            date: formatDate(post.locationRevealAt, 'monthDay'),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    maxWidth: '100%',
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentFaint,
  },
  distance: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
