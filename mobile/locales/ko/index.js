import account from './account.js';
import admin from './admin.js';
import business from './business.js';
import chat from './chat.js';
import community from './community.js';
import country from './country.js';
import entry from './entry.js';
import explore from './explore.js';
import general from './general.js';
import home from './home.js';
import language from './language.js';
import legal from './legal.js';
import me from './me.js';
import media from './media.js';
import moderation from './moderation.js';
import rates from './rates.js';
import stores from './stores.js';
import weather from './weather.js';

export default [
  account,
  admin,
  business,
  chat,
  community,
  country,
  entry,
  explore,
  general,
  home,
  language,
  legal,
  me,
  media,
  moderation,
  rates,
  stores,
  weather,
];
