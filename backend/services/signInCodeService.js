import { randomInt } from 'node:crypto';
import { ApiError } from '@majung/common/ApiError.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES as LIFETIME_MINUTES,
} from '@majung/common/schemas/accountSchemas.js';
import * as signInCodeModel from '../models/signInCodeModel.js';
import { computeKeyedHash } from '../utils/computeKeyedHash.js';
import { sendToAuthId } from './mailAndSmsService.js';
import { consumeRateLimit } from './rateLimitService.js';

const MAX_ATTEMPTS = 5;
const LIMITS_PER_AUTH_ID = [
  { name: 'codesPerQuarterHour', maxCount: 5, windowSeconds: 900 },
  { name: 'codesPerDay', maxCount: 20, windowSeconds: 86_400 },
];

const MESSAGE_BUILDERS = {
  en: (code) => ({
    subject: `Your Majung code is ${code}`,
    text: `Your Majung code is ${code}.\n\nIt works once, for ${LIFETIME_MINUTES} minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this message.`,
  }),
  ko: (code) => ({
    subject: `[마중] 인증번호 ${code}`,
    text: `마중 인증번호: ${code}\n\n${LIFETIME_MINUTES}분 안에 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시해도 돼요.`,
  }),
};

function hashCode(config, authId, code) {
  return {
    authIdHash: computeKeyedHash(config, authId),
    codeHash: computeKeyedHash(config, `${authId} ${code}`),
  };
}

/** Sends a new code, which replaces the previous one only once it has been sent. */
export async function sendSignInCode(context, { authId, language }) {
  const { database, config, clock, logger } = context;
  for (const limit of LIMITS_PER_AUTH_ID) await consumeRateLimit(context, limit, authId);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await sendToAuthId(context, authId, MESSAGE_BUILDERS[language](code));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // The error's message is omitted, because a mail server's reply can quote the subject.
    logger.warn({ errorCode: error.code ?? error.name }, 'Sign-in code delivery failed');
    throw new ApiError('CODE_DELIVERY_FAILED', 'The mail server or SMS gateway failed');
  }
  await signInCodeModel.upsertCode(database, {
    ...hashCode(config, authId, code),
    expiresAt: new Date(clock.now().getTime() + LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Uses up `code`, or throws. Call it outside a transaction, so that a failed attempt counts. */
export async function consumeSignInCode({ database, config, clock }, { authId, code }) {
  const attempt = await signInCodeModel.recordAttempt(database, {
    ...hashCode(config, authId, code),
    now: clock.now(),
    maxAttempts: MAX_ATTEMPTS,
  });
  if (!attempt) throw new ApiError('CODE_EXPIRED', 'code has expired, was used or was never sent');
  if (attempt.isConsumed) return;

  const remainingCount = MAX_ATTEMPTS - attempt.attemptCount;
  if (remainingCount <= 0) {
    throw new ApiError('CODE_ATTEMPTS_EXHAUSTED', `code was wrong ${MAX_ATTEMPTS} times`);
  }
  throw new ApiError('CODE_INCORRECT', 'code does not match', { count: remainingCount });
}
