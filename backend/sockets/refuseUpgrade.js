import { STATUS_CODES } from 'node:http';
import { toApiError } from '../utils/toApiError.js';

/** Answers an upgrade request with the HTTP response that a route gives for `error`. */
export function refuseUpgrade(stream, error, logger) {
  const apiError = toApiError(error);
  if (apiError.code === 'INTERNAL_ERROR') logger.error({ error }, 'Socket upgrade failed');
  const body = JSON.stringify(apiError);
  const lines = [
    `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  stream.end(lines.join('\r\n'), () => stream.destroy());
}
