import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { SIGN_IN_CODE_LENGTH } from '@majung/common/schemas/accountSchemas.js';
import { DEV_DATA_DIRECTORY } from './devSettings.js';

export const MESSAGE_LOG_PATH = path.join(DEV_DATA_DIRECTORY, 'messages.log');

const SIGN_IN_CODE_PATTERN = new RegExp(` \\d{${SIGN_IN_CODE_LENGTH}}$`);

/** Appends an e-mail or SMS to the log file. Only a sign-in code is also printed. */
export function logMessage({ channel, to, subject, text }) {
  const summary = `[${channel} to ${to}] ${subject ?? text}`;
  if (SIGN_IN_CODE_PATTERN.test(summary)) console.log(summary);
  const body = subject ? `${text}\n` : '';
  appendFileSync(MESSAGE_LOG_PATH, `${new Date().toISOString()} ${summary}\n${body}\n`);
}
