import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import {
  formatPassportName,
  getPassportValidity,
  maskPassportNumber,
} from '@majung/common/rules/passport.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { gradients, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';

/** A passport's holder and masked number, with a warning if it is expired or expires soon. */
export default function PassportCard({ passport, trailing }) {
  const { t, formatDate } = useLocale();
  const validity = getPassportValidity(passport.expiryDate, getZonedDate(useNow()));
  const expiryText =
    validity === 'expired'
      ? t('passport.validity.expired')
      : t('passport.validTo', { year: passport.expiryDate.slice(0, 4) });
  return (
    <Column>
      <LinearGradient
        colors={gradients.passport}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <Row style={styles.holder}>
          <Flag countryCode={toAlpha2Code(passport.nationality)} size={38} />
          <Column gap="xxs" flex={1}>
            <AppText variant="subheading" color="onDark" numberOfLines={2}>
              {formatPassportName(passport)}
            </AppText>
            <AppText variant="caption" color="onDark">
              {`${maskPassportNumber(passport.number)} · ${expiryText}`}
            </AppText>
          </Column>
        </Row>
        {trailing}
      </LinearGradient>
      {validity !== 'valid' && (
        <Notice
          icon="warning-outline"
          tone={validity === 'expired' ? 'danger' : 'warning'}
          message={t(`passport.warnings.${validity}`, { date: formatDate(passport.expiryDate) })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  // On a narrow screen, a wide `trailing` element wraps to its own line.
  holder: { flexGrow: 100, flexBasis: 190 },
});
