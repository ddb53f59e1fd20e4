import { getHomeCountry } from '@majung/common/content/countries/homeCountries.js';
import { createTemplate } from '@majung/common/content/declarations/createTemplate.js';
import { PASSPORT_FIELDS } from '@majung/common/content/declarations/passportFields.js';

const DRAFT_FACTORY_BY_COLLECTION = {
  countries(code) {
    const { timeZone, voltage, plugTypes, powerVerification } = getHomeCountry(code);
    return { code, timeZones: [timeZone], voltage, plugTypes, powerVerification };
  },

  declarationTemplates(countryCode) {
    const { surname, givenNames, number, nationality, birthDate } = PASSPORT_FIELDS;
    return createTemplate({
      countryCode,
      dateFormat: 'YYYY-MM-DD',
      fieldsBySection: { passport: [surname, givenNames, number, nationality, birthDate] },
    });
  },

  appLinks: (countryCode) => ({ countryCode, kind: 'local' }),
};

/** Returns the data with which a new record starts: what the app already knows about it. */
export function createDraftData(collection, countryCode) {
  return DRAFT_FACTORY_BY_COLLECTION[collection](countryCode);
}
