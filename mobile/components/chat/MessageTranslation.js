import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMessageTranslation } from '../../services/translationService.js';
import { colors, spacing } from '../../theme/index.js';
import { describeError } from '../../utils/errorMessages.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

const URL_ONLY_PATTERN = /^https?:\/\/\S+$/;

function TranslationLabel({ label, isPending }) {
  return (
    <Row gap="xs">
      <Icon name="language" size={14} />
      <AppText variant="captionStrong" color="primaryText" style={styles.label}>
        {label}
      </AppText>
      {isPending && <ActivityIndicator size="small" color={colors.primaryText} />}
    </Row>
  );
}

/** The part of a received bubble that offers a translation of `text`, and then shows it. */
export default function MessageTranslation({ text }) {
  const { t } = useLocale();
  const { canTranslate, translateMessage, translatedText, sourceLanguageName, isPending, error } =
    useMessageTranslation(text);

  if (!canTranslate || URL_ONLY_PATTERN.test(text)) return null;
  if (translatedText) {
    return (
      <Column gap="xs" style={styles.section}>
        <Divider style={styles.divider} />
        <AppText variant="bodyLarge" selectable>
          {translatedText}
        </AppText>
        <TranslationLabel label={t('chat.translatedFrom', { language: sourceLanguageName })} />
      </Column>
    );
  }
  return (
    <Touchable
      hitSlop={spacing.sm}
      disabled={isPending}
      onPress={translateMessage}
      style={styles.section}
    >
      {error && (
        <AppText variant="caption" color="danger">
          {describeError(error)}
        </AppText>
      )}
      <TranslationLabel
        label={t(error ? 'common.tryAgain' : 'chat.translate')}
        isPending={isPending}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs, paddingHorizontal: spacing.card, paddingBottom: 10 },
  divider: { marginVertical: spacing.xs },
  label: { flexShrink: 1 },
});
