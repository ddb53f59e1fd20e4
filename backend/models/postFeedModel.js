// The cost of a page of the feed does not depend on the total number of posts.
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
 * Selects the keys and positions of a superset of the circle's posts, in sort order: those of the grid
 * cells under the corners of its bounding box, merged from one index scan each. Without a `cellSize`,
 * it selects all posts.
 */
function buildSurroundingPostsSql({ keyset, categorySql, cellSize }) {
  const selectSql = `SELECT ${Object.keys(keyset.columns)}, lat, lng FROM posts`;
  const buildScanSql = (areaSql) =>
    buildPageSql(keyset, `${selectSql} WHERE ${areaSql} AND ${categorySql}`, SCAN_LIMIT_SQL);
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

const IS_IN_AREA_SQL = `${buildWithinRadiusSql('posts.point')} AND ${IS_LOCATION_REVEALED_SQL}`;

/** Reads the table only for the index entries within the bounding box. */
function buildScannedAreaSql(options) {
  const isInBoxSql = 'lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east';
  const keyColumns = Object.keys(options.keyset.columns);
  return `SELECT * FROM (
        SELECT ${keyColumns} FROM (${buildSurroundingPostsSql(options)}) AS entry
        WHERE ${options.cellSize ? isInBoxSql : 'true'}
      ) AS candidate JOIN LATERAL (
        SELECT * FROM posts WHERE id = candidate.id OFFSET 0
      ) AS posts USING (${keyColumns})
      WHERE ${IS_IN_AREA_SQL}`;
}

/** `OFFSET 0` keeps this scan on the GiST index and off the sort's. */
function buildWholeAreaSql(options) {
  const postsSql = `SELECT * FROM posts WHERE ${options.categorySql} AND ${IS_IN_AREA_SQL} OFFSET 0`;
  return buildPageSql(options.keyset, postsSql, 'ALL');
}

function buildPostsSql(options) {
  if (!options.hasRadius) return `SELECT * FROM posts WHERE ${options.categorySql}`;
  return options.readsWholeArea ? buildWholeAreaSql(options) : buildScannedAreaSql(options);
}

function buildFeedSql({ sort, category, hasOrigin, ...areaOptions }) {
  const categorySql = category ? `posts.category = ${LITERAL_BY_CATEGORY[category]}` : 'true';
  const options = { keyset: KEYSET_BY_SORT[sort], categorySql, ...areaOptions };
  if (sort === 'distance') return buildNearestFeedSql(options);

  const jsonSql = buildPostJsonSql(hasOrigin && buildChordSql('posts.point'));
  return `SELECT ${Object.keys(options.keyset.columns)}, ${jsonSql} AS json
    FROM (${buildVisibleRowsSql(`(${buildPostsSql(options)})`)}) AS posts`;
}

const getFeedSql = memoize(buildFeedSql, JSON.stringify);

function queryFeedPage(database, options, { readsWholeArea }) {
  const { sort, category, radiusKm } = options;
  const hasOrigin = options.lat !== undefined;
  const hasRadius = radiusKm !== undefined;
  const box = hasRadius ? getBoundingBox(options) : null;
  const cellSize = box && findCellSize(box);
  const feedSql = getFeedSql({ sort, category, hasOrigin, hasRadius, cellSize, readsWholeArea });
  const bindings = Object.assign(getDistanceBindings(options), box, options);
  return queryPage(database, KEYSET_BY_SORT[sort], feedSql, bindings);
}

/** `options` is a parsed `feedQuerySchema` with `viewerId` and `now`. */
export async function listFeedPosts(database, options) {
  const page = await queryFeedPage(database, options, { readsWholeArea: false });
  const isScanBounded = options.radiusKm !== undefined && options.sort !== 'distance';
  if (page.nextCursor || !isScanBounded) return page;
  // A bounded scan fills the page of a busy area, so this one has few posts.
  return queryFeedPage(database, options, { readsWholeArea: true });
}
