import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import { isEmailAuthId } from '@majung/common/schemas/accountSchemas.js';

export function formatAuthId(authId) {
  return isEmailAuthId(authId) ? authId : formatPhoneNumber(authId);
}
