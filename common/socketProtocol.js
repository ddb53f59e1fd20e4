export const SOCKET_PATH = '/ws';
export const HEARTBEAT_INTERVAL_MS = 25_000;

export function encodeFrame(type, data = {}) {
  return JSON.stringify({ type, data });
}
