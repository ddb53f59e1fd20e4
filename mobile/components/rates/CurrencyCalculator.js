import {
  formatCalculatorInput,
  listQuickAmounts,
  parseCalculatorAmount,
} from '@majung/common/rules/calculator.js';
import { swapPair } from '@majung/common/rules/currencyPairs.js';
import { convertAmount, groupDigits } from '@majung/common/rules/money.js';
import { deriveRateQuote } from '@majung/common/rules/rates.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { sizes } from '../../theme/index.js';
import { describeIssue } from '../../utils/errorMessages.js';
import AppText from '../ui/AppText.js';
import AppTextInput from '../ui/AppTextInput.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import CurrencyChip from './CurrencyChip.js';
import QuickAmountRow from './QuickAmountRow.js';

const INITIAL_QUICK_AMOUNT_INDEX = 2;
const MIN_DISPLAY_VARIANT_WINDOW_WIDTH = 360;

/** Steps the type down as a figure grows, so that twelve digits and their result stay readable. */
function useFigureVariant(text) {
  const { width } = useWindowDimensions();
  if (text.length <= 8 && width >= MIN_DISPLAY_VARIANT_WINDOW_WIDTH) return 'display';
  if (text.length <= 10) return 'headline';
  if (text.length <= 11) return 'title';
  return text.length <= 13 ? 'heading' : 'subheading';
}

function ConversionResult({ amount, rateQuote, currency }) {
  const resultText =
    amount && rateQuote ? groupDigits(convertAmount(amount, rateQuote.rate, currency)) : '–';
  const variant = useFigureVariant(resultText);
  return (
    <AppText
      variant={variant}
      color="primaryText"
      align="right"
      isNumeric
      selectable
      aria-live="polite"
      style={styles.result}
    >
      {`${resultText} `}
      <AppText variant="subheading" color="primaryText">
        {currency}
      </AppText>
    </AppText>
  );
}

export default function CurrencyCalculator({ observationsByCurrency, pair, onPairChange }) {
  const { t } = useLocale();
  const { application, haptics } = useDevice();
  const [enteredText, setEnteredText] = useState(null);
  const [isTyping, setIsTyping] = useState(false);

  const quickAmounts = listQuickAmounts(observationsByCurrency[pair.base]?.at(-1).rate ?? 1);
  const amountText = enteredText ?? groupDigits(quickAmounts[INITIAL_QUICK_AMOUNT_INDEX]);
  const amountVariant = useFigureVariant(amountText);
  const [{ decimalSeparator }] = application.getLocales();
  const inputFormat = { currency: pair.base, decimalSeparator };
  const amount = parseCalculatorAmount(amountText, inputFormat);
  const hasVisibleError = Boolean(amount.reason) && !(isTyping && amount.isIncomplete);

  function handleChangeText(text) {
    setIsTyping(true);
    setEnteredText(formatCalculatorInput(amountText, text, inputFormat));
  }

  function handleBlur() {
    setIsTyping(false);
    if (enteredText && amount.value) setEnteredText(groupDigits(amount.value));
  }

  function handlePairChange(newPair) {
    haptics.playTap();
    setIsTyping(false);
    onPairChange(newPair);
  }

  function handleQuickAmountSelect(quickAmount) {
    haptics.playTap();
    setEnteredText(groupDigits(quickAmount));
  }

  return (
    <Card gap="none">
      <Row>
        <CurrencyChip pair={pair} side="base" onPairChange={handlePairChange} />
        <AppTextInput
          aria-label={t('exchange.amount')}
          variant={amountVariant}
          value={amountText}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          placeholder="0"
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={40}
          selectTextOnFocus
          style={styles.input}
        />
      </Row>
      {hasVisibleError && (
        <AppText variant="caption" color="danger" align="right" role="alert">
          {describeIssue(amount)}
        </AppText>
      )}
      <Row>
        <Divider style={styles.divider} />
        <IconButton
          icon="swap-vertical"
          label={t('exchange.swap')}
          color="primaryDark"
          background="primaryTint"
          onPress={() => handlePairChange(swapPair(pair))}
        />
        <Divider style={styles.divider} />
      </Row>
      <Row wraps>
        <CurrencyChip pair={pair} side="quote" onPairChange={handlePairChange} />
        <ConversionResult
          amount={amount.value}
          rateQuote={deriveRateQuote(observationsByCurrency, pair)}
          currency={pair.quote}
        />
      </Row>
      <QuickAmountRow
        amounts={quickAmounts}
        value={Number(amount.value)}
        onSelect={handleQuickAmountSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget, textAlign: 'right' },
  divider: { flex: 1 },
  result: { flexGrow: 1, maxWidth: '100%', letterSpacing: -0.5 },
});
