import { i18n } from '../locales/index.js';

/** Translates `{ reason, ...values }`, as a parser or `summarizeIssue` returns it. */
export function describeIssue({ reason, ...values }) {
  return i18n.t([`validation.${reason}`, 'validation.invalid'], { replace: values });
}

/** Returns the message that a user sees for an ApiError or any other failure. */
export function describeError({ code, details = {} }) {
  if (details.issues?.length > 0) return describeIssue(details.issues[0]);
  return i18n.t([`errors.${code}`, 'errors.UNEXPECTED'], {
    count: details.count,
    replace: details,
  });
}
