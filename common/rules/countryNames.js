// The package's Node entry point loads every locale; index.js loads only those registered here.
import countries from 'i18n-iso-countries/index.js';
import englishNames from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import koreanNames from 'i18n-iso-countries/langs/ko.json' with { type: 'json' };

countries.registerLocale(englishNames);
countries.registerLocale(koreanNames);

// The package lists official names, such as "Lao People's Democratic Republic".
const SHORT_NAMES = {
  en: { KR: 'Korea', LA: 'Laos', US: 'United States', CN: 'China', TW: 'Taiwan', RU: 'Russia' },
  ko: { KR: '한국', CN: '중국', TW: '대만', AU: '호주', KP: '북한' },
};

/** The countries that Majung serves, in display order. */
export const DESTINATION_COUNTRY_CODES = ['TH', 'LA', 'VN', 'KR'];
export const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());

export function isCountryCode(code) {
  return COUNTRY_CODES.includes(code);
}

export function getCountryName(code, language) {
  return SHORT_NAMES[language][code] ?? countries.getName(code, language);
}

/** Returns every name and code by which a search should find the country. */
export function listCountrySearchNames(code) {
  const names = Object.keys(SHORT_NAMES).flatMap((language) => [
    getCountryName(code, language),
    ...(countries.getName(code, language, { select: 'all' }) ?? []),
  ]);
  return [...names, code, toAlpha3Code(code)];
}

export function toAlpha3Code(alpha2Code) {
  return countries.alpha2ToAlpha3(alpha2Code);
}

export function toAlpha2Code(alpha3Code) {
  return countries.alpha3ToAlpha2(alpha3Code);
}
