import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import FullScreenFooter from '../../components/language/FullScreenFooter.js';
import FullScreenFrame from '../../components/language/FullScreenFrame.js';
import PlaybackButtons from '../../components/language/PlaybackButtons.js';
import Pronunciation from '../../components/language/Pronunciation.js';
import AppText from '../../components/ui/AppText.js';
import Chip from '../../components/ui/Chip.js';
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

const MIN_LINE_WIDTH_EM = 6.5;
const LETTER_WIDTH_EM = 0.7;
const MAX_SINGLE_LINE_LETTER_COUNT = 13;

/** Sizes a short `text` to fill one line, and a longer one about a square of the screen's width. */
function getTextStyle(text, screenWidth) {
  const letterCount = text.replace(/\p{Mn}/gu, '').length;
  const lineWidthEm =
    letterCount <= MAX_SINGLE_LINE_LETTER_COUNT
      ? letterCount * LETTER_WIDTH_EM
      : Math.sqrt(text.length * TALL_SCRIPT_LINE_HEIGHT_RATIO);
  const fontSize = Math.max(
    Math.floor(screenWidth / Math.max(lineWidthEm, MIN_LINE_WIDTH_EM)),
    textVariants.headline.fontSize,
  );
  return { fontSize, lineHeight: Math.ceil(fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO) };
}

/** Shows `route.params.phrase` large enough to be read across a counter. */
export default function PhraseDisplayScreen({ route }) {
  const { phrase } = route.params;
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const [isRotated, setIsRotated] = useState(false);
  useKeepAwake();

  return (
    <FullScreenFrame
      headerContent={
        <>
          <AppText variant="bodyStrong" color="textSecondary" style={styles.hint}>
            {t('phrase.showHint')}
          </AppText>
          <Chip
            icon="sync-outline"
            label={t('phrase.rotate')}
            isSelected={isRotated}
            onPress={() => setIsRotated(!isRotated)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Column justify="center" style={[styles.translation, isRotated && styles.rotated]}>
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
  rotated: { transform: [{ rotate: '180deg' }] },
  meaning: { padding: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.background },
});
