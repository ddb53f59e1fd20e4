import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import VerificationTag from '../country/VerificationTag.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

function FilingFact({ icon, title, text, verification }) {
  if (!text) return null;
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={20} />
      <Column gap="xxs" flex={1}>
        <Row wraps gap="xs">
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {verification && <VerificationTag verification={verification} />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

/** The filing rules of `template`, each with its verification status. */
export default function FilingFacts({ template }) {
  const { t, language } = useLocale();
  const { filingWindow, dateFormat } = template;
  return (
    <Column gap="lg">
      <FilingFact
        icon="calendar-outline"
        title={t('declaration.facts.window')}
        text={filingWindow?.note?.[language]}
        verification={filingWindow?.verification}
      />
      <FilingFact
        icon="people-outline"
        title={t('declaration.facts.exemption')}
        text={template.exemptionText?.[language]}
        verification={template.exemptionVerification}
      />
      <FilingFact
        icon="list-outline"
        title={t('declaration.facts.fields')}
        text={t('declaration.dateFormat', { dateFormat })}
        verification={template.fieldVerification}
      />
      <FilingFact
        icon="text-outline"
        title={t('declaration.facts.wording')}
        text={t('declaration.wordingMessage')}
        verification={template.wordingVerification}
      />
      <FilingFact
        icon="bulb-outline"
        title={t('declaration.facts.tips')}
        text={template.note?.[language]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
