import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import { getUserName } from '../../utils/chatLabels.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

const INACTIVE_GRADIENT = [colors.divider, colors.divider];

/** The time, party and name that a store looks for when the customer arrives. */
export default function ReservationSummary({ reservation, isActive }) {
  const { t, formatInstant } = useLocale();
  const { at, timeZone, partySize, customer } = reservation;
  const color = isActive ? 'onDark' : 'textSecondary';
  return (
    <LinearGradient
      colors={isActive ? gradients.passport : INACTIVE_GRADIENT}
      style={styles.summary}
    >
      <AppText variant="captionStrong" color={color}>
        {joinLabels([formatInstant(at, 'weekdayMonthDay', timeZone), t('reservations.storeTime')])}
      </AppText>
      <AppText variant="display" color={color}>
        {formatInstant(at, 'time', timeZone)}
      </AppText>
      <Row>
        <Icon name="people-outline" size={18} color={color} />
        <AppText variant="bodyStrong" color={color} style={styles.party}>
          {joinLabels([t('reservations.party', { count: partySize }), getUserName(t, customer)])}
        </AppText>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  party: { flex: 1 },
});
