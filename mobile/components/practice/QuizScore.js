import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import { useStreak } from '../../hooks/useStreak.js';
import { colors, radii, spacing } from '../../theme/index.js';
import FullScreenFooter from '../language/FullScreenFooter.js';
import FullScreenFrame from '../language/FullScreenFrame.js';
import PhraseGroup from '../language/PhraseGroup.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import SectionHeader from '../ui/SectionHeader.js';
import Tag from '../ui/Tag.js';

const MIN_GOOD_RATIO = 0.6;
const ILLUSTRATION_BY_GRADE = { perfect: 'trophy', good: 'sports-medal', low: 'seedling' };

function selectGrade(score, total) {
  if (score === total) return 'perfect';
  return score / total >= MIN_GOOD_RATIO ? 'good' : 'low';
}

export default function QuizScore({ score, total, missedPhrases, onRestart }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { dayCount } = useStreak();
  const grade = selectGrade(score, total);

  return (
    <FullScreenFrame>
      <ScreenScrollView>
        <Column align="center" justify="center" style={styles.summary}>
          <Animated.View entering={ZoomIn} style={styles.artwork}>
            <Illustration name={ILLUSTRATION_BY_GRADE[grade]} size={80} />
          </Animated.View>
          <AppText variant="title" role="heading">
            {t(`quiz.grades.${grade}`)}
          </AppText>
          <AppText variant="hero" color="primaryDark" isNumeric>
            {t('quiz.score', { score, total })}
          </AppText>
          <Tag tone="warning" icon="flame" label={t('practice.streak', { count: dayCount })} />
        </Column>
        {missedPhrases.length > 0 && (
          <>
            <Column gap="xxs">
              <SectionHeader title={t('quiz.mistakes')} />
              <AppText variant="caption" color="textSecondary">
                {t('quiz.mistakesHint')}
              </AppText>
            </Column>
            <PhraseGroup phrases={missedPhrases} style={styles.mistakes} />
          </>
        )}
      </ScreenScrollView>
      <FullScreenFooter>
        <Row>
          {onRestart && (
            <Button flex={1} variant="secondary" label={t('quiz.playAgain')} onPress={onRestart} />
          )}
          <Button flex={1} label={t('common.done')} onPress={navigation.goBack} />
        </Row>
      </FullScreenFooter>
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, paddingBottom: spacing.md },
  artwork: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  mistakes: { borderWidth: 1, borderColor: colors.divider },
});
