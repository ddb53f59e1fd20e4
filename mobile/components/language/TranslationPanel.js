import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLanguageSettings } from '../../state/languageSettingsStore.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import BookmarkButton from './BookmarkButton.js';
import PlaybackButtons from './PlaybackButtons.js';
import Pronunciation from './Pronunciation.js';
import ResultPanel from './ResultPanel.js';

const MAX_HEADLINE_LENGTH = 60;

/** A translation, how to say it, and its actions. */
export default function TranslationPanel({ phrase }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { copyText } = useExternalActions();
  const { isAutoPlayEnabled } = useLanguageSettings();
  const { translatedText } = phrase;

  return (
    <ResultPanel gap="xs">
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
      <Row wraps style={styles.actions}>
        <PlaybackButtons phrase={phrase} playsOnMount={isAutoPlayEnabled && isFocused} />
        <Row gap="xs" style={styles.growing}>
          <IconButton
            icon="expand-outline"
            background="surface"
            label={t('phrase.show')}
            onPress={() => navigation.navigate('PhraseDisplay', { phrase })}
            style={styles.growing}
          />
          <IconButton
            icon="copy-outline"
            background="surface"
            label={t('common.copy')}
            onPress={() => copyText(translatedText)}
            style={styles.growing}
          />
          <BookmarkButton phrase={phrase} style={styles.growing} />
        </Row>
      </Row>
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start' },
  actions: { marginTop: spacing.sm },
  // On a narrow screen the icon buttons wrap, and then fill their own line.
  growing: { flexGrow: 1 },
});
