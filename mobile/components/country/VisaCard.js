import { getCountryName } from '@majung/common/rules/countryNames.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { getVisaRule } from '@majung/common/rules/visa.js';
import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { describeVisaRule } from '../../utils/describeVisaRule.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Flag from '../ui/Flag.js';
import Row from '../ui/Row.js';
import FactCard from './FactCard.js';
import FactNote from './FactNote.js';
import VerificationTag from './VerificationTag.js';

function Subsection({ title, verification, children }) {
  return (
    <>
      <Divider />
      <Column gap="xs">
        <Row>
          <AppText variant="bodyStrong" style={styles.subsectionTitle}>
            {title}
          </AppText>
          <VerificationTag verification={verification} />
        </Row>
        {children}
      </Column>
    </>
  );
}

export default function VisaCard({ country, nationality }) {
  const { t, language, formatDate } = useLocale();
  const { openUrl } = useExternalActions();
  const rule = getVisaRule(country, nationality, getZonedDate(useNow()));
  const { passportRule } = country;
  const dateTexts = [
    rule.verification?.date &&
      t('countryInfo.visa.asOf', { date: formatDate(rule.verification.date) }),
    rule.validUntil && t('countryInfo.visa.validUntil', { date: formatDate(rule.validUntil) }),
  ].filter(Boolean);

  return (
    <FactCard
      illustration="passport-control"
      title={t('countryInfo.visa.title')}
      verification={rule.verification}
    >
      <Row gap="md" style={styles.rule}>
        <Flag countryCode={nationality} size={44} />
        <Column gap="none" flex={1}>
          <AppText variant="captionStrong" color="primaryText">
            {t('countryInfo.visa.passport', { country: getCountryName(nationality, language) })}
          </AppText>
          <AppText variant="heading" color="primaryDark">
            {describeVisaRule(t, rule)}
          </AppText>
          {dateTexts.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {joinLabels(dateTexts)}
            </AppText>
          )}
        </Column>
      </Row>
      {rule.requirement === 'unknown' && <AppText>{t('countryInfo.visa.unknownMessage')}</AppText>}
      {rule.note && <AppText>{rule.note[language]}</AppText>}
      {passportRule && rule.requirement !== 'citizen' && (
        <Subsection
          title={t('countryInfo.visa.validity', { count: passportRule.minimumMonthCount })}
          verification={passportRule.verification}
        >
          <FactNote note={passportRule.note} />
        </Subsection>
      )}
      <Subsection title={t('countryInfo.visa.overview')} verification={country.visaVerification}>
        <FactNote note={country.visaText} />
      </Subsection>
      {Boolean(rule.officialUrl) && (
        <Button
          isSmall
          variant="secondary"
          icon="open-outline"
          label={t('countryInfo.visa.officialSite')}
          onPress={() => openUrl(rule.officialUrl)}
        />
      )}
    </FactCard>
  );
}

const styles = StyleSheet.create({
  rule: { padding: spacing.md, borderRadius: radii.thumbnail, backgroundColor: colors.primaryTint },
  subsectionTitle: { flex: 1 },
});
