// Each page of the feed is one statement whose cost does not depend on the total number of posts.
// docs/performance.md explains the query for an area.
import { getBoundingBox } from '@majung/common/rules/geo.js';
import { POST_CATEGORIES } from '@majung/common/schemas/postSchemas.js';
import memoize from 'lodash-es/memoize.js';
import { buildLiteralsByValue } from '../database/queries.js';
import {
  buildChordSql,
  buildNearestSql,
  buildWithinRadiusSql,
  getDistanceBindings,
} from './fragments/distance.js';
import {
  buildAfterCursorSql,
  buildPageSql,
  buildScannedOrIndexedPageSql,
  NEWEST_FIRST,
  queryPage,
  ROW_LIMIT_SQL,
} from './fragments/pagination.js';
import { buildPostJsonSql, IS_LOCATION_REVEALED_SQL } from './fragments/postJson.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';

const KEYSET_BY_SORT = {
  latest: NEWEST_FIRST,
  popular: { direction: 'DESC', columns: { like_count: 'bigint', id: 'uuid' } },
  distance: { direction: 'ASC', columns: { chord: 'float8', id: 'uuid' } },
};

const LITERAL_BY_CATEGORY = buildLiteralsByValue(POST_CATEGORIES);

/** The indexed grids, in degrees. Up to latitude 41, their cells fit radii of 1, 5 and 25 km. */
const GRID_CELL_SIZES = [0.024, 0.12, 0.6];
const BOX_CORNER_NUMBERS = [1, 2, 3, 4];
const MAX_SCANNED_ROWS_PER_RESULT = 100;
const SCAN_LIMIT_SQL = `${ROW_LIMIT_SQL} * ${MAX_SCANNED_ROWS_PER_RESULT}`;

/** The radius is applied to the nearest rows afterwards. Inside, it makes the planner sort the area. */
function buildNearestFeedSql({ keyset, categorySql, hasRadius }) {
  const postsSql = buildVisibleRowsSql(
    `(SELECT *, ${buildChordSql('point')} AS chord FROM posts
      WHERE ${categorySql} AND ${IS_LOCATION_REVEALED_SQL})`,
  );
  const nearestSql = buildNearestSql({
    sourceSql: postsSql,
    conditionSql: buildAfterCursorSql(keyset),
    limitSql: ROW_LIMIT_SQL,
  });
  return `SELECT chord, id, ${buildPostJsonSql('chord')} AS json FROM (${nearestSql}) AS posts
    WHERE ${hasRadius ? 'chord <= :radiusChord' : 'true'}`;
}

/** Returns the smallest size of which two by two cells cover the box, if there is one. */
function findCellSize({ south, north, west, east }) {
  return GRID_CELL_SIZES.find((size) => size > Math.max(north - south, east - west));
}

/**
 * Selects a superset of the circle's posts in sort order: those of the grid cells under the corners
 * of its bounding box, merged from one index scan each. Without a `cellSize`, it selects all posts.
 */
function buildSurroundingPostsSql({ keyset, categorySql, cellSize }) {
  const buildScanSql = (areaSql) =>
    buildPageSql(keyset, `SELECT * FROM posts WHERE ${areaSql} AND ${categorySql}`, SCAN_LIMIT_SQL);
  if (!cellSize) return buildScanSql('true');

  const cellSql = `to_grid_cell(lat, lng, ${cellSize})`;
  const cellScans = BOX_CORNER_NUMBERS.map((number) =>
    buildScanSql(`${cellSql} = (SELECT cells[${number}] FROM grid)`),
  );
  return `
    WITH grid AS (
      SELECT array_agg(DISTINCT ${cellSql}) AS cells
      FROM unnest(CAST(ARRAY[:south, :north] AS float8[])) AS lat,
        unnest(CAST(ARRAY[:west, :east] AS float8[])) AS lng
    )
    ${buildPageSql(keyset, `(${cellScans.join(') UNION ALL (')})`, SCAN_LIMIT_SQL)}`;
}

function buildAreaPageSql(options) {
  const { keyset, categorySql } = options;
  const isInAreaSql = `${buildWithinRadiusSql('posts.point')} AND ${IS_LOCATION_REVEALED_SQL}`;
  const scannedPostsSql = `(SELECT * FROM (${buildSurroundingPostsSql(options)}) AS posts WHERE ${isInAreaSql})`;
  // `OFFSET 0` keeps this scan on the GiST index and off the sort's.
  const indexedPostsSql = `(SELECT * FROM posts WHERE ${categorySql} AND ${isInAreaSql} OFFSET 0)`;
  return buildScannedOrIndexedPageSql(
    buildPageSql(keyset, buildVisibleRowsSql(scannedPostsSql)),
    buildPageSql(keyset, buildVisibleRowsSql(indexedPostsSql)),
  );
}

function buildFeedSql({ sort, category, hasOrigin, hasRadius, cellSize }) {
  const categorySql = category ? `posts.category = ${LITERAL_BY_CATEGORY[category]}` : 'true';
  const options = { keyset: KEYSET_BY_SORT[sort], categorySql, hasRadius, cellSize };
  if (sort === 'distance') return buildNearestFeedSql(options);

  const postsSql = hasRadius
    ? buildAreaPageSql(options)
    : buildVisibleRowsSql(`(SELECT * FROM posts WHERE ${categorySql})`);
  const jsonSql = buildPostJsonSql(hasOrigin && buildChordSql('posts.point'));
  return `SELECT ${Object.keys(options.keyset.columns)}, ${jsonSql} AS json FROM (${postsSql}) AS posts`;
}

const getFeedSql = memoize(buildFeedSql, JSON.stringify);

/** `options` is a parsed `feedQuerySchema` with `viewerId` and `now`. */
export function listFeedPosts(database, options) {
  const { sort, category, radiusKm } = options;
  const hasOrigin = options.lat !== undefined;
  const hasRadius = radiusKm !== undefined;
  const box = hasRadius ? getBoundingBox(options) : null;
  const feedSql = getFeedSql({
    sort,
    category,
    hasOrigin,
    hasRadius,
    cellSize: box && findCellSize(box),
  });
  return queryPage(database, KEYSET_BY_SORT[sort], feedSql, {
    ...options,
    ...box,
    ...getDistanceBindings(options),
  });
}
