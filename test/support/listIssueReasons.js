import { summarizeIssue } from '@majung/common/schemas/issues.js';

/** Returns `field: reason` for each issue that `schema` finds in `input`. */
export function listIssueReasons(schema, input) {
  const issues = schema.safeParse(input, { reportInput: true }).error?.issues ?? [];
  return issues.map(summarizeIssue).map(({ field, reason }) => `${field}: ${reason}`);
}
