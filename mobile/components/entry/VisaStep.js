import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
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
    <Row gap="md" style={styles.row}>
      <Flag countryCode={nationality} size={28} />
      <Column gap="xs" flex={1}>
        <Row wraps>
          <AppText variant="bodyStrong">{describeVisaRule(t, visaRule)}</AppText>
          {verification && <VerificationTag verification={verification} />}
        </Row>
        <FactNote note={note} />
      </Column>
      {officialUrl && (
        <IconButton
          icon="open-outline"
          label={t('declaration.openSite')}
          style={styles.link}
          onPress={() => openUrl(officialUrl)}
        />
      )}
    </Row>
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
  row: { paddingVertical: spacing.md },
  link: { marginHorizontal: -spacing.md },
});
