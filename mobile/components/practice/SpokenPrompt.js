import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import { usePhrasePlayer } from '../../services/phraseAudioService.js';
import { useLanguageSettings } from '../../state/languageSettingsStore.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Illustration from '../ui/Illustration.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

/** A large play button beside the phrase. With `hidesText`, the text appears only without audio. */
export default function SpokenPrompt({ phrase, hidesText }) {
  const { t } = useLocale();
  const { isAutoPlayEnabled } = useLanguageSettings();
  const { playPhrase, status } = usePhrasePlayer(phrase, { playsOnMount: isAutoPlayEnabled });
  const pronunciation = useShortPronunciation(phrase);
  const [isTextRequested, setIsTextRequested] = useState(false);
  const isSilent = status === 'unavailable';

  const playButton = (
    <Touchable
      aria-label={t('phrase.play')}
      onPress={playPhrase}
      style={[styles.button, styles.playButton]}
    >
      <Icon
        name={status === 'playing' ? 'volume-high' : 'volume-medium'}
        size={32}
        color="onPrimary"
      />
    </Touchable>
  );

  if (hidesText && !isTextRequested && !isSilent) {
    return (
      <Column gap="xs" align="center" style={styles.audioPanel}>
        <Row gap="lg">
          {playButton}
          <Touchable
            aria-label={t('phrase.slow')}
            onPress={() => playPhrase({ isSlow: true })}
            style={styles.button}
          >
            <Illustration name="turtle" size={32} />
            <AppText variant="captionStrong" color="primaryDark">
              {t('phrase.slow')}
            </AppText>
          </Touchable>
        </Row>
        <Button
          variant="text"
          isSmall
          icon="eye-outline"
          label={t('quiz.showText')}
          onPress={() => setIsTextRequested(true)}
        />
      </Column>
    );
  }

  return (
    <>
      <Row gap="md" style={styles.prompt}>
        {playButton}
        <Column gap="xxs" flex={1}>
          <AppText variant="title">{phrase.translatedText}</AppText>
          <AppText variant="bodyStrong" color="primaryText">
            {pronunciation}
          </AppText>
        </Column>
      </Row>
      {hidesText && isSilent && <Notice icon="volume-mute-outline" message={t('quiz.noAudio')} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: spacing.md },
  audioPanel: {
    paddingTop: spacing.sheet,
    paddingBottom: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  button: {
    width: 72,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 4,
    borderColor: colors.border,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  playButton: { borderColor: colors.primaryText, backgroundColor: colors.primary },
});
