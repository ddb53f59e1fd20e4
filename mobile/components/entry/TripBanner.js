import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import TripHeading from './TripHeading.js';

/** The top of Entry Prep, which opens the trip form. `status` is null without a trip. */
export default function TripBanner({ status }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const accommodation = status?.trip.accommodationName ?? status?.trip.accommodationAddress;
  return (
    <Touchable onPress={() => navigation.navigate('TripForm')}>
      <LinearGradient colors={gradients.sky} style={styles.banner}>
        {status ? (
          <TripHeading status={status} icon="create-outline" />
        ) : (
          <Row gap="md">
            <Illustration name="airplane-departure" size={52} />
            <Column gap="xxs" flex={1}>
              <AppText variant="subheading">{t('trip.add')}</AppText>
              <AppText variant="caption">{t('trip.addMessage')}</AppText>
            </Column>
            <Icon name="chevron-forward" size={20} color="textSecondary" />
          </Row>
        )}
        {accommodation && (
          <Row style={styles.accommodation}>
            <Icon name="bed-outline" size={18} color="text" />
            <AppText variant="caption" numberOfLines={1} style={styles.accommodationName}>
              {accommodation}
            </AppText>
          </Row>
        )}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.card, borderRadius: radii.card },
  accommodation: {
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.translucentLight,
  },
  accommodationName: { flex: 1 },
});
