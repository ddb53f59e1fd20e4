const JSON_HEADERS = new Map([
  ['Content-Type', 'application/json; charset=utf-8'],
  ['Cache-Control', 'no-store'],
]);

/** Express's `json()` would also hash the body for an ETag, which no client may use. */
export function sendJsonText(response, text) {
  response.setHeaders(JSON_HEADERS).end(Buffer.from(text));
}

export function sendJson(response, result) {
  if (result === undefined) response.status(204).end();
  else sendJsonText(response, JSON.stringify(result));
}

/** Sends a page whose items are rows with their response text in `json`. */
export function sendJsonTextPage(response, { items, nextCursor }) {
  const itemsText = items.map(({ json }) => json).join();
  sendJsonText(response, `{"items":[${itemsText}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
