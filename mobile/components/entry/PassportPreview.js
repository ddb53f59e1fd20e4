import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import { parseDateInput } from '@majung/common/rules/dateInput.js';
import { formatPassportName } from '@majung/common/rules/passport.js';
import dayjs from 'dayjs';
import { LinearGradient } from 'expo-linear-gradient';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

/** Returns a typed date as passports print it, `14 MAR 1991`, or null while it is invalid. */
function formatPrintedDate(text) {
  const { value: date } = parseDateInput(text);
  return date ? dayjs(date).locale('en').format('DD MMM YYYY').toUpperCase() : null;
}

function PrintedField({ label, value }) {
  return (
    <Column gap="none" flex={1}>
      <AppText variant="label" weight="regular" color="onDark">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onDark" numberOfLines={1}>
        {value || '–'}
      </AppText>
    </Column>
  );
}

/** The passport form's values as on a photo page, for comparison with the real one. */
export default function PassportPreview({ control }) {
  const { t } = useLocale();
  const { surname, givenNames, number, nationality, expiryDate } = useWatch({ control });
  const name = formatPassportName({ surname, givenNames }).toUpperCase();

  return (
    <LinearGradient
      colors={gradients.passport}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Column gap="md" aria-hidden style={styles.page}>
        <Row gap="md">
          <Flag countryCode={toAlpha2Code(nationality)} size={38} />
          <Column gap="none" flex={1}>
            <AppText variant="label" color="onDark" style={styles.documentType}>
              {`PASSPORT · ${nationality}`}
            </AppText>
            <AppText variant="heading" color="onDark" numberOfLines={1}>
              {name || t('passport.namePlaceholder')}
            </AppText>
          </Column>
        </Row>
        <Row>
          <PrintedField label={t('passport.number')} value={number.toUpperCase()} />
          <PrintedField label={t('passport.expiryDate')} value={formatPrintedDate(expiryDate)} />
        </Row>
      </Column>
      <Row style={styles.privacy}>
        <Icon name="lock-closed" size={14} color="onDark" />
        <AppText variant="caption" color="onDark" style={styles.privacyText}>
          {t('passport.privacy')}
        </AppText>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card },
  page: { padding: spacing.card },
  documentType: { letterSpacing: 1 },
  privacy: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    backgroundColor: colors.translucentDark,
  },
  privacyText: { flex: 1 },
});
