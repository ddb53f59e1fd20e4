import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLanguageSettings } from '../../state/languageSettingsStore.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import BookmarkButton from './BookmarkButton.js';
import PlaybackButtons from './PlaybackButtons.js';
import Pronunciation from './Pronunciation.js';

const MAX_HEADLINE_LENGTH = 60;

/** The tinted lower half of a card: a translation, how to say it, and its actions. */
export default function TranslationPanel({ phrase }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { copyText } = useExternalActions();
  const { isAutoPlayEnabled } = useLanguageSettings();
  const { translatedText } = phrase;

  return (
    <Column gap="xs" style={styles.panel}>
      {phrase.translationSource === 'model' && (
        <Tag tone="strong" icon="sparkles" label={t('phrase.modelTag')} style={styles.tag} />
      )}
      <AppText
        variant={translatedText.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
        color="onPrimary"
        selectable
      >
        {translatedText}
      </AppText>
      <Pronunciation phrase={phrase} />
      <Row wraps justify="flex-end" style={styles.actions}>
        <PlaybackButtons phrase={phrase} playsOnMount={isAutoPlayEnabled && isFocused} />
        <Row gap="xs">
          <IconButton
            icon="expand-outline"
            background="surface"
            label={t('phrase.show')}
            onPress={() => navigation.navigate('PhraseDisplay', { phrase })}
          />
          <IconButton
            icon="copy-outline"
            background="surface"
            label={t('common.copy')}
            onPress={() => copyText(translatedText)}
          />
          <BookmarkButton phrase={phrase} />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  tag: { alignSelf: 'flex-start' },
  actions: { marginTop: spacing.sm },
});
