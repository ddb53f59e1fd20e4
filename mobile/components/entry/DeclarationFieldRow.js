import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import FieldHelpSheet from '../../modals/FieldHelpSheet.js';
import { spacing } from '../../theme/index.js';
import { describeIssue } from '../../utils/errorMessages.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import AnswerChoice from './AnswerChoice.js';
import AnswerTextInput from './AnswerTextInput.js';

/** One field with its `answer`, help and copy buttons. Without `onChange`, it shows the example. */
export default function DeclarationFieldRow({ field, onChange }) {
  const { t, language } = useLocale();
  const { copyText } = useExternalActions();
  const helpSheet = useDisclosure();
  const inputRef = useRef(null);
  const [draft, setDraft] = useState(null);
  const label = field.label[language];
  const { text, issue, differsFromSource } = field.answer;
  const isEditing = draft !== null;
  const handleCopy = text && !issue ? () => copyText(text) : undefined;

  function renderControl() {
    if (!onChange) {
      const exampleText =
        field.example && t('declaration.exampleValue', { example: field.example });
      return <AppText color="textSecondary">{exampleText}</AppText>;
    }
    const controlProps = { field, label, onChange };
    if (['choice', 'country'].includes(field.inputType)) return <AnswerChoice {...controlProps} />;
    return (
      <AnswerTextInput {...controlProps} ref={inputRef} draft={draft} onDraftChange={setDraft} />
    );
  }

  return (
    <Column gap="xxs" style={styles.row}>
      <Row gap="none">
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.answer}
          onPress={() => inputRef.current?.focus()}
        >
          <AppText variant="caption" color="textSecondary">
            {field.isOptional ? t('declaration.optionalLabel', { label }) : label}
          </AppText>
          {renderControl()}
        </Pressable>
        <IconButton
          icon="help-circle-outline"
          color="textSecondary"
          label={t('declaration.helpFor', { label })}
          onPress={helpSheet.open}
        />
        <IconButton
          icon="copy-outline"
          label={t('declaration.copyField', { label })}
          disabled={!handleCopy}
          style={styles.lastButton}
          onPress={handleCopy}
        />
      </Row>
      {issue && !isEditing && (
        <AppText variant="caption" color="danger" role="alert">
          {describeIssue(issue)}
        </AppText>
      )}
      {differsFromSource && !isEditing && (
        <AppText variant="caption" color="warning">
          {t(field.passportKey ? 'declaration.differsFromPassport' : 'declaration.differsFromTrip')}
        </AppText>
      )}
      {helpSheet.isOpen && (
        <FieldHelpSheet field={field} onCopy={handleCopy} onClose={helpSheet.close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  answer: { flex: 1, gap: spacing.xxs },
  lastButton: { marginRight: -spacing.md },
});
