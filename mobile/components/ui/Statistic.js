import { formatCount } from '@majung/common/rules/counts.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { sizes } from '../../theme/index.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A `count` above its `label`, as an equal share of a row. An undefined `count` shows a dash. */
export default function Statistic({ count, label, onPress }) {
  const { language } = useLocale();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.statistic}>
      <AppText variant="heading" isNumeric>
        {count === undefined ? '–' : formatCount(count, language)}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center' },
});
