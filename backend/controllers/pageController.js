import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { LEGAL_DOCUMENT_BY_ID } from '@majung/common/content/legal/index.js';
import { codeRequestSchema, signInCodeSchema } from '@majung/common/schemas/accountSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import { languageSchema } from '@majung/common/schemas/primitives.js';
import { z } from 'zod';
import { findAccountByAuthId } from '../models/userModel.js';
import {
  renderCodePage,
  renderCompletionPage,
  renderIdentifierPage,
} from '../pages/deletionPages.js';
import { renderLegalPage } from '../pages/legalPage.js';
import { requestAccountDeletion } from '../services/accountDeletionService.js';
import { consumeRateLimit } from '../services/rateLimitService.js';
import { consumeSignInCode, sendSignInCode } from '../services/signInCodeService.js';

const FORM_LIMIT = { name: 'deletionForms', maxCount: 100, windowSeconds: 3600 };
const formSchema = z
  .object({ identifier: z.string().catch(''), code: z.string().catch('') })
  .catch({ identifier: '', code: '' });

function getPageOptions(request, { config }) {
  const browserLanguage = request.acceptsLanguages('en', 'ko') || 'en';
  return {
    language: languageSchema.catch(browserLanguage).parse(request.query.lang),
    supportEmail: config.supportEmail,
  };
}

function parseAuthId(identifier) {
  const field = /[@\p{L}]/u.test(identifier) ? 'email' : 'phone';
  return parseInput(codeRequestSchema, { [field]: identifier }, 'body').authId;
}

export function getLegalPage({ request }, context) {
  const { id } = request.params;
  const legalDocument = requireRecord(LEGAL_DOCUMENT_BY_ID.get(id), `Legal document ${id}`);
  return { markup: renderLegalPage(getPageOptions(request, context), id, legalDocument) };
}

export function getDeletionPage({ request }, context) {
  return { markup: renderIdentifierPage(getPageOptions(request, context)) };
}

/** Sends a code without looking for an account, so that nothing reveals whether one exists. */
export async function submitDeletionIdentifier({ request }, context) {
  const options = getPageOptions(request, context);
  const { identifier } = formSchema.parse(request.body);
  try {
    await consumeRateLimit(context, FORM_LIMIT, request.ip);
    const authId = parseAuthId(identifier);
    await sendSignInCode(context, { authId, language: options.language });
    return { markup: renderCodePage(options, { identifier: authId }) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, markup: renderIdentifierPage(options, { identifier, error }) };
  }
}

export async function submitDeletionCode({ request }, context) {
  const options = getPageOptions(request, context);
  const { identifier, code } = formSchema.parse(request.body);
  try {
    await consumeRateLimit(context, FORM_LIMIT, request.ip);
    const authId = parseAuthId(identifier);
    await consumeSignInCode(context, {
      authId,
      code: parseInput(signInCodeSchema, code, 'body.code'),
    });
    const account = await findAccountByAuthId(context.database, authId);
    if (account) await requestAccountDeletion(context, account.id);
    return { markup: renderCompletionPage(options) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, markup: renderCodePage(options, { identifier, error }) };
  }
}
