import express, { json as parseJsonBody } from 'express';
import helmet from 'helmet';
import { handleErrors, rejectUnknownRoute } from './middleware/errorHandling.js';
import { logRequests } from './middleware/requestLogging.js';
import { createRouter } from './routes/createRouter.js';

const MAX_JSON_BODY_SIZE = '256kb';

export async function createApp(context, leadingMiddleware = []) {
  const app = express();
  app.set('trust proxy', context.config.trustProxyHops);
  app.use(...leadingMiddleware, logRequests(context.logger));
  // Media is requested by clients on other origins, and access never depends on cookies.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(parseJsonBody({ limit: MAX_JSON_BODY_SIZE }));
  app.use(await createRouter(context));
  app.use(rejectUnknownRoute);
  app.use(handleErrors(context.logger));
  return app;
}
