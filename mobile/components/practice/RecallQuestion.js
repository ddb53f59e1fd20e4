import { useState } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import FullScreenFooter from '../language/FullScreenFooter.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import MeaningPrompt from './MeaningPrompt.js';
import SpokenPrompt from './SpokenPrompt.js';

/** A flash card that the user grades, because saved free text has no choices known to be wrong. */
export default function RecallQuestion({ heading, question: { phrase }, onComplete }) {
  const { t } = useLocale();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <ScreenScrollView>
        {heading}
        <MeaningPrompt phrase={phrase} isLarge />
        {isRevealed ? (
          <Animated.View entering={FadeInDown}>
            <SpokenPrompt phrase={phrase} />
          </Animated.View>
        ) : (
          <AppText color="textSecondary" align="center">
            {t('quiz.recallHint')}
          </AppText>
        )}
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
