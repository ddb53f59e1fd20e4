// An admin edits a record one part at a time. A part has `fields` (see fieldDefinitions.js), which
// are properties of the record itself, of the optional object at `objectKey`, or of one item of the
// array at `listKey`. It may also have:
// - `illustration` and `summarizeData(data, locale)`: its row in the record's overview
// - `blankItem` and `describeItem(item, locale, data)`, which returns ListRow props: for a list
// - `groupKey` and `listGroups(data, language)`: the headings under which a list's items appear
// - `hasPosition`: adds a map for the fields `lat` and `lng`
import { APP_LINK_CATEGORIES, APP_LINK_KINDS } from '@majung/common/schemas/appLinkSchemas.js';
import { COUNTRY_PARTS } from './countryParts.js';
import { DECLARATION_PARTS } from './declarationParts.js';
import {
  defineChoice,
  defineLocalizedText,
  defineUrl,
  defineVerification,
  OPTIONAL,
} from './fieldDefinitions.js';

const APP_LINK_FIELDS = [
  defineChoice('kind', 'appLinks.kinds', APP_LINK_KINDS),
  defineChoice('category', 'appLinks.categories', [null, ...APP_LINK_CATEGORIES]),
  defineLocalizedText('name'),
  defineLocalizedText('description', OPTIONAL),
  defineUrl('iosUrl'),
  defineUrl('androidUrl'),
  defineUrl('webUrl'),
  defineVerification(),
];

export const PARTS_BY_COLLECTION = {
  countries: COUNTRY_PARTS,
  declarationTemplates: DECLARATION_PARTS,
  appLinks: { appLink: { fields: APP_LINK_FIELDS } },
};
