import { parseInput } from '@majung/common/schemas/parseInput.js';
import { Router } from 'express';
import groupBy from 'lodash-es/groupBy.js';
import { authorizeRequest } from '../middleware/authorization.js';
import { limitRequestRate } from '../middleware/rateLimiting.js';
import { importDirectory } from '../utils/importDirectory.js';
import { sendJson } from '../utils/sendJson.js';

/**
 * Returns the routes of every `xxxRoutes.js` in this directory. A route has:
 * - `method`, `path` and `access`: `guest`, `user` or `admin`, the least that a caller needs
 * - `controller(input, context)`: returns the response body, or nothing for 204
 * - optional `params`, `query` and `body` schemas, whose parsed values the controller receives
 * - optional `status`, `rateLimit`, `middleware` and `send(response, result)` in place of `sendJson`
 */
export async function listRoutes() {
  const routes = (await importDirectory(new URL('./', import.meta.url), 'Routes.js')).flat();
  const countParameters = ({ path }) => path.split(':').length;
  // A literal path, such as /posts/saved, must be matched before /posts/:id.
  return routes.sort((a, b) => countParameters(a) - countParameters(b));
}

function createHandler(route, context) {
  const { controller, status = 200, send = sendJson } = route;
  return async (request, response) => {
    const parsePart = (part) => route[part] && parseInput(route[part], request[part] ?? {}, part);
    const input = {
      request,
      viewer: request.viewer,
      params: parsePart('params'),
      query: parsePart('query'),
      body: parsePart('body'),
    };
    const result = await controller(input, context);
    await send(response.status(status), result);
  };
}

function createResourceRouter(routes, context) {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path,
      authorizeRequest(route.access),
      route.rateLimit ? limitRequestRate(route.rateLimit) : [],
      route.middleware ?? [],
      createHandler(route, context),
    );
  }
  return router;
}

const getResourceName = ({ path }) => path.split('/')[1];

/** Express tries a router's routes in turn, so each first path segment has its own short router. */
export async function createRouter(context) {
  const routerByResourceName = new Map(
    Object.entries(groupBy(await listRoutes(), getResourceName)).map(([name, routes]) => [
      name,
      createResourceRouter(routes, context),
    ]),
  );
  return (request, response, next) => {
    request.context = context;
    const router = routerByResourceName.get(getResourceName(request));
    if (router) router(request, response, next);
    else next();
  };
}
