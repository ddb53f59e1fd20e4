import { ApiError } from '@majung/common/ApiError.js';
import { pingDatabase } from '../database/checkConnection.js';

const HEALTH_TIMEOUT_MS = 3000;

export async function getHealth(_input, { database }) {
  try {
    await pingDatabase(database).timeout(HEALTH_TIMEOUT_MS);
  } catch {
    throw new ApiError('SERVICE_UNAVAILABLE', 'The database does not answer');
  }
  return { status: 'ok' };
}

export function getCapabilities(_input, { adapters, config }) {
  return {
    hasPhoneSignIn: Boolean(adapters.smsGateway),
    hasTranslationModel: Boolean(adapters.translator),
    supportEmail: config.supportEmail ?? null,
  };
}
