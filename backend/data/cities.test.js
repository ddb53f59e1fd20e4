import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { normalizeSearchText } from '@majung/common/rules/searchText.js';
import { isTimeZone } from '@majung/common/rules/timeZones.js';

const file = readFileSync(new URL('cities.tsv', import.meta.url));
const [columns, ...rows] = file
  .toString()
  .trimEnd()
  .split('\n')
  .map((line) => line.split('\t'));
const cities = rows.map((row) =>
  Object.fromEntries(columns.map((column, index) => [column, row[index]])),
);

function listMatchingNames(query) {
  const prefix = normalizeSearchText(query);
  return cities
    .filter(({ searchNames }) =>
      searchNames.split('|').some((name) => normalizeSearchText(name).startsWith(prefix)),
    )
    .map(({ nameEn }) => nameEn);
}

for (const [query, expected] of [
  ['da nang', 'Da Nang'],
  ['Đà Nẵng', 'Da Nang'],
  ['다낭', 'Da Nang'],
  ['Đà Lạt', 'Da Lat'],
  ['방비엥', 'Vang Vieng'],
  ['푸꾸옥', 'Phu Quoc'],
  ['호찌민', 'Ho Chi Minh City'],
  ['เชียงใหม่', 'Chiang Mai'],
  ['ວຽງຈັນ', 'Vientiane'],
  ['München', 'Munich'],
]) {
  test(`"${query}" matches only ${expected}`, () => {
    assert.deepEqual(listMatchingNames(query), [expected]);
  });
}

test('the table is under 1 MB', () => {
  assert.ok(file.length < 1_000_000);
});

test('every city has a valid time zone', () => {
  assert.deepEqual(
    cities.filter(({ timeZone }) => !isTimeZone(timeZone)),
    [],
  );
});

test('the cities bundled in the app equal their rows', () => {
  for (const bundledCity of Object.values(DESTINATION_CITIES).flat()) {
    const { id, nameKo, nameEn, countryCode, lat, lng, timeZone } = cities.find(
      (city) => city.id === bundledCity.id,
    );
    assert.deepEqual(bundledCity, {
      id,
      name: { ko: nameKo, en: nameEn },
      countryCode,
      lat: Number(lat),
      lng: Number(lng),
      timeZone,
    });
  }
});
