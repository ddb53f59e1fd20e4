import { formatRate, getQuoteUnitCount } from '@majung/common/rules/rateFormatting.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { tones } from '../../theme/index.js';
import { describeDayChange, formatPairLabel } from '../../utils/pairLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import PairFlags from './PairFlags.js';
import StaleRateTag from './StaleRateTag.js';

function RateFigures({ rateQuote }) {
  const { label, tone } = describeDayChange(rateQuote);
  return (
    <Column gap="xxs" align="flex-end">
      <AppText variant="subheading" isNumeric>
        {formatRate(rateQuote.rate)}
      </AppText>
      <AppText variant="captionStrong" color={tones[tone].foreground} isNumeric>
        {label}
      </AppText>
    </Column>
  );
}

/** A pair's rate, previous close and day change. `rateQuote` is null for a pair without a rate. */
export default function PairRow({ pair, rateQuote, showsAge, onPress }) {
  const { t } = useLocale();
  const unitCount = rateQuote ? getQuoteUnitCount(rateQuote.rate) : 1;

  function describePreviousClose() {
    if (!rateQuote) return t('exchange.noRate');
    if (rateQuote.previousClose === null) return t('exchange.noPreviousClose');
    return t('exchange.previousClose', { rate: formatRate(rateQuote.previousClose, unitCount) });
  }

  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <PairFlags pair={pair} size={28} />
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong">{formatPairLabel(pair, unitCount)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describePreviousClose()}
          </AppText>
          {rateQuote && showsAge && <StaleRateTag rateQuote={rateQuote} />}
        </Column>
        {rateQuote && <RateFigures rateQuote={rateQuote} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
