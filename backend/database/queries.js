import { convertArrayRows } from './columnNames.js';

const BINDING_PATTERN = /(?<![:\w]):([a-z]\w*)/g;

const statementBySql = new Map();

function getStatement(sql) {
  if (!statementBySql.has(sql)) {
    const bindingNames = [...new Set(sql.match(BINDING_PATTERN))].map((match) => match.slice(1));
    const text = sql.replace(
      BINDING_PATTERN,
      (_match, name) => `$${bindingNames.indexOf(name) + 1}`,
    );
    statementBySql.set(sql, { name: `statement_${statementBySql.size}`, text, bindingNames });
  }
  return statementBySql.get(sql);
}

/**
 * Runs `sql` as a prepared statement and returns its rows. Values go in `bindings` and are
 * referenced as `:name`; interpolate only constant fragments into `sql`. `types` replaces pg's parsers.
 */
export async function queryRows(database, sql, bindings = {}, types) {
  const { name, text, bindingNames } = getStatement(sql);
  const values = bindingNames.map((bindingName) => {
    if (bindings[bindingName] === undefined)
      throw new Error(`Binding :${bindingName} is undefined`);
    return bindings[bindingName];
  });
  // `database.raw` would build and scan the statement again on each call.
  const connection = await database.client.acquireConnection();
  try {
    return convertArrayRows(
      await connection.query({ name, text, values, types, rowMode: 'array' }),
    );
  } finally {
    await database.client.releaseConnection(connection);
  }
}

export async function queryRow(database, sql, bindings) {
  const [row] = await queryRows(database, sql, bindings);
  return row;
}

/** A subquery hides a binding's value from the planner, which then reuses one plan for all values. */
export function buildOpaqueBindingSql(name, type) {
  return `(SELECT CAST(:${name} AS ${type}))`;
}

/**
 * Maps each of the constant `values` to its SQL literal. A reused plan can choose a partial index
 * only for a literal, and a lookup keeps other input out of the SQL.
 */
export function buildLiteralsByValue(values) {
  return Object.fromEntries(values.map((value) => [value, `'${value}'`]));
}

/**
 * Inserts `values` unless a row with the same `uniqueColumns` exists, as when a create request is
 * repeated with its `clientId`. Returns `{ id, isNew }`.
 */
export async function insertOnce(database, table, uniqueColumns, values) {
  const [insertedRow] = await database(table)
    .insert(values)
    .onConflict(uniqueColumns)
    .ignore()
    .returning('id');
  if (insertedRow) return { id: insertedRow.id, isNew: true };

  const uniqueValues = Object.fromEntries(uniqueColumns.map((column) => [column, values[column]]));
  const { id } = await database(table).where(uniqueValues).first('id');
  return { id, isNew: false };
}
