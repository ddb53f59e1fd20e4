import {
  formatQuoteUnit,
  formatRate,
  getQuoteUnitCount,
} from '@majung/common/rules/rateFormatting.js';
import {
  deriveRateHistory,
  deriveRateQuote,
  RATE_CHART_DAY_COUNT,
} from '@majung/common/rules/rates.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import RateLine from './RateLine.js';
import StaleRateTag from './StaleRateTag.js';

const CHART_HEIGHT = 72;

function RateChart({ history, unitCount }) {
  const { t, formatDate } = useLocale();
  const rates = history.map(({ rate }) => rate);
  const rangeText = t('exchange.chartRange', {
    low: formatRate(Math.min(...rates), unitCount),
    high: formatRate(Math.max(...rates), unitCount),
  });
  return (
    <Column accessible role="img" aria-label={`${t('exchange.chartLabel')}, ${rangeText}`}>
      <RateLine
        history={history}
        height={CHART_HEIGHT}
        color="primaryText"
        fillColor="primaryTint"
      />
      <Row>
        <AppText variant="caption" color="textSecondary">
          {formatDate(history[0].date, 'monthDay')}
        </AppText>
        <AppText
          variant="label"
          weight="regular"
          color="textSecondary"
          align="center"
          style={styles.range}
        >
          {rangeText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(history.at(-1).date, 'monthDay')}
        </AppText>
      </Row>
    </Column>
  );
}

export default function RateChartCard({ observationsByCurrency, pair }) {
  const { t } = useLocale();
  const rateQuote = deriveRateQuote(observationsByCurrency, pair);
  if (!rateQuote) return <Notice message={t('exchange.noRateMessage')} />;

  const history = deriveRateHistory(observationsByCurrency, rateQuote, RATE_CHART_DAY_COUNT);
  return (
    <Card>
      <Row justify="space-between" wraps>
        <AppText variant="subheading" weight="semibold">
          {`${formatQuoteUnit(rateQuote)} = ${formatRate(rateQuote.rate)} ${pair.quote}`}
        </AppText>
        <StaleRateTag rateQuote={rateQuote} />
      </Row>
      {history.length > 1 ? (
        <RateChart history={history} unitCount={getQuoteUnitCount(rateQuote.rate)} />
      ) : (
        <Notice tone="primary" icon="analytics-outline" message={t('exchange.chartPending')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1 },
});
