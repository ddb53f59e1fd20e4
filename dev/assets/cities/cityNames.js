import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { normalizeSearchText } from '@majung/common/rules/searchText.js';

// GeoNames does not label alternate names by language here, so they are selected by script.
const KOREAN_NAME_PATTERN = /^[가-힣][가-힣 ]*$/;
const HAN_PATTERN = /^\p{Script=Han}+$/u;
const CYRILLIC_PATTERN = /^[\p{Script=Cyrillic} -]+$/u;
const LOCAL_NAME_PATTERNS = {
  CN: HAN_PATTERN,
  HK: HAN_PATTERN,
  JP: /^[\p{Script=Han}\p{Script=Hiragana}]+$/u,
  KH: /^\p{Script=Khmer}+$/u,
  LA: /^\p{Script=Lao}+$/u,
  MM: /^\p{Script=Myanmar}+$/u,
  MN: CYRILLIC_PATTERN,
  MO: HAN_PATTERN,
  RU: /^[А-яЁё -]+$/,
  TH: /^\p{Script=Thai}+$/u,
  TW: HAN_PATTERN,
};

function getEnglishName({ name, countryCode }) {
  if (!DESTINATION_COUNTRY_CODES.includes(countryCode)) return name;
  // GeoNames spells the Vietnamese Đ (U+0110) as Ð (U+00D0) in some names.
  return name
    .normalize('NFD')
    .replace(/\p{M}|['’]|-si$/gu, '')
    .replace(/[ĐÐ]/g, 'D')
    .replace(/đ/g, 'd');
}

/** Removes the suffix that means city or county: 오사카 시 and 경주시, but not 루붐바시. */
function removeKoreanSuffix(name, countryCode) {
  const suffixPattern = ['KR', 'KP'].includes(countryCode) ? /(?<=..) ?[시군읍]$/ : / 시$/;
  return name.replace(suffixPattern, '');
}

function deduplicateNames(names) {
  const normalizedNames = names.map(normalizeSearchText);
  return names.filter((_name, index) => normalizedNames.indexOf(normalizedNames[index]) === index);
}

/** Returns `{ nameEn, nameKo, searchNames }` for a GeoNames record. `curatedNames` take priority. */
export function buildCityNames(record, curatedNames) {
  const { name, asciiName, alternateNames, countryCode } = record;
  const koreanNames = alternateNames.filter((text) => KOREAN_NAME_PATTERN.test(text));
  const localNames = alternateNames.filter((text) => LOCAL_NAME_PATTERNS[countryCode]?.test(text));
  const {
    nameEn = getEnglishName(record),
    nameKo = removeKoreanSuffix(koreanNames[0] ?? '', countryCode),
    aliases = [],
  } = curatedNames ?? {};
  const names = [
    nameEn,
    nameKo,
    ...aliases,
    name.replace(/Ð/g, 'Đ'),
    asciiName,
    ...koreanNames,
    ...localNames,
  ];
  return { nameEn, nameKo, searchNames: deduplicateNames(names.filter(Boolean)) };
}
