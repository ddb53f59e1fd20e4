// What only the browser preview needs from the backend.
import cors from 'cors';

export const browserMiddleware = [cors({ maxAge: 600 })];

/** Lets a browser, which cannot set a socket's headers, send its token as a subprotocol. */
export function acceptSubprotocolToken(httpServer) {
  httpServer.prependListener('upgrade', ({ headers }) => {
    const token = /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '')?.[1];
    if (token) headers.authorization = `Bearer ${token}`;
  });
}
