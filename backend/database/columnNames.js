import memoize from 'lodash-es/memoize.js';
import pg from 'pg';

export const toSnakeCase = memoize((name) =>
  name.replace(/[A-Z]/g, (match) => `_${match.toLowerCase()}`),
);
const toCamelCase = memoize((name) => name.replace(/_[a-z]/g, (match) => match[1].toUpperCase()));

function convertRowKeys(row) {
  const convertedRow = {};
  for (const column in row) convertedRow[toCamelCase(column)] = row[column];
  return convertedRow;
}

/** Copying an empty row is much faster than adding each property to a new object. */
export function convertArrayRows({ fields, rows }) {
  const keys = fields.map(({ name }) => toCamelCase(name));
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

function convertRawResult(result) {
  result.rows = result.rows.map(convertRowKeys);
  return result;
}

/** A result is a row count, one row, an array of rows, or the pg result of a raw query. */
export function convertResultKeys(result) {
  if (result instanceof pg.Result) return convertRawResult(result);
  if (Array.isArray(result)) return result.map(convertResultKeys);
  return result?.constructor === Object ? convertRowKeys(result) : result;
}
