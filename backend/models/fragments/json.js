// PostgreSQL writes the response JSON of posts, listings and store cards, and their lists send that
// text on unparsed. A column's alias is its key.

/** Returns SQL for the one row of the query `rowSql` as a JSON object, or null without a row. */
export function buildRowJsonSql(rowSql) {
  return `(SELECT to_json(json_row) FROM (${rowSql}) AS json_row)`;
}

/** Like `buildRowJsonSql`, as text that the driver does not parse. */
export function buildRowJsonTextSql(rowSql) {
  return `CAST(${buildRowJsonSql(rowSql)} AS text)`;
}

/** Formats a `timestamptz` as `Date.prototype.toJSON` does. The session's time zone is UTC. */
export function buildIsoInstantSql(instantSql) {
  return `to_char(${instantSql}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Does the same for a `timestamptz` as PostgreSQL sends it: `2027-01-08 09:30:00.5+00`. */
export function convertToIsoInstant(text) {
  const [date, time, fraction = ''] = text.replace('+00', '').split(/[ .]/);
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}

/** Returns the JSON text of an object with the members of all `objectTexts`, which may be null. */
export function mergeJsonObjects(...objectTexts) {
  const memberLists = objectTexts.map((text) => text?.slice(1, -1));
  return `{${memberLists.filter(Boolean).join()}}`;
}
