// A position is indexed as a `cube` point on the unit sphere, made by the SQL function
// `to_unit_point(lat, lng)`. The distance between two points is a chord length.
import { convertKmToChord, EARTH_RADIUS_KM, toUnitVector } from '@majung/common/rules/geo.js';

const ORIGIN_SQL = 'CAST(:origin AS cube)';
// As a subquery, this is computed once for a statement and not once for each row.
const BOUNDING_BOX_SQL = `(SELECT cube_enlarge(${ORIGIN_SQL}, :radiusChord, 3))`;

/** Returns the bindings for the fragments in this file. */
export function getDistanceBindings({ lat, lng, radiusKm }) {
  return {
    origin: lat === undefined ? null : toUnitVector({ lat, lng }).join(),
    radiusChord: radiusKm === undefined ? null : convertKmToChord(radiusKm),
  };
}

export function buildChordSql(pointColumn) {
  return `(${pointColumn} <-> ${ORIGIN_SQL})`;
}

/** Without `chordSql`, the distance is null. */
export function buildDistanceKmSql(chordSql) {
  return chordSql ? `2 * ${EARTH_RADIUS_KM} * asin(least(${chordSql} / 2, 1))` : 'NULL';
}

/**
 * Selects the `limitSql` rows of the query `sourceSql` with the least `chord`, and their ties. The
 * GiST index serves only this sole sort key, so an outer query breaks the ties.
 */
export function buildNearestSql({ sourceSql, conditionSql = 'true', limitSql }) {
  return `SELECT * FROM (${sourceSql}) AS source WHERE ${conditionSql}
    ORDER BY chord FETCH FIRST (${limitSql}) ROWS WITH TIES`;
}

/** The bounding box lets the index skip everything outside the radius. */
export function buildWithinRadiusSql(pointColumn) {
  return `(${pointColumn} <@ ${BOUNDING_BOX_SQL} AND ${buildChordSql(pointColumn)} <= :radiusChord)`;
}
