// Keyset pagination. A keyset is `{ direction, columns }`: `ASC` or `DESC`, and the SQL type of each
// sort column by its name. The last column is unique.
import { ApiError } from '@majung/common/ApiError.js';
import { idSchema } from '@majung/common/schemas/primitives.js';
import camelCase from 'lodash-es/camelCase.js';
import memoize from 'lodash-es/memoize.js';
import pg from 'pg';
import { z } from 'zod';
import { buildOpaqueBindingSql, queryRows } from '../../database/queries.js';
import { convertToIsoInstant } from './json.js';

// The first page starts after the `ASC` or `DESC` value of the first column's type.
const COLUMN_TYPES = {
  // PostgreSQL refuses the year 0 and a very long fraction.
  timestamptz: {
    schema: z.iso
      .datetime()
      .max(30)
      .regex(/^[1-9]/),
    ASC: '-infinity',
    DESC: 'infinity',
  },
  float8: { schema: z.number(), ASC: '-infinity', DESC: 'infinity' },
  bigint: { schema: z.int(), ASC: Number.MIN_SAFE_INTEGER, DESC: Number.MAX_SAFE_INTEGER },
  uuid: { schema: idSchema },
  text: { schema: z.string().regex(/^[ -~]+$/) },
};

/** One row more than the page. For an opaque limit, the planner prefers an index scan to a sort. */
export const ROW_LIMIT_SQL = buildOpaqueBindingSql('rowLimit', 'integer');

export function createTimeKeyset(timeColumn, direction = 'DESC') {
  return { direction, columns: { [timeColumn]: 'timestamptz', id: 'uuid' } };
}

export const NEWEST_FIRST = createTimeKeyset('created_at');
export const OLDEST_FIRST = createTimeKeyset('created_at', 'ASC');

function buildCursorValueSql({ columns }, column) {
  return buildOpaqueBindingSql(`cursor_${column}`, columns[column]);
}

export function buildAfterCursorSql(keyset) {
  const columns = Object.keys(keyset.columns);
  const values = columns.map((column) => buildCursorValueSql(keyset, column));
  return `(${columns}) ${keyset.direction === 'DESC' ? '<' : '>'} (${values})`;
}

/** Selects the first `limitSql` rows of the query `sourceSql` that follow the cursor. */
export function buildPageSql(keyset, sourceSql, limitSql = ROW_LIMIT_SQL) {
  const sortTerms = Object.keys(keyset.columns).map((column) => `${column} ${keyset.direction}`);
  return `SELECT * FROM (${sourceSql}) AS source
    WHERE ${buildAfterCursorSql(keyset)} ORDER BY ${sortTerms} LIMIT ${limitSql}`;
}

function encodeCursor({ columns }, row) {
  const sortKey = Object.keys(columns).map((column) => row[camelCase(column)]);
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor({ columns }, cursor) {
  try {
    const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Object.values(columns).map((type, index) =>
      COLUMN_TYPES[type].schema.parse(sortKey[index]),
    );
  } catch {
    throw new ApiError('VALIDATION_FAILED', `query.cursor: "${cursor}" is not from this list`);
  }
}

function getPageBindings(keyset, { cursor, limit, firstPageKey }) {
  const [firstType] = Object.values(keyset.columns);
  const sortKey = cursor
    ? decodeCursor(keyset, cursor)
    : (firstPageKey ?? [COLUMN_TYPES[firstType][keyset.direction]]);
  const bindings = { rowLimit: limit + 1 };
  Object.keys(keyset.columns).forEach((column, index) => {
    bindings[`cursor_${column}`] = sortKey[index] ?? null;
  });
  return bindings;
}

// Returning the same string saves hashing it again when its prepared statement is looked up.
const getPageSqlBuilder = memoize(
  (keyset) => memoize((sourceSql) => buildPageSql(keyset, sourceSql)),
  JSON.stringify,
);

// A page's instants are only sent on, so they do not become Dates.
const PAGE_TYPES = new pg.TypeOverrides();
PAGE_TYPES.setTypeParser(pg.types.builtins.TIMESTAMPTZ, convertToIsoInstant);

async function queryPageRows(database, keyset, source, bindings) {
  if (typeof source === 'string')
    return queryRows(database, getPageSqlBuilder(keyset)(source), bindings, PAGE_TYPES);
  const { rows } = await database.raw(buildPageSql(keyset, ':source'), { ...bindings, source });
  return rows;
}

/**
 * Returns `{ items, nextCursor }` from `source`, SQL or a knex query that selects the columns of
 * `keyset`. `options` holds its bindings, `cursor`, `limit` and optionally `firstPageKey`, the
 * values of the leading columns after which the list begins.
 */
export async function queryPage(database, keyset, source, options) {
  const bindings = Object.assign(getPageBindings(keyset, options), options);
  const rows = await queryPageRows(database, keyset, source, bindings);
  const items = rows.slice(0, options.limit);
  const nextCursor = rows.length > items.length ? encodeCursor(keyset, items.at(-1)) : null;
  return { items, nextCursor };
}

export function mapPage({ items, nextCursor }, toItem) {
  return { items: items.map(toItem), nextCursor };
}

/** Returns a list that is short enough to need no cursor. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
