import { ApiError } from '../ApiError.js';
import { summarizeIssue } from './issues.js';

const MAX_REPORTED_ISSUES = 10;
const MAX_QUOTED_LENGTH = 60;

function describeValue(value) {
  if (typeof value === 'string') return JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  return typeof value === 'object' && value !== null ? 'an object' : String(value);
}

/** Returns the parsed `input`, or throws VALIDATION_FAILED with `details.issues`. */
export function parseInput(schema, input, inputName) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const messages = issues.map(
    ({ path, message, input: value }) =>
      `${[inputName, ...path].join('.')}: ${message} (received ${describeValue(value)})`,
  );
  throw new ApiError('VALIDATION_FAILED', messages.join('; '), {
    issues: issues.map(summarizeIssue),
  });
}
