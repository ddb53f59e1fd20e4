import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import FullScreenFooter from '../language/FullScreenFooter.js';
import MixedScriptText from '../language/MixedScriptText.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

const PANEL_ANIMATION = FadeInDown.duration(180);
const ILLUSTRATION_ANIMATION = ZoomIn.delay(80).duration(220);

/** Rises under a question once it is answered, with a haptic to match. */
export default function AnswerResultPanel({ isCorrect, title, solution, message, onContinue }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const heading = title ?? t(isCorrect ? 'quiz.correct' : 'quiz.incorrect');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
    if (isCorrect) haptics.playSuccess();
    else haptics.playError();
  }, [haptics, heading, isCorrect]);

  return (
    <Animated.View entering={PANEL_ANIMATION}>
      <FullScreenFooter background={isCorrect ? 'primaryTint' : 'dangerTint'}>
        <Row gap="md">
          <Animated.View entering={ILLUSTRATION_ANIMATION}>
            <Illustration name={isCorrect ? 'party-popper' : 'light-bulb'} />
          </Animated.View>
          <Column gap="xxs" flex={1}>
            <AppText variant="heading" color={isCorrect ? 'primaryDark' : 'danger'}>
              {heading}
            </AppText>
            {!isCorrect && <MixedScriptText variant="bodyStrong" text={solution} />}
            <MixedScriptText
              variant="caption"
              color={isCorrect ? 'primaryDark' : 'text'}
              text={message}
            />
          </Column>
        </Row>
        <Button
          variant={isCorrect ? 'primary' : 'danger'}
          label={t('common.continue')}
          onPress={onContinue}
        />
      </FullScreenFooter>
    </Animated.View>
  );
}
