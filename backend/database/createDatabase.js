import knex from 'knex';
import pg from 'pg';
import { convertResultKeys, toSnakeCase } from './columnNames.js';
import { buildConnectionOptions, CONNECT_TIMEOUT_MS } from './connectionOptions.js';

const DEFAULT_POOL_SIZE = 10;
// A connection holds the plans of its prepared statements, which cost more to make than to run.
const IDLE_TIMEOUT_MS = 10 * 60_000;

// A `date` stays a `YYYY-MM-DD` string and a `bigint` becomes a number. `numeric` stays a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The server's PUBLIC_URL, on the connections of a database created with `publicUrl`. */
export const PUBLIC_URL_SQL = "current_setting('majung.public_url')";
const SESSION_SETUP_SQL =
  "SELECT set_config('timezone', 'UTC', false), set_config('majung.public_url', $1, false)";

/** Returns a knex instance on which identifiers are camelCase in JavaScript and snake_case in SQL. */
export function createDatabase(
  databaseUrl,
  logger,
  { socketTracker, publicUrl, poolSize = DEFAULT_POOL_SIZE } = {},
) {
  const logDriverMessage = (message) => logger.debug(String(message));
  return knex({
    client: 'pg',
    connection: buildConnectionOptions(databaseUrl, socketTracker?.createSocket),
    pool: {
      min: 0,
      max: poolSize,
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
      afterCreate: (connection, done) => connection.query(SESSION_SETUP_SQL, [publicUrl], done),
    },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    // Keeps bound values, which can be users' text, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: convertResultKeys,
    log: { warn: logDriverMessage, error: logDriverMessage },
  });
}
