import { useLocale } from '../../hooks/useLocale.js';
import { usePhrasePlayer } from '../../services/phraseAudioService.js';
import IconButton from '../ui/IconButton.js';

/** A round button that speaks `phrase`, a result of `getPhrase` or of the API. */
export default function PlayPhraseButton({ phrase }) {
  const { t } = useLocale();
  const { playPhrase, status } = usePhrasePlayer(phrase);
  const isPlaying = status === 'playing';
  return (
    <IconButton
      icon="volume-high"
      size={20}
      label={t('phrase.playNamed', { text: phrase.sourceText })}
      color={isPlaying ? 'onPrimary' : 'primaryText'}
      background={isPlaying ? 'primary' : 'primaryTint'}
      onPress={playPhrase}
    />
  );
}
