import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import Explanation from '../language/Explanation.js';
import FullScreenFooter from '../language/FullScreenFooter.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import MeaningPrompt from './MeaningPrompt.js';
import SpokenPrompt from './SpokenPrompt.js';

/** A flash card that the user grades, because saved free text has no choices known to be wrong. */
export default function RecallQuestion({ heading, question: { phrase }, onComplete }) {
  const { t } = useLocale();
  const [isRevealed, setIsRevealed] = useState(false);
  const [example] = phrase.examples;
  return (
    <>
      <ScreenScrollView>
        {heading}
        <View style={styles.card}>
          <MeaningPrompt phrase={phrase} isLarge />
          {isRevealed ? (
            <Animated.View entering={FadeIn} style={styles.answer}>
              <SpokenPrompt phrase={phrase} />
              {example && <Explanation example={example} />}
            </Animated.View>
          ) : (
            <Column align="center" style={styles.answer}>
              <Illustration name="thinking-face" />
              <AppText color="textSecondary" align="center">
                {t('quiz.recallHint')}
              </AppText>
            </Column>
          )}
        </View>
      </ScreenScrollView>
      <FullScreenFooter>
        {isRevealed ? (
          <Row>
            <Button
              flex={1}
              variant="dangerTint"
              label={t('quiz.forgot')}
              onPress={() => onComplete([{ phrase, isCorrect: false }])}
            />
            <Button
              flex={1}
              label={t('quiz.remembered')}
              onPress={() => onComplete([{ phrase, isCorrect: true }])}
            />
          </Row>
        ) : (
          <Button label={t('quiz.showAnswer')} onPress={() => setIsRevealed(true)} />
        )}
      </FullScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.xs,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: colors.border,
    borderRadius: radii.sheet + spacing.xs,
  },
  answer: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
