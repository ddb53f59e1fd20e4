import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateArbitrary, PASSPORT, TRIP } from '../../test/support/entryPrepFixtures.js';
import { assertProperty } from '../../test/support/propertyTest.js';
import { DECLARATION_TEMPLATES } from '../content/declarations/index.js';
import { KOREA_DECLARATION } from '../content/declarations/korea.js';
import { THAILAND_DECLARATION } from '../content/declarations/thailand.js';
import { VIETNAM_DECLARATION } from '../content/declarations/vietnam.js';
import {
  autofillDeclaration,
  isFilingRequired,
  listDeclarationSections,
  parseDeclarationAnswer,
} from './declaration.js';

function parseAnswer(template, key, answer) {
  return parseDeclarationAnswer(
    template,
    template.fields.find((field) => field.key === key),
    answer,
  );
}

test('fills the passport fields in the format of the Thai portal', () => {
  assert.deepEqual(autofillDeclaration(THAILAND_DECLARATION, PASSPORT, null), {
    surname: 'HONG',
    givenNames: 'GIL SOON',
    passportNumber: 'M123A4567',
    nationality: 'KOR',
    birthDate: '1991/03/14',
    sex: 'Female',
    passportIssueDate: '2023/05/22',
    passportExpiryDate: '2033/05/22',
  });
});

test('fills only the values that the trip has', () => {
  assert.deepEqual(autofillDeclaration(THAILAND_DECLARATION, null, TRIP), {
    arrivalDate: '2027/03/01',
    arrivalFlight: 'KE651',
    departureDate: '2027/03/08',
    address: '123 Silom Road',
  });
});

test('ignores a trip to another country', () => {
  assert.deepEqual(autofillDeclaration(VIETNAM_DECLARATION, null, TRIP), {});
});

test('writes the day first for Vietnam', () => {
  assert.equal(autofillDeclaration(VIETNAM_DECLARATION, PASSPORT, null).birthDate, '14/03/1991');
});

test('keeps a hyphen where the portal allows it', () => {
  assert.equal(autofillDeclaration(KOREA_DECLARATION, PASSPORT, null).givenNames, 'GIL-SOON');
});

test('removes an apostrophe for Thailand', () => {
  assert.equal(
    autofillDeclaration(THAILAND_DECLARATION, { ...PASSPORT, surname: "O'BRIEN" }, null).surname,
    'OBRIEN',
  );
});

test('moves a single name to the field that the portal requires', () => {
  const { surname, givenNames } = autofillDeclaration(
    VIETNAM_DECLARATION,
    { ...PASSPORT, givenNames: '' },
    null,
  );
  assert.deepEqual([surname, givenNames], ['', 'HONG']);
});

test('clears the sex when the portal has no matching option', () => {
  assert.equal(autofillDeclaration(KOREA_DECLARATION, { ...PASSPORT, sex: 'X' }, null).sex, '');
});

test('every autofilled value is unchanged when it is parsed as an answer', () => {
  assertProperty(
    fc.constantFrom(...DECLARATION_TEMPLATES),
    dateArbitrary,
    (template, birthDate) => {
      const trip = { ...TRIP, destination: template.countryCode };
      const values = autofillDeclaration(template, { ...PASSPORT, birthDate }, trip);
      for (const [key, value] of Object.entries(values)) {
        assert.deepEqual(parseAnswer(template, key, value), { value });
      }
    },
  );
});

for (const [key, answer, expected] of [
  ['arrivalDate', '2027.3.1', { value: '2027/03/01' }],
  ['givenNames', 'gil-soon', { value: 'GIL SOON' }],
  ['residenceCountry', '한국', { value: 'KOR' }],
  ['phone', '10-1234 5678', { value: '1012345678' }],
  ['occupation', '  ', { value: '' }],
  ['occupation', '회사원', { reason: 'englishOnly' }],
  ['email', 'gilsoon@', { reason: 'emailInvalid' }],
  ['purpose', 'Surfing', { reason: 'invalid' }],
  ['address', 'A'.repeat(216), { reason: 'tooLong', maximum: 215 }],
]) {
  test(`the Thai ${key} answer "${answer.slice(0, 20)}" gives ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseAnswer(THAILAND_DECLARATION, key, answer), expected);
  });
}

test('reports an ambiguous date that is not in the format of the portal', () => {
  assert.equal(
    parseAnswer(THAILAND_DECLARATION, 'arrivalDate', '03/04/2027').reason,
    'dateAmbiguous',
  );
});

test('only a nationality that is not exempt must file', () => {
  assert.equal(isFilingRequired(KOREA_DECLARATION, 'KR'), false);
  assert.equal(isFilingRequired(KOREA_DECLARATION, 'US'), true);
});

test('grouping by section keeps every field in order', () => {
  const sections = listDeclarationSections(THAILAND_DECLARATION);
  assert.deepEqual(
    sections.flatMap(({ fields }) => fields),
    THAILAND_DECLARATION.fields,
  );
});
