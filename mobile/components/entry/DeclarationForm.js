import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import { isFilingRequired } from '@majung/common/rules/declaration.js';
import { Keyboard, StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useDeclaration } from '../../services/declarationService.js';
import { showErrorToast } from '../../utils/toasts.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import DeclarationSection from './DeclarationSection.js';
import FilingCard from './FilingCard.js';
import PassportCard from './PassportCard.js';
import VaultAccessCard from './VaultAccessCard.js';

/** One traveler's copy of `template`. Without a `passport`, only the fields and their help show. */
export default function DeclarationForm({ template, passport }) {
  const { t, language } = useLocale();
  const { haptics } = useDevice();
  const { sections, autofillAnswers, saveAnswer, clearAnswers } = useDeclaration(
    template,
    passport,
  );
  const clearSheet = useDisclosure();
  const isExempt = passport && !isFilingRequired(template, toAlpha2Code(passport.nationality));

  const handleAnswerChange = (fieldKey, text) => saveAnswer(fieldKey, text).catch(showErrorToast);

  function handleAutofill() {
    // An input that keeps the focus would keep showing its draft.
    Keyboard.dismiss();
    autofillAnswers().then(haptics.playSuccess, showErrorToast);
  }

  return (
    <>
      {passport ? (
        <PassportCard
          passport={passport}
          trailing={
            <Button
              isSmall
              icon="flash"
              label={t('declaration.autofill')}
              style={styles.autofillButton}
              onPress={handleAutofill}
            />
          }
        />
      ) : (
        <VaultAccessCard offersPassportForm />
      )}
      <Notice tone="primary" message={t('declaration.disclaimer')} />
      {isExempt && <Notice tone="info" message={t('declaration.exempt')} />}
      {template.fieldVerification.status !== 'sourced' && (
        <Notice icon="help-circle-outline" message={t('declaration.unconfirmedFields')} />
      )}
      {sections.map((section) => (
        <DeclarationSection
          key={section.key}
          section={section}
          onAnswerChange={passport && handleAnswerChange}
        />
      ))}
      <FilingCard template={template} passport={passport} />
      {passport && (
        <Button variant="text" label={t('declaration.clear')} onPress={clearSheet.open} />
      )}
      {clearSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('declaration.clearTitle')}
          message={t('declaration.clearMessage', { form: template.title[language] })}
          confirmLabel={t('common.clear')}
          onConfirm={clearAnswers}
          onClose={clearSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  autofillButton: { flexGrow: 1 },
});
