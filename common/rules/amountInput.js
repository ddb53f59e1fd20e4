import Big from 'big.js';

const MAX_AMOUNT_DIGITS = 12;

const CURRENCY_AFFIX =
  '(?:\\p{Sc}|usd|thb|krw|vnd|vnđ|lak|baht|won|dong|đồng|kip|đ|원|바트|밧|동|낍|킵|달러|บาท|ກີບ)';
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY_AFFIX}|${CURRENCY_AFFIX}$`, 'gu');
const MULTIPLIER_BY_SUFFIX = { k: 1e3, 천: 1e3, 만: 1e4, 십만: 1e5, 백만: 1e6, 천만: 1e7, 억: 1e8 };
const PATTERN_BY_DECIMAL_SEPARATOR = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/,
};

function readNumber(numberText, decimalSeparator) {
  const match = PATTERN_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(numberText);
  if (!match || !/\d/.test(numberText)) return null;
  const [, integerPart, fractionDigits = ''] = match;
  return {
    decimalSeparator,
    fractionLength: fractionDigits.length,
    amount: new Big(`0${integerPart.replace(/\D/g, '')}.${fractionDigits}0`),
  };
}

/**
 * `1,500` and `1.500` each have two readings. A comma groups thousands in Korean and English, and a
 * dot does so in a currency without decimals. Otherwise both readings remain.
 */
function selectReadings(readings, decimalCount) {
  if (readings.length < 2 || readings[0].amount.eq(readings[1].amount)) return readings.slice(0, 1);
  const groupedReading = readings.find(({ fractionLength }) => fractionLength === 0);
  const isGroupedByComma = groupedReading.decimalSeparator === '.';
  return decimalCount === 0 || isGroupedByComma ? [groupedReading] : readings;
}

/**
 * Parses a non-negative amount as people type it: `1,500,000`, `1.500.000`, `1,15`, `฿ 450`, `15만`.
 * `decimalCount` is the currency's number of decimals.
 * Returns `{ value }` as a decimal string, or `{ reason }` with the values for its message.
 */
export function parseAmountInput(text, decimalCount) {
  const cleanText = text.normalize('NFKC').toLowerCase().trim().replace(CURRENCY_AFFIX_PATTERN, '');
  const [, numberText, suffix] = /^([\d., ]*)([^]*)$/.exec(cleanText.trim());
  if (suffix !== '' && !Object.hasOwn(MULTIPLIER_BY_SUFFIX, suffix)) {
    return { reason: /^[-−]\s*\d/.test(suffix) ? 'amountNegative' : 'amountInvalid' };
  }

  const readings = ['.', ','].map((separator) => readNumber(numberText.trim(), separator));
  const [amount, alternativeAmount] = selectReadings(readings.filter(Boolean), decimalCount).map(
    (reading) => reading.amount.times(MULTIPLIER_BY_SUFFIX[suffix] ?? 1),
  );

  if (!amount) return { reason: 'amountInvalid' };
  if (alternativeAmount) {
    return {
      reason: 'amountAmbiguous',
      firstReading: amount.toFixed(),
      secondReading: alternativeAmount.toFixed(),
    };
  }
  if (amount.gte(`1e${MAX_AMOUNT_DIGITS}`)) {
    return { reason: 'amountTooLarge', maximum: MAX_AMOUNT_DIGITS };
  }
  if (!amount.round(decimalCount).eq(amount)) {
    return decimalCount === 0
      ? { reason: 'amountNotWhole' }
      : { reason: 'amountTooPrecise', maximum: decimalCount };
  }
  return { value: amount.toFixed() };
}
