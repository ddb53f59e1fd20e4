import { createVerification, SOURCES } from '../sources.js';
import { MAIN_CITIES } from './mainCities.js';
import { COUNTRIES } from './index.js';

// [country codes, voltage, plug types, source]
const HOME_POWER_ROWS = [
  ['JP', '100 V', 'AB'],
  ['TW', '110 V', 'AB'],
  ['US CA', '120 V', 'AB'],
  ['MX', '127 V', 'AB'],
  ['CN', '220 V', 'ACI'],
  ['HK', '220 V', 'DG'],
  ['PH', '220 V', 'ABC'],
  ['MN', '220 V', 'CE'],
  ['AE', '220 V', 'CDG'],
  ['RU KZ TR', '220 V', 'CF'],
  ['AT DE ES FI NL NO PT SE', '230 V', 'CF'],
  ['BE CZ FR PL', '230 V', 'CE'],
  ['GB IE', '230 V', 'G'],
  ['AU NZ', '230 V', 'I'],
  ['CH', '230 V', 'CJ'],
  ['DK', '230 V', 'CEFK'],
  ['IT', '230 V', 'CFL'],
  ['IL', '230 V', 'CHM'],
  ['IN', '230 V', 'CDM'],
  ['KH', '230 V', 'ACG'],
  ['MM', '230 V', 'CDFG'],
  ['ZA', '230 V', 'CDMN'],
  ['MY SG', '230 V', 'G', SOURCES.readyPort],
  ['ID', '230 V', 'CF', SOURCES.readyPort],
];

const POWER_RECORDS = [
  ...COUNTRIES,
  ...HOME_POWER_ROWS.flatMap(([codes, voltage, plugTypes, source = SOURCES.worldPlugs]) =>
    codes.split(' ').map((code) => ({
      code,
      voltage,
      plugTypes: [...plugTypes],
      powerVerification: createVerification('sourced', source),
    })),
  ),
];

const UNKNOWN_POWER = {
  voltage: null,
  plugTypes: [],
  powerVerification: createVerification('unconfirmed'),
};

/**
 * Returns `{ code, timeZone, cityName, voltage, plugTypes, powerVerification }` for any alpha-2
 * `code`. The time zone is that of the capital, which `cityName` names.
 */
export function getHomeCountry(code) {
  const [timeZone, ko, en] = MAIN_CITIES[code];
  const { voltage, plugTypes, powerVerification } =
    POWER_RECORDS.find((record) => record.code === code) ?? UNKNOWN_POWER;
  return { code, timeZone, cityName: { ko, en }, voltage, plugTypes, powerVerification };
}
