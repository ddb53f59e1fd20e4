import { groupDigits } from '@majung/common/rules/money.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { sizes, spacing } from '../../theme/index.js';
import Chip from '../ui/Chip.js';
import Row from '../ui/Row.js';

const MIN_ABBREVIATED_AMOUNT = 10_000;
// Hermes has no compact number notation on iOS.
const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1_000_000, suffix: 'M' },
    { size: 1000, suffix: 'K' },
  ],
  ko: [{ size: 10_000, suffix: '만' }],
};

function abbreviateAmount(amount, language) {
  if (amount < MIN_ABBREVIATED_AMOUNT) return groupDigits(amount);
  const { size, suffix } = UNITS_BY_LANGUAGE[language].find((unit) => amount >= unit.size);
  return `${amount / size}${suffix}`;
}

export default function QuickAmountRow({ amounts, value, onSelect }) {
  const { language } = useLocale();
  return (
    <Row wraps style={styles.row}>
      {amounts.map((amount) => (
        <Chip
          key={amount}
          label={abbreviateAmount(amount, language)}
          isSelected={amount === value}
          onPress={() => onSelect(amount)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginTop: spacing.md },
  chip: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
