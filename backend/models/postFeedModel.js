// Each page of the feed is one statement whose cost does not depend on the total number of posts.
// docs/performance.md explains the query for an area.
import { convertKmToChord } from '@majung/common/rules/geo.js';
import { POST_CATEGORIES } from '@majung/common/schemas/postSchemas.js';
import range from 'lodash-es/range.js';
import { buildConditionsByValue } from '../database/queries.js';
import {
  BOUNDING_BOX_SQL,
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
import { buildVisiblePostsSql, IS_LOCATION_REVEALED_SQL, POST_COLUMNS_SQL } from './postModel.js';

const KEYSET_BY_SORT = {
  latest: NEWEST_FIRST,
  popular: { direction: 'DESC', columns: { like_count: 'bigint', id: 'uuid' } },
  distance: { direction: 'ASC', columns: { chord: 'float8', id: 'uuid' } },
};

const CONDITION_BY_CATEGORY = buildConditionsByValue('posts.category', POST_CATEGORIES);

/** The indexed grids. Their cells are as wide as circles with a radius of 1, 5 and 25 km. */
const GRID_CELL_SIZES = [0.00032, 0.0016, 0.008];
const BOX_CORNER_COUNT = 8;
const MAX_SCANNED_ROWS_PER_RESULT = 100;
const SCAN_LIMIT_SQL = `${ROW_LIMIT_SQL} * ${MAX_SCANNED_ROWS_PER_RESULT}`;

/** The radius is applied to the nearest rows afterwards. Inside, it makes the planner sort the area. */
function buildNearestFeedSql({ keyset, categorySql, radiusKm }) {
  const postsSql = buildVisiblePostsSql(
    `(SELECT *, ${buildChordSql('point')} AS chord FROM posts)`,
  );
  const nearestSql = buildNearestSql({
    sourceSql: `${postsSql} WHERE ${categorySql} AND ${IS_LOCATION_REVEALED_SQL}`,
    conditionSql: buildAfterCursorSql(keyset),
    limitSql: ROW_LIMIT_SQL,
  });
  return `SELECT ${POST_COLUMNS_SQL}, chord FROM (${nearestSql}) AS posts
    WHERE ${radiusKm === undefined ? 'true' : 'chord <= :radiusChord'}`;
}

/**
 * Selects a superset of the circle's posts in sort order: those of the grid cells under the corners
 * of its bounding box, merged from one index scan each. A circle wider than any cell gets all posts.
 */
function buildSurroundingPostsSql({ keyset, categorySql, radiusKm }) {
  const buildScanSql = (cellSql) =>
    buildPageSql(keyset, `SELECT * FROM posts WHERE ${cellSql} AND ${categorySql}`, SCAN_LIMIT_SQL);
  const cellSize = GRID_CELL_SIZES.find((size) => size >= 2 * convertKmToChord(radiusKm));
  if (!cellSize) return buildScanSql('true');

  const cellScans = range(1, BOX_CORNER_COUNT + 1).map((index) =>
    buildScanSql(`to_grid_cell(point, ${cellSize}) = (SELECT cells[${index}] FROM grid)`),
  );
  return `
    WITH grid AS (
      SELECT array_agg(DISTINCT to_grid_cell(cube(ARRAY[box -> x, box -> y, box -> z]), ${cellSize}))
        AS cells
      FROM ${BOUNDING_BOX_SQL} AS bounds (box),
        unnest(ARRAY[1, 4]) AS x, unnest(ARRAY[2, 5]) AS y, unnest(ARRAY[3, 6]) AS z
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
    buildPageSql(keyset, buildVisiblePostsSql(scannedPostsSql)),
    buildPageSql(keyset, buildVisiblePostsSql(indexedPostsSql)),
  );
}

function buildFeedSql({ sort, category, radiusKm }) {
  const categorySql = category ? CONDITION_BY_CATEGORY[category] : 'true';
  const options = { keyset: KEYSET_BY_SORT[sort], categorySql, radiusKm };
  if (sort === 'distance') return buildNearestFeedSql(options);

  const postsSql =
    radiusKm === undefined
      ? `${buildVisiblePostsSql()} WHERE ${categorySql}`
      : buildAreaPageSql(options);
  return `SELECT ${POST_COLUMNS_SQL} FROM (${postsSql}) AS posts`;
}

/** `options` is a parsed `feedQuerySchema` with `viewerId` and `now`. */
export function listFeedPosts(database, options) {
  return queryPage(database, KEYSET_BY_SORT[options.sort], buildFeedSql(options), {
    ...options,
    ...getDistanceBindings(options),
  });
}
