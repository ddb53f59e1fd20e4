import knex from 'knex';
import memoize from 'lodash-es/memoize.js';
import pg from 'pg';
import { buildConnectionOptions, CONNECT_TIMEOUT_MS } from './connectionOptions.js';

const POOL_SIZE = 10;

// A `date` stays a `YYYY-MM-DD` string and a `bigint` becomes a number. `numeric` stays a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const toSnakeCase = memoize((name) => name.replace(/[A-Z]/g, (match) => `_${match.toLowerCase()}`));
const toCamelCase = memoize((name) => name.replace(/_[a-z]/g, (match) => match[1].toUpperCase()));

function convertRowKeys(row) {
  const convertedRow = {};
  for (const column in row) convertedRow[toCamelCase(column)] = row[column];
  return convertedRow;
}

/** Copying an empty row is much faster than adding each property to a new object. */
function convertArrayRows({ fields, rows }) {
  const keys = fields.map(({ name }) => toCamelCase(name));
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

function convertRawResult(result) {
  const hasArrayRows = Array.isArray(result.rows[0]);
  result.rows = hasArrayRows ? convertArrayRows(result) : result.rows.map(convertRowKeys);
  return result;
}

/** A result is a row count, one row, an array of rows, or the pg result of a raw query. */
function convertResultKeys(result) {
  if (result instanceof pg.Result) return convertRawResult(result);
  if (Array.isArray(result)) return result.map(convertResultKeys);
  return result?.constructor === Object ? convertRowKeys(result) : result;
}

/** The server's PUBLIC_URL, on the connections of a database created with `publicUrl`. */
export const PUBLIC_URL_SQL = "current_setting('majung.public_url')";
const SET_PUBLIC_URL_SQL = "SELECT set_config('majung.public_url', $1, false)";

/** Returns a knex instance on which identifiers are camelCase in JavaScript and snake_case in SQL. */
export function createDatabase(databaseUrl, logger, { socketTracker, publicUrl } = {}) {
  const logDriverMessage = (message) => logger.debug(String(message));
  return knex({
    client: 'pg',
    connection: buildConnectionOptions(databaseUrl, socketTracker?.createSocket),
    pool: {
      min: 0,
      max: POOL_SIZE,
      idleTimeoutMillis: 10_000,
      afterCreate: (connection, done) => connection.query(SET_PUBLIC_URL_SQL, [publicUrl], done),
    },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    // Keeps bound values, which can be users' text, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: convertResultKeys,
    log: { warn: logDriverMessage, error: logDriverMessage },
  });
}
