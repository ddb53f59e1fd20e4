import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUNTRY_CODES, DESTINATION_COUNTRY_CODES } from '../rules/countryNames.js';
import { parseDeclarationAnswer } from '../rules/declaration.js';
import { getDistanceKm } from '../rules/geo.js';
import { isTimeZone } from '../rules/timeZones.js';
import { APP_LINK_KINDS, appLinkSchema } from '../schemas/appLinkSchemas.js';
import { countryInfoSchema } from '../schemas/countryInfoSchemas.js';
import { declarationTemplateSchema } from '../schemas/declarationSchemas.js';
import { PASSPORT_KEYS } from '../schemas/passportSchemas.js';
import { APP_LINKS } from './appLinks.js';
import { DESTINATION_CITIES } from './cities.js';
import { CONSULAR_CALL_CENTER } from './countries/consularCallCenter.js';
import { getHomeCountry } from './countries/homeCountries.js';
import { COUNTRIES } from './countries/index.js';
import { DECLARATION_TEMPLATES } from './declarations/index.js';

for (const [name, schema, records] of [
  ['countries', countryInfoSchema, COUNTRIES],
  ['declaration templates', declarationTemplateSchema, DECLARATION_TEMPLATES],
  ['app links', appLinkSchema, APP_LINKS],
  ['consular contacts', countryInfoSchema.shape.emergency, [[CONSULAR_CALL_CENTER]]],
]) {
  test(`bundled ${name} are unchanged by JSON and by their schema`, () => {
    for (const record of records) {
      assert.deepEqual(schema.parse(JSON.parse(JSON.stringify(record))), record);
    }
  });
}

test('every destination has country info, a form and cities', () => {
  assert.deepEqual(
    COUNTRIES.map(({ code }) => code),
    DESTINATION_COUNTRY_CODES,
  );
  assert.deepEqual(
    DECLARATION_TEMPLATES.map(({ countryCode }) => countryCode),
    DESTINATION_COUNTRY_CODES,
  );
  assert.deepEqual(Object.keys(DESTINATION_CITIES), DESTINATION_COUNTRY_CODES);
});

test('every destination has app links of each kind', () => {
  for (const code of DESTINATION_COUNTRY_CODES) {
    const kinds = APP_LINKS.filter(({ countryCode }) => countryCode === code).map(
      ({ kind }) => kind,
    );
    assert.deepEqual([...new Set(kinds)], APP_LINK_KINDS);
  }
});

test('app link ids are unique', () => {
  assert.equal(new Set(APP_LINKS.map(({ id }) => id)).size, APP_LINKS.length);
});

test('every form shows each passport value once', () => {
  for (const { fields } of DECLARATION_TEMPLATES) {
    const keys = fields.map(({ passportKey }) => passportKey).filter(Boolean);
    assert.deepEqual(keys.toSorted(), PASSPORT_KEYS.toSorted());
  }
});

test('every example is a valid answer in the format of its portal', () => {
  for (const template of DECLARATION_TEMPLATES) {
    for (const field of template.fields) {
      assert.deepEqual(parseDeclarationAnswer(template, field, field.example), {
        value: field.example,
      });
    }
  }
});

test('every disputed emergency number has both values', () => {
  const contacts = COUNTRIES.flatMap(({ emergency }) => emergency);
  for (const { verification, alternateNumber } of contacts) {
    assert.equal(Boolean(alternateNumber), verification.status === 'disputed');
  }
});

test('every attraction and mission is within 100 km of a city of its country', () => {
  for (const { code, attractions, missions } of COUNTRIES) {
    for (const location of [...attractions, ...missions]) {
      assert.ok(
        DESTINATION_CITIES[code].some((city) => getDistanceKm(city, location) < 100),
        location.name.en,
      );
    }
  }
});

test('every country has a home time zone with a city name in both languages', () => {
  for (const code of COUNTRY_CODES) {
    const { timeZone, cityName } = getHomeCountry(code);
    assert.ok(isTimeZone(timeZone), code);
    assert.match(cityName.ko, /^[가-힣 ]+$/, code);
    assert.match(cityName.en, /[A-Z]/, code);
  }
});
