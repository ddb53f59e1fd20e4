import { CURRENCIES } from '@majung/common/content/currencies.js';
import { formatQuoteUnit, formatRate } from '@majung/common/rules/rateFormatting.js';
import { deriveRateHistory, deriveRateQuote } from '@majung/common/rules/rates.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { tones } from '../../theme/index.js';
import { describeDayChange, formatPairLabel } from '../../utils/pairLabels.js';
import PairFlags from '../rates/PairFlags.js';
import RateLine from '../rates/RateLine.js';
import StaleRateTag from '../rates/StaleRateTag.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import StripCard from './StripCard.js';

const SPARKLINE_DAY_COUNT = 14;

export default function RateCard({ observationsByCurrency, pair, onPress }) {
  const { t } = useLocale();
  const rateQuote = deriveRateQuote(observationsByCurrency, pair);
  const heading = (
    <Row>
      <PairFlags pair={pair} size={22} />
      <AppText variant="captionStrong" color="textSecondary" style={styles.unit}>
        {rateQuote ? formatQuoteUnit(rateQuote) : formatPairLabel(pair)}
      </AppText>
    </Row>
  );
  if (!rateQuote) {
    return (
      <StripCard onPress={onPress}>
        {heading}
        <AppText color="textSecondary">{t('exchange.noRate')}</AppText>
      </StripCard>
    );
  }

  const { label, tone } = describeDayChange(rateQuote);
  return (
    <StripCard onPress={onPress}>
      {heading}
      <AppText variant="title" isNumeric>
        {CURRENCIES[pair.quote].symbol + formatRate(rateQuote.rate)}
      </AppText>
      <Row gap="lg">
        <Tag label={label} tone={tone} />
        <RateLine
          history={deriveRateHistory(observationsByCurrency, rateQuote, SPARKLINE_DAY_COUNT)}
          height={22}
          color={tones[tone].foreground}
          style={styles.sparkline}
        />
      </Row>
      <StaleRateTag rateQuote={rateQuote} />
    </StripCard>
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 1 },
  sparkline: { flex: 1 },
});
