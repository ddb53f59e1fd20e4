import { addDays } from '@majung/common/rules/dates.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useStreak } from '../../hooks/useStreak.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export default function StreakCard() {
  const { t, formatDate } = useLocale();
  const { today, practiceDates, dayCount } = useStreak();

  function renderDay(date) {
    const isPracticed = practiceDates.includes(date);
    return (
      <Column key={date} gap="xs" align="center">
        <View
          style={[styles.day, isPracticed && styles.practicedDay, date === today && styles.today]}
        >
          {isPracticed && <Icon name="checkmark" size={16} color="onPrimary" />}
        </View>
        <AppText variant="label" color="onDark">
          {formatDate(date, 'weekday')}
        </AppText>
      </Column>
    );
  }

  return (
    <LinearGradient colors={gradients.passport} style={styles.card}>
      <Row gap="md">
        <Illustration name={dayCount > 0 ? 'fire' : 'seedling'} size={44} />
        <Column gap="none" flex={1}>
          <AppText variant="title" color="onDark">
            {t('practice.streak', { count: dayCount })}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary">
            {t(
              practiceDates.includes(today)
                ? 'practice.practicedToday'
                : 'practice.notPracticedToday',
            )}
          </AppText>
        </Column>
      </Row>
      <Row gap="none" justify="space-between" aria-hidden>
        {DAY_OFFSETS.map((offset) => renderDay(addDays(today, offset)))}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  day: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentFaint,
  },
  practicedDay: { backgroundColor: colors.primaryLight },
  today: { borderWidth: 2, borderColor: colors.primaryLight },
});
