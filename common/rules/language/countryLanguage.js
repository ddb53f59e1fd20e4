const LANGUAGE_BY_COUNTRY = { TH: 'th', LA: 'lo', VN: 'vi', KR: 'ko' };

/** Returns the language to show to a local of `countryCode`: English where the phrasebook lacks theirs. */
export function getCountryLanguage(countryCode) {
  return LANGUAGE_BY_COUNTRY[countryCode] ?? 'en';
}
