import { StyleSheet, useWindowDimensions } from 'react-native';
import FullScreenFooter from '../../components/language/FullScreenFooter.js';
import FullScreenFrame from '../../components/language/FullScreenFrame.js';
import PlaybackButtons from '../../components/language/PlaybackButtons.js';
import Pronunciation from '../../components/language/Pronunciation.js';
import AppText from '../../components/ui/AppText.js';
import Column from '../../components/ui/Column.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  colors,
  radii,
  spacing,
  TALL_SCRIPT_LINE_HEIGHT_RATIO,
  textVariants,
} from '../../theme/index.js';

const MIN_CHARACTERS_PER_LINE = 6.5;

/** Sizes `text` to fill about a square of the screen's width. */
function getTextStyle(text, screenWidth) {
  const charactersPerLine = Math.max(
    Math.sqrt(text.length * TALL_SCRIPT_LINE_HEIGHT_RATIO),
    MIN_CHARACTERS_PER_LINE,
  );
  const fontSize = Math.max(
    Math.floor(screenWidth / charactersPerLine),
    textVariants.headline.fontSize,
  );
  return { fontSize, lineHeight: Math.ceil(fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO) };
}

/** Shows `route.params.phrase` large enough to be read across a counter. */
export default function PhraseDisplayScreen({ route }) {
  const { phrase } = route.params;
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  useKeepAwake();

  return (
    <FullScreenFrame
      headerContent={
        <AppText variant="bodyStrong" color="textSecondary" style={styles.hint}>
          {t('phrase.showHint')}
        </AppText>
      }
    >
      <ScreenScrollView>
        <Column justify="center" style={styles.translation}>
          <AppText
            variant="hero"
            color="onPrimary"
            align="center"
            allowFontScaling={false}
            style={getTextStyle(phrase.translatedText, width)}
          >
            {phrase.translatedText}
          </AppText>
        </Column>
        <Column style={styles.meaning}>
          <AppText variant="heading" align="center">
            {phrase.sourceText}
          </AppText>
          <Pronunciation phrase={phrase} align="center" />
        </Column>
      </ScreenScrollView>
      <FullScreenFooter>
        <PlaybackButtons phrase={phrase} isLarge />
      </FullScreenFooter>
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  translation: { flexGrow: 1 },
  meaning: { padding: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.background },
});
