import accountErrorCodes from './accountErrorCodes.js';
import adminErrorCodes from './adminErrorCodes.js';
import chatErrorCodes from './chatErrorCodes.js';
import communityErrorCodes from './communityErrorCodes.js';
import countryErrorCodes from './countryErrorCodes.js';
import exploreErrorCodes from './exploreErrorCodes.js';
import generalErrorCodes from './generalErrorCodes.js';
import languageErrorCodes from './languageErrorCodes.js';
import mediaErrorCodes from './mediaErrorCodes.js';
import ratesErrorCodes from './ratesErrorCodes.js';
import storesErrorCodes from './storesErrorCodes.js';

/** Every API error code with its HTTP status. Each code has a message in the app's locales. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  ...accountErrorCodes,
  ...adminErrorCodes,
  ...chatErrorCodes,
  ...communityErrorCodes,
  ...countryErrorCodes,
  ...exploreErrorCodes,
  ...generalErrorCodes,
  ...languageErrorCodes,
  ...mediaErrorCodes,
  ...ratesErrorCodes,
  ...storesErrorCodes,
};
