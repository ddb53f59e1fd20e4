/**
 * Replaces `addEventListener` of a React Native module such as AppState, Linking or BackHandler.
 * Returns a function that emits an event as the phone does: newest listener first, until one
 * returns true.
 */
export function mockNativeEvents(nativeModule) {
  const listeners = new Set();
  jest.spyOn(nativeModule, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => [...listeners].reverse().some((listener) => listener(event) === true);
}
