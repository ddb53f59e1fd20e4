import { createHmac } from 'node:crypto';

/** Hashes with the server's secret, so that a database dump does not reveal short inputs. */
export function computeKeyedHash(config, text) {
  return createHmac('sha256', config.secretKey).update(`majung:${text}`).digest('base64url');
}
