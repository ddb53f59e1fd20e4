import { COUNT_CAP } from '@majung/common/rules/counts.js';

/** Counts the rows of the query `rowsSql`, up to COUNT_CAP. */
export function buildCappedCountSql(rowsSql) {
  return `(SELECT count(*) FROM (${rowsSql} LIMIT ${COUNT_CAP}) AS counted_rows)`;
}
