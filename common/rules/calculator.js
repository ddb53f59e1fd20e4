import Big from 'big.js';
import { parseAmountInput } from './amountInput.js';
import { getCurrencyDecimalCount, groupDigits } from './money.js';

const QUICK_DOLLAR_AMOUNTS = [10, 50, 100, 500, 1000];
const QUICK_AMOUNT_SCALES = [1000, 100, 10];
const GROUP_COMPLETIONS = ['0', '00', '000'];
// No comma in such a text can be a decimal separator.
const GROUPABLE_AMOUNT_PATTERN = /^[1-9]\d*(,\d{3,})*(\.\d*)?$/;
const GROUPED_INTEGER_PATTERN = /^\d+(,\d{3})+$/;

/** `1.500` is one and a half on a phone with a decimal dot, and 1,500 on one with a comma. */
function parseWithSeparator(text, decimalCount, decimalSeparator) {
  const result = parseAmountInput(text, decimalCount);
  if (result.reason !== 'amountAmbiguous') return result;
  const reading = { '.': result.firstReading, ',': result.secondReading }[decimalSeparator];
  // Four decimals cannot be a group of thousands, so this parse only applies the limits.
  return reading ? parseAmountInput(new Big(reading).toFixed(4), decimalCount) : result;
}

/**
 * Parses the calculator's field after each keystroke. Returns `{ value }`, where an empty field is
 * zero, or `parseAmountInput`'s issue with `isIncomplete` when more digits can make it valid.
 */
export function parseCalculatorAmount(text, { currency, decimalSeparator }) {
  if (text.trim() === '') return { value: '0' };
  const parseText = (amountText) =>
    parseWithSeparator(amountText, getCurrencyDecimalCount(currency), decimalSeparator);
  const result = parseText(text);
  if (!result.reason) return result;
  return {
    ...result,
    isIncomplete: GROUP_COMPLETIONS.some((digits) => !parseText(text + digits).reason),
  };
}

function isCharacterDeletion(previousText, text) {
  return [...previousText].some(
    (_, index) => previousText.slice(0, index) + previousText.slice(index + 1) === text,
  );
}

/**
 * Regroups the calculator's field after an edit turned `previousText` into `text`, so that a digit
 * added to or deleted from `1,000` does not turn its comma into a decimal separator. Any other
 * text, such as `1,15` or `15만`, is returned unchanged.
 */
export function formatCalculatorInput(previousText, text, { currency, decimalSeparator }) {
  const isDecimalComma = decimalSeparator === ',' && getCurrencyDecimalCount(currency) > 0;
  if (isDecimalComma && GROUPED_INTEGER_PATTERN.test(previousText) && text === `${previousText},`) {
    return `${previousText}.`;
  }
  const isGroupable =
    GROUPABLE_AMOUNT_PATTERN.test(text) ||
    (GROUPABLE_AMOUNT_PATTERN.test(previousText) && isCharacterDeletion(previousText, text));
  if (!isGroupable) return text;
  const ungroupedText = text.replaceAll(',', '');
  return ungroupedText.startsWith('0') ? ungroupedText : groupDigits(ungroupedText);
}

/** Returns round amounts in the range of a currency's banknotes, given its units per US dollar. */
export function listQuickAmounts(dollarRate) {
  const scale = QUICK_AMOUNT_SCALES.find((candidate) => dollarRate >= candidate) ?? 1;
  return QUICK_DOLLAR_AMOUNTS.map((amount) => amount * scale);
}
