import accountRoutes from './accountRoutes.js';
import adminRoutes from './adminRoutes.js';
import businessRoutes from './businessRoutes.js';
import communityRoutes from './communityRoutes.js';
import conversationRoutes from './conversationRoutes.js';
import countryRoutes from './countryRoutes.js';
import entryRoutes from './entryRoutes.js';
import exploreRoutes from './exploreRoutes.js';
import languageRoutes from './languageRoutes.js';
import mediaRoutes from './mediaRoutes.js';
import moderationRoutes from './moderationRoutes.js';
import ratesRoutes from './ratesRoutes.js';
import storesRoutes from './storesRoutes.js';
import weatherRoutes from './weatherRoutes.js';

/** A route is `{ name, component, path?, options? }`. A `path` makes it a link target. */
export const STACK_ROUTES = [
  ...accountRoutes,
  ...adminRoutes,
  ...businessRoutes,
  ...conversationRoutes,
  ...communityRoutes,
  ...countryRoutes,
  ...entryRoutes,
  ...exploreRoutes,
  ...languageRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...ratesRoutes,
  ...storesRoutes,
  ...weatherRoutes,
];
