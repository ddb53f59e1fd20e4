import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

/** `label` names the counted thing for screen readers. */
export default function Stepper({ label, value, onChange, min = 0, max = Infinity }) {
  const { t } = useLocale();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="remove"
        size={20}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="subheading"
        align="center"
        isNumeric
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        size={20}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  value: { minWidth: spacing.xl },
});
