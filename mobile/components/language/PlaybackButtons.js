import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { usePhrasePlayer } from '../../services/phraseAudioService.js';
import { spacing } from '../../theme/index.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';

/** Play and Slow. They suit a footer with `isLarge`, and otherwise a tinted panel. */
export default function PlaybackButtons({ phrase, playsOnMount, isLarge }) {
  const { t } = useLocale();
  const { playPhrase, status } = usePhrasePlayer(phrase, { playsOnMount });
  const sizeProps = isLarge ? { flex: 1 } : { isSmall: true, style: styles.smallButton };
  return (
    <Row style={!isLarge && styles.smallRow}>
      <Button
        {...sizeProps}
        variant={status === 'playing' ? 'dark' : 'primary'}
        icon="volume-high"
        label={t('phrase.play')}
        onPress={playPhrase}
      />
      <Button
        {...sizeProps}
        variant={isLarge ? 'secondary' : 'light'}
        label={t('phrase.slow')}
        onPress={() => playPhrase({ isSlow: true })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all of a line's free width from any growing sibling.
  smallRow: { flexGrow: 100 },
  smallButton: { flexGrow: 1, paddingHorizontal: spacing.card },
});
