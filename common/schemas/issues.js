import { z } from 'zod';

/**
 * Adds a validation issue from inside a zod transform or refinement. `reason` is a key under
 * `validation` in the app's locales; the other properties fill that message.
 */
export function addIssue(context, { reason, path, input = context.value, ...values }) {
  const valueTexts = Object.entries(values).map(([name, value]) => `${name}=${value}`);
  const message = [`Failed rule ${reason}`, ...valueTexts].join(', ');
  context.addIssue({ code: 'custom', path, input, message, params: { reason, ...values } });
  return z.NEVER;
}

/** Builds a schema from a parser that maps a string to `{ value }` or `{ reason, ...values }`. */
export function createParsedSchema(parseText, maxLength = 100) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .transform((text, context) => {
      const result = parseText(text);
      return result.reason ? addIssue(context, result) : result.value;
    });
}

function describeLowerBound({ origin, minimum }) {
  if (origin === 'array') return { reason: 'tooFewItems', minimum };
  if (origin !== 'string') return { reason: 'tooSmall', minimum };
  return minimum === 1 ? { reason: 'required' } : { reason: 'tooShort', minimum };
}

function describeUpperBound({ origin, maximum }) {
  return { reason: { string: 'tooLong', array: 'tooManyItems' }[origin] ?? 'tooLarge', maximum };
}

function describeIssue(issue) {
  if (issue.params?.reason) return issue.params;
  if (issue.code === 'too_small') return describeLowerBound(issue);
  if (issue.code === 'too_big') return describeUpperBound(issue);
  return { reason: [undefined, null, ''].includes(issue.input) ? 'required' : 'invalid' };
}

/**
 * Reduces a zod issue, parsed with `reportInput`, to `{ field, reason, ...values }`: the form that
 * API errors carry and that forms translate.
 */
export function summarizeIssue(issue) {
  return { field: issue.path.join('.'), ...describeIssue(issue) };
}
