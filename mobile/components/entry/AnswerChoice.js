import { StyleSheet } from 'react-native';
import { useAlpha3CountryOptions } from '../../hooks/useAlpha3CountryOptions.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

// Extends the touch target over the field's label.
const HIT_SLOP = { top: spacing.xl };

function CountrySheet(sheetProps) {
  return <OptionSheet options={useAlpha3CountryOptions()} {...sheetProps} />;
}

/** The answer of a `choice` or `country` field: the portal's value, chosen in the app's language. */
export default function AnswerChoice({ field, label, onChange }) {
  const { t, language } = useLocale();
  const sheet = useDisclosure();
  const { text } = field.answer;
  const shownText = text || t('common.choose');
  const sheetProps = { title: label, value: text, onSelect: onChange, onClose: sheet.close };
  const options = field.options.map(({ value, label: optionLabel }) => ({
    value,
    label: optionLabel[language],
    description: optionLabel[language] === value ? undefined : value,
  }));
  if (field.isOptional) options.push({ value: '', label: t('declaration.leaveBlank') });

  return (
    <>
      <Touchable aria-label={`${label}, ${shownText}`} hitSlop={HIT_SLOP} onPress={sheet.open}>
        <Row gap="xs">
          <AppText
            variant={text ? 'subheading' : 'bodyLarge'}
            color={text ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {shownText}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </Row>
      </Touchable>
      {sheet.isOpen && field.inputType === 'country' && <CountrySheet {...sheetProps} />}
      {sheet.isOpen && field.inputType === 'choice' && (
        <OptionSheet options={options} {...sheetProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
