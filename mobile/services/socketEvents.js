const listeners = new Set();

/** Passes a `{ type, data }` frame to every subscriber. */
export function emitSocketEvent(frame) {
  for (const listener of listeners) listener(frame);
}

/** Returns a function that unsubscribes. */
export function subscribeToSocketEvents(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
