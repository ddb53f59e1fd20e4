/** Returns a clock that runs in real time from wherever `setTime` or `advanceTime` puts it. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
