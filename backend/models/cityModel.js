import { normalizeSearchText } from '@majung/common/rules/searchText.js';
import { queryRows } from '../database/queries.js';
import { mapPage, queryPage } from './fragments/pagination.js';
import { buildSearchColumns, buildSearchSql, getSearchBindings } from './fragments/textSearch.js';

const CITY_KEYSET = {
  direction: 'ASC',
  columns: { match_rank: 'bigint', sort_order: 'bigint', id: 'text' },
};

export async function isCityFileLoaded(database, fileHash) {
  return Boolean(await database('loadedCityFiles').where({ fileHash }).first());
}

/** A city that a newer file lacks is kept, because phones may have saved its id. */
export async function upsertCities(database, cities, fileHash) {
  const records = cities.map(({ searchNames, ...city }) => ({
    ...city,
    ...buildSearchColumns(searchNames),
  }));
  await queryRows(
    database,
    `INSERT INTO cities (id, name_en, name_ko, country_code, lat, lng, population, time_zone,
                         sort_order, search_text, search_grams)
     SELECT * FROM json_to_recordset(:records) AS city (
       id text, "nameEn" text, "nameKo" text, "countryCode" text, lat float8, lng float8,
       population integer, "timeZone" text, "sortOrder" integer, "searchText" text,
       "searchGrams" text[]
     )
     ON CONFLICT (id) DO UPDATE
     SET name_en = excluded.name_en, name_ko = excluded.name_ko,
         country_code = excluded.country_code, lat = excluded.lat, lng = excluded.lng,
         population = excluded.population, time_zone = excluded.time_zone,
         sort_order = excluded.sort_order, search_text = excluded.search_text,
         search_grams = excluded.search_grams`,
    { records: JSON.stringify(records) },
  );
  await database.raw('ANALYZE cities');
  await database('loadedCityFiles').delete();
  await database('loadedCityFiles').insert({ fileHash });
}

function serializeCity({ id, nameKo, nameEn, countryCode, lat, lng, timeZone }) {
  return { id, name: { ko: nameKo, en: nameEn }, countryCode, lat, lng, timeZone };
}

/** Returns a page of cities: exact names first, then names that start with or contain `query`. */
export async function listMatchingCities(database, { query, countryCode = null, cursor, limit }) {
  // The name is one search word, so that "da nang" does not match every "da" near a "nang".
  // What follows a comma, as in "Bangkok, Thailand", is not part of it.
  const searchName = normalizeSearchText(query.split(',')[0]) || query;
  const page = await queryPage(
    database,
    CITY_KEYSET,
    `SELECT id, name_en, name_ko, country_code, lat, lng, time_zone, sort_order,
            CASE WHEN strpos(' ' || search_text || ' ', ' ' || :searchName || ' ') > 0 THEN 0
                 WHEN strpos(' ' || search_text, ' ' || :searchName) > 0 THEN 1
                 ELSE 2 END AS match_rank
     FROM cities
     WHERE ${query ? buildSearchSql('cities') : 'true'}
       AND country_code = coalesce(:countryCode, country_code)`,
    { ...getSearchBindings(searchName), searchName, countryCode, cursor, limit },
  );
  return mapPage(page, serializeCity);
}
