import { isCalendarDate } from './dates.js';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

function buildDate(year, month, day) {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return /^(19|20|21)/.test(date) && isCalendarDate(date) ? date : null;
}

function listNamedMonthReadings(monthName, numbers) {
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  const isYearFirst = numbers[0]?.length === 4;
  // A Korean passport prints the month twice: "14 3월/MAR 1991".
  const repeatsMonth = numbers.length === 3 && Number(numbers[1]) === month;
  if (numbers.length !== 2 && !repeatsMonth) return [];
  const [first, last] = [numbers[0], numbers.at(-1)];
  return [isYearFirst ? buildDate(first, month, last) : buildDate(last, month, first)];
}

function listNumericReadings(numbers) {
  if (numbers.length === 1 && numbers[0].length === 8) {
    const [digits] = numbers;
    const yearFirstDate = buildDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    if (yearFirstDate) return [yearFirstDate];
    return listNumericReadings([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]);
  }
  if (numbers.length !== 3) return [];
  const [first, second, third] = numbers;
  if (first.length === 4) return [buildDate(first, second, third)];
  return [buildDate(third, second, first), buildDate(third, first, second)];
}

/**
 * Parses a date as people type it: `19900101`, `1990.1.1`, `1990년 1월 1일`, `01 JAN 1990`,
 * `25/12/1990`. Returns `{ value: 'YYYY-MM-DD' }`, or `{ reason }` with the values for its message.
 */
export function parseDateInput(text) {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1');
  const numbers = normalizedText.match(/\d+/g) ?? [];
  const [monthName, ...otherWords] = normalizedText.match(/[a-z]{3,}/g) ?? [];
  if (numbers.length === 0 || otherWords.length > 0) return { reason: 'dateInvalid' };
  if (!numbers.some(({ length }) => length === 4 || length === 8)) {
    return { reason: 'dateNeedsFullYear' };
  }

  const readings = monthName
    ? listNamedMonthReadings(monthName, numbers)
    : listNumericReadings(numbers);
  const [firstReading, secondReading] = [...new Set(readings.filter(Boolean))];
  if (!firstReading) return { reason: 'dateInvalid' };
  if (secondReading) return { reason: 'dateAmbiguous', firstReading, secondReading };
  return { value: firstReading };
}
