// Amounts are decimal strings. Rounding is half away from zero, big.js's default mode.
import Big from 'big.js';
import { CURRENCIES } from '../content/currencies.js';

export function getCurrencyDecimalCount(currency) {
  return CURRENCIES[currency].decimalCount;
}

/** Returns `amount` with exactly the currency's decimals: `3650.00`. */
export function roundAmount(amount, currency) {
  return new Big(amount).toFixed(getCurrencyDecimalCount(currency));
}

export function convertAmount(amount, rate, quoteCurrency) {
  return roundAmount(new Big(amount).times(rate), quoteCurrency);
}

/** Inserts thousands separators into a decimal string without converting it to a float. */
export function groupDigits(decimalText) {
  return String(decimalText).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns grouped digits with the currency's decimals and no symbol: `3,650.00`. */
export function formatAmount(amount, currency) {
  return groupDigits(roundAmount(amount, currency));
}

/** Returns the amount as a receipt prints it: `฿620.00`. */
export function formatMoney(amount, currency) {
  return `${CURRENCIES[currency].symbol}${formatAmount(amount, currency)}`;
}

/** Returns the amount as a price tag prints it, without an all-zero fraction: `฿620`. */
export function formatPrice(amount, currency) {
  return formatMoney(amount, currency).replace(/\.0+$/, '');
}
