import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { sizes, spacing } from '../../theme/index.js';
import { describeVisaRule } from '../../utils/describeVisaRule.js';
import FactNote from '../country/FactNote.js';
import VerificationTag from '../country/VerificationTag.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import ChecklistStep from './ChecklistStep.js';

function VisaRow({ nationality, visaRule }) {
  const { t } = useLocale();
  const { openUrl } = useExternalActions();
  const { note, verification, officialUrl } = visaRule;
  return (
    <Column gap="none" style={styles.rule}>
      <Row style={styles.summary}>
        <Flag countryCode={nationality} size={28} />
        <Row wraps flex={1}>
          <AppText variant="bodyStrong">{describeVisaRule(t, visaRule)}</AppText>
          {verification && <VerificationTag verification={verification} />}
        </Row>
        {officialUrl && (
          <IconButton
            icon="open-outline"
            label={t('declaration.openSite')}
            style={styles.link}
            onPress={() => openUrl(officialUrl)}
          />
        )}
      </Row>
      <FactNote note={note} />
    </Column>
  );
}

/** The visa rule of each nationality among the travelers. */
export default function VisaStep({ status }) {
  const { t } = useLocale();
  const ruleByNationality = new Map(
    status.checks.map((check) => [check.nationality, check.visaRule]),
  );
  return (
    <ChecklistStep illustration="passport-control" title={t('checklist.visa')}>
      {[...ruleByNationality].map(([nationality, visaRule]) => (
        <VisaRow key={nationality} nationality={nationality} visaRule={visaRule} />
      ))}
    </ChecklistStep>
  );
}

const styles = StyleSheet.create({
  rule: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  summary: { minHeight: sizes.touchTarget },
  link: { marginRight: -spacing.md },
});
