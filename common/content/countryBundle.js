import { APP_LINKS } from './appLinks.js';
import { COUNTRIES } from './countries/index.js';
import { DECLARATION_TEMPLATES } from './declarations/index.js';

/** Of a phone's bundle and the server's, the one with the higher `revision` applies. */
export const COUNTRY_BUNDLE = {
  revision: 4,
  countries: COUNTRIES,
  declarationTemplates: DECLARATION_TEMPLATES,
  appLinks: APP_LINKS,
};
