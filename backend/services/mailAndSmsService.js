import { ApiError } from '@majung/common/ApiError.js';
import { isEmailAuthId } from '@majung/common/schemas/accountSchemas.js';
import { consumeRateLimit } from './rateLimitService.js';

const DAILY_SMS_LIMIT = {
  name: 'sms',
  maxCount: 1000,
  windowSeconds: 86_400,
  errorCode: 'SMS_DAILY_LIMIT_REACHED',
};

/** Sends an e-mail or an SMS, whichever `authId` is. An SMS carries only `subject`. */
export async function sendToAuthId(context, authId, { subject, text }) {
  const { mailer, smsGateway } = context.adapters;
  if (isEmailAuthId(authId)) {
    await mailer.sendMail({ to: authId, subject, text });
    return;
  }
  if (!smsGateway) throw new ApiError('PHONE_SIGN_IN_UNAVAILABLE', 'SMS_GATEWAY_URL is not set');
  await consumeRateLimit(context, DAILY_SMS_LIMIT, 'allRecipients');
  await smsGateway.sendSms({ to: authId, text: subject });
}
