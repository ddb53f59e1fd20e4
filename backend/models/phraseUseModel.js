import { PHRASE_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { buildLiteralsByValue, queryRows } from '../database/queries.js';
import { buildChordSql, buildNearestSql, getDistanceBindings } from './fragments/distance.js';
import { queryPage } from './fragments/pagination.js';

// Limits how far one account can raise a phrase in one area.
const MAX_USES_PER_ACCOUNT = 10;
const NEARBY_RADIUS_KM = 50;
// Bounds a list's cost: the busier the surroundings, the fewer areas make up "nearby".
const NEAREST_ROW_COUNT = 300;

const PHRASE_KEYSET = {
  direction: 'ASC',
  columns: { sort_chord: 'float8', negated_use_count: 'bigint', phrase_id: 'text' },
};

// The final SELECT lets the commit return before the disk flush; a crash loses only a few counts.
const RECORD_USE_SQL = `
  WITH counted AS (
    INSERT INTO phrase_uses (user_id, target_lang, phrase_id, lat, lng, expires_at)
    VALUES (:userId, :targetLang, :phraseId, :lat, :lng, :expiresAt)
    ON CONFLICT (user_id, target_lang, phrase_id, lat, lng) DO UPDATE
      SET use_count = phrase_uses.use_count + 1
      WHERE phrase_uses.use_count < ${MAX_USES_PER_ACCOUNT}
    RETURNING *, CAST(:translationId AS uuid) AS translation_id
  ), area_counts AS (
    INSERT INTO phrase_areas (target_lang, phrase_id, lat, lng, translation_id, account_count)
    SELECT target_lang, phrase_id, lat, lng, translation_id, CAST(use_count = 1 AS integer)
    FROM counted WHERE lat IS NOT NULL
    ON CONFLICT (lat, lng, target_lang, phrase_id) DO UPDATE
      SET use_count = phrase_areas.use_count + 1,
        account_count = phrase_areas.account_count + excluded.account_count
  ), total_counts AS (
    INSERT INTO phrase_totals (target_lang, phrase_id)
    SELECT target_lang, phrase_id FROM counted WHERE translation_id IS NULL
    ON CONFLICT (target_lang, phrase_id) DO UPDATE SET use_count = phrase_totals.use_count + 1
  )
  SELECT set_config('synchronous_commit', 'off', true)`;

const LITERAL_BY_LANGUAGE = buildLiteralsByValue(PHRASE_LANGUAGES);

/** The radius applies afterwards. Inside, it makes the planner read and sort a whole city. */
function buildNearbyCountsSql(targetLang) {
  const nearestSql = buildNearestSql({
    sourceSql: `SELECT phrase_id, translation_id, use_count, ${buildChordSql('point')} AS chord
      FROM phrase_areas WHERE is_listed AND target_lang = ${LITERAL_BY_LANGUAGE[targetLang]}`,
    limitSql: NEAREST_ROW_COUNT,
  });
  return `SELECT phrase_id, translation_id, sum(use_count) AS use_count, min(chord) AS chord
    FROM (${nearestSql}) AS nearest WHERE chord <= :radiusChord
    GROUP BY phrase_id, translation_id`;
}

const TOTAL_COUNTS_SQL = `
  SELECT phrase_id, CAST(NULL AS uuid) AS translation_id, use_count, CAST(NULL AS float8) AS chord
  FROM phrase_totals WHERE target_lang = :targetLang`;

/** `lat` and `lng` are an area's center, or null. `translationId` is null for the phrasebook. */
export async function recordPhraseUse(database, phraseUse) {
  await queryRows(database, RECORD_USE_SQL, phraseUse);
}

/** Without `area`, lists the phrasebook's totals. */
export function listUsedPhrases(database, { targetLang, area, sort, cursor, limit, now }) {
  const sortChordSql = area && sort === 'distance' ? 'chord' : 'CAST(0 AS float8)';
  return queryPage(
    database,
    PHRASE_KEYSET,
    `SELECT * FROM (
       SELECT *, ${sortChordSql} AS sort_chord, -use_count AS negated_use_count,
         CASE WHEN translation_id IS NOT NULL THEN
           (SELECT phrase FROM translations WHERE id = translation_id AND expires_at > :now)
         END AS translation
       FROM (${area ? buildNearbyCountsSql(targetLang) : TOTAL_COUNTS_SQL}) AS counts
     ) AS used
     WHERE translation_id IS NULL OR translation IS NOT NULL`,
    {
      ...getDistanceBindings({ ...area, radiusKm: NEARBY_RADIUS_KM }),
      targetLang,
      now,
      cursor,
      limit,
    },
  );
}

export async function deleteExpiredPhraseUses(database, now) {
  await database('phraseUses').where('expiresAt', '<=', now).delete();
}
