const EURO_COUNTRY_CODES =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA'.split(' ');

/** `countryCode` selects the flag. LAK has two decimals in ISO 4217, but none in daily use. */
export const CURRENCIES = {
  USD: { symbol: '$', decimalCount: 2, countryCode: 'US', en: 'US dollar', ko: '미국 달러' },
  KRW: { symbol: '₩', decimalCount: 0, countryCode: 'KR', en: 'Korean won', ko: '한국 원' },
  THB: { symbol: '฿', decimalCount: 2, countryCode: 'TH', en: 'Thai baht', ko: '태국 바트' },
  LAK: { symbol: '₭', decimalCount: 0, countryCode: 'LA', en: 'Lao kip', ko: '라오스 낍' },
  VND: { symbol: '₫', decimalCount: 0, countryCode: 'VN', en: 'Vietnamese dong', ko: '베트남 동' },
  EUR: { symbol: '€', decimalCount: 2, countryCode: 'EU', en: 'Euro', ko: '유로' },
  JPY: { symbol: '¥', decimalCount: 0, countryCode: 'JP', en: 'Japanese yen', ko: '일본 엔' },
  CNY: { symbol: 'CN¥', decimalCount: 2, countryCode: 'CN', en: 'Chinese yuan', ko: '중국 위안' },
  GBP: { symbol: '£', decimalCount: 2, countryCode: 'GB', en: 'British pound', ko: '영국 파운드' },
  AUD: {
    symbol: 'A$',
    decimalCount: 2,
    countryCode: 'AU',
    en: 'Australian dollar',
    ko: '호주 달러',
  },
  CAD: {
    symbol: 'CA$',
    decimalCount: 2,
    countryCode: 'CA',
    en: 'Canadian dollar',
    ko: '캐나다 달러',
  },
  NZD: {
    symbol: 'NZ$',
    decimalCount: 2,
    countryCode: 'NZ',
    en: 'New Zealand dollar',
    ko: '뉴질랜드 달러',
  },
  CHF: { symbol: 'CHF ', decimalCount: 2, countryCode: 'CH', en: 'Swiss franc', ko: '스위스 프랑' },
  SGD: {
    symbol: 'S$',
    decimalCount: 2,
    countryCode: 'SG',
    en: 'Singapore dollar',
    ko: '싱가포르 달러',
  },
  HKD: {
    symbol: 'HK$',
    decimalCount: 2,
    countryCode: 'HK',
    en: 'Hong Kong dollar',
    ko: '홍콩 달러',
  },
  TWD: { symbol: 'NT$', decimalCount: 2, countryCode: 'TW', en: 'Taiwan dollar', ko: '대만 달러' },
  MYR: {
    symbol: 'RM',
    decimalCount: 2,
    countryCode: 'MY',
    en: 'Malaysian ringgit',
    ko: '말레이시아 링깃',
  },
  PHP: {
    symbol: '₱',
    decimalCount: 2,
    countryCode: 'PH',
    en: 'Philippine peso',
    ko: '필리핀 페소',
  },
  IDR: {
    symbol: 'Rp',
    decimalCount: 0,
    countryCode: 'ID',
    en: 'Indonesian rupiah',
    ko: '인도네시아 루피아',
  },
  KHR: {
    symbol: 'KHR ',
    decimalCount: 0,
    countryCode: 'KH',
    en: 'Cambodian riel',
    ko: '캄보디아 리엘',
  },
  INR: { symbol: '₹', decimalCount: 2, countryCode: 'IN', en: 'Indian rupee', ko: '인도 루피' },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

/** Returns the country's currency, or USD where Majung does not list it. */
export function getCountryCurrency(countryCode) {
  if (EURO_COUNTRY_CODES.includes(countryCode)) return 'EUR';
  return CURRENCY_CODES.find((code) => CURRENCIES[code].countryCode === countryCode) ?? 'USD';
}
