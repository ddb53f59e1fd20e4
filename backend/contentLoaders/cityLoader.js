import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import sortBy from 'lodash-es/sortBy.js';
import zipObject from 'lodash-es/zipObject.js';
import { isCityFileLoaded, upsertCities } from '../models/cityModel.js';

const CITY_FILE_URL = new URL('../data/cities.tsv', import.meta.url);

/** Search results list the destination countries' cities first, and then larger before smaller. */
function parseCities(fileText) {
  const [columns, ...rows] = fileText
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  const sortedCities = sortBy(
    rows.map((row) => zipObject(columns, row)),
    ({ countryCode }) => !DESTINATION_COUNTRY_CODES.includes(countryCode),
    ({ population }) => -Number(population),
  );
  return sortedCities.map((city, index) => ({
    ...city,
    nameKo: city.nameKo || city.nameEn,
    searchNames: city.searchNames.split('|'),
    sortOrder: index,
  }));
}

export default async function loadCities(database) {
  const fileText = await readFile(CITY_FILE_URL, 'utf8');
  const fileHash = createHash('sha256').update(fileText).digest('hex');
  if (await isCityFileLoaded(database, fileHash)) return;
  await upsertCities(database, parseCities(fileText), fileHash);
}
