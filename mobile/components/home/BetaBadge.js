import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

export default function BetaBadge() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('home.betaLabel')}
      hitSlop={spacing.card}
      onPress={() => navigation.navigate('Feedback')}
      style={styles.badge}
    >
      <AppText variant="label" color="onPrimary" allowFontScaling={false}>
        BETA
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tag,
    backgroundColor: colors.translucentLight,
  },
});
