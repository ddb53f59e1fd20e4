import { getPhrase } from '@majung/common/rules/language/phrases.js';
import { StyleSheet } from 'react-native';
import PhraseNotes from '../../components/language/PhraseNotes.js';
import TranslationPanel from '../../components/language/TranslationPanel.js';
import TileText from '../../components/practice/TileText.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import ErrorState from '../../components/ui/ErrorState.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Row from '../../components/ui/Row.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';
import { spacing } from '../../theme/index.js';

function PhraseDetails({ phrase }) {
  const { t } = useLocale();
  return (
    <ScreenScrollView>
      <Card gap="none" style={styles.card}>
        <AppText variant="heading" weight="semibold" style={styles.sourceText}>
          {phrase.sourceText}
        </AppText>
        <TranslationPanel phrase={phrase} />
      </Card>
      <PhraseNotes phrase={phrase}>
        {phrase.words?.length > 1 && (
          <>
            <SectionHeader title={t('phrase.words')} />
            <Row wraps>
              {phrase.words.map((word, index) => (
                <Card key={index} gap="none" style={styles.word}>
                  <TileText text={word.text} source={word} />
                </Card>
              ))}
            </Row>
          </>
        )}
      </PhraseNotes>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('phrase.reviewNotice')}
      </AppText>
    </ScreenScrollView>
  );
}

/** A link gives only a phrasebook `id`. A list also passes its `phrase`, which may be a model's. */
export default function PhraseScreen({ navigation, route }) {
  const { t } = useLocale();
  const { id, phrase: listedPhrase } = route.params;
  const { speaker, ...defaultLanguages } = usePhraseOptions();
  const phrase =
    listedPhrase?.translationSource === 'model'
      ? listedPhrase
      : getPhrase(id, { ...defaultLanguages, ...listedPhrase, speaker });

  return (
    <Screen
      title={t('phrase.title')}
      headerActions={
        <HeaderButton
          icon="options-outline"
          label={t('me.languages')}
          onPress={() => navigation.navigate('LanguageSettings')}
        />
      }
    >
      {phrase ? <PhraseDetails phrase={phrase} /> : <ErrorState error={{ code: 'NOT_FOUND' }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  sourceText: { padding: spacing.lg },
  word: { paddingVertical: spacing.sm },
});
