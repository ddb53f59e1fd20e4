// A state has `handleRequest(route)`, which replaces the API's responses, and `getMarker(app)`, the
// element that proves that the screen is in that state. Both are optional.
const SERVER_ERROR = {
  status: 503,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'SERVICE_UNAVAILABLE' },
};

async function respondWithoutItems(route) {
  const response = await route.fetch();
  const isPage = (await response.text()).includes('"nextCursor":');
  await route.fulfill({ response, ...(isPage && { json: { items: [], nextCursor: null } }) });
}

export const STATES = {
  loading: {
    handleRequest: () => {},
    getMarker: ({ page, t }) => page.getByLabel(t('states.loading'), { exact: true }),
  },
  error: {
    handleRequest: (route) => route.fulfill(SERVER_ERROR),
    getMarker: ({ page, t }) => page.getByText(t('common.tryAgain'), { exact: true }),
  },
  empty: { handleRequest: respondWithoutItems },
  // The connection is cut after the screen has loaded.
  offline: {},
  // The app starts without the session of the scenario's user.
  guest: { getMarker: ({ page, t }) => page.getByText(t('states.guestTitle')) },
  // The scenario's own `conditions` deny the permission.
  denied: { getMarker: ({ page, t }) => page.getByText(t('common.openSettings')) },
};

export const QUERY_STATES = ['loading', 'error', 'offline'];
export const LIST_STATES = [...QUERY_STATES, 'empty'];

/** Returns `scenario`, and a copy of it for each of its `otherStates`. */
export function expandStates({ otherStates = [], ...scenario }) {
  const toVariant = (state) => ({ ...scenario, name: `${scenario.name}-${state}`, state });
  return [scenario, ...otherStates.map(toVariant)];
}
