import { z } from 'zod';
import { parseDateInput } from './dateInput.js';
import { formatDatePattern } from './dates.js';
import { formatPassportName } from './passport.js';
import { parseNationality, parsePassportName, parsePassportNumber } from './passportInput.js';

const isNameField = ({ passportKey }) => ['surname', 'givenNames'].includes(passportKey);

/** `nationality` is an alpha-2 code. */
export function isFilingRequired(template, nationality) {
  return !template.exemptNationalities.includes(nationality);
}

/** Returns the template's sections that have fields, each with its `fields`. */
export function listDeclarationSections({ sections, fields }) {
  return sections
    .map((section) => ({
      ...section,
      fields: fields.filter(({ sectionKey }) => sectionKey === section.key),
    }))
    .filter((section) => section.fields.length > 0);
}

function formatPortalValue(template, field, value) {
  if (field.inputType === 'date') return formatDatePattern(value, template.dateFormat);
  if (field.inputType === 'choice') {
    return field.options.find((option) => [option.passportValue, option.value].includes(value))
      ?.value;
  }
  const removesPunctuation = isNameField(field) && !template.allowsNamePunctuation;
  const text = removesPunctuation ? value.replace(/'/g, '').replace(/-/g, ' ') : value;
  return text.replace(/\s+/g, ' ').trim();
}

function moveSingleName(passport, singleNameKey) {
  if (!singleNameKey || (passport.surname && passport.givenNames)) return passport;
  return {
    ...passport,
    surname: '',
    givenNames: '',
    [singleNameKey]: formatPassportName(passport),
  };
}

/**
 * Returns `{ [field.key]: text }` in the portal's format. `passport` and `trip` may be null. A value
 * that the passport lacks is an empty string, and one that the trip lacks is omitted. A trip to
 * another country is ignored.
 */
export function autofillDeclaration(template, passport, trip) {
  const holder = passport && moveSingleName(passport, template.singleNameKey);
  const tripValues = trip?.destination === template.countryCode ? trip : {};
  const values = {};
  for (const field of template.fields) {
    if (holder && field.passportKey) {
      values[field.key] = formatPortalValue(template, field, holder[field.passportKey]) ?? '';
    } else if (tripValues[field.tripKey]) {
      values[field.key] = formatPortalValue(template, field, tripValues[field.tripKey]) ?? '';
    }
  }
  return values;
}

function parsePortalDate(text, dateFormat) {
  const result = parseDateInput(text);
  if (result.reason !== 'dateAmbiguous') return result;
  const value = [result.firstReading, result.secondReading].find(
    (date) => formatDatePattern(date, dateFormat) === text,
  );
  return value ? { value } : result;
}

function parseAnswerText(template, field, text) {
  if (field.inputType === 'date') return parsePortalDate(text, template.dateFormat);
  if (field.inputType === 'country') return parseNationality(text);
  if (isNameField(field)) return parsePassportName(text);
  if (field.passportKey === 'number') return parsePassportNumber(text);
  if (field.inputType === 'email' && !z.regexes.email.test(text)) return { reason: 'emailInvalid' };
  if (field.inputType === 'phone') {
    const value = text.replace(/[\s().\p{Pd}]/gu, '');
    return /^\+?\d+$/.test(value) ? { value } : { reason: 'phoneDigitsOnly' };
  }
  const hasNonEnglishLetter = /(?![A-Za-z])\p{L}/u.test(text);
  return template.isEnglishOnly && hasNonEnglishLetter
    ? { reason: 'englishOnly' }
    : { value: text };
}

/**
 * Converts a typed answer to the portal's format. Returns `{ value }`, or `{ reason }` with the
 * values for its message. A blank answer is valid, since a form is filled in over time.
 */
export function parseDeclarationAnswer(template, field, answer) {
  const text = answer.normalize('NFKC').trim();
  if (text === '') return { value: '' };
  if (text.length > field.maxLength) return { reason: 'tooLong', maximum: field.maxLength };
  const result = parseAnswerText(template, field, text);
  if (result.reason) return result;
  const value = formatPortalValue(template, field, result.value);
  return value ? { value } : { reason: 'invalid' };
}
