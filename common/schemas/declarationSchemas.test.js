import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIssueReasons } from '../../test/support/listIssueReasons.js';
import { declarationTemplateSchema } from './declarationSchemas.js';

const TEXT = { ko: '안내', en: 'Notice' };
const FIELD = { key: 'surname', sectionKey: 'passport', label: TEXT, help: TEXT };

function listFieldIssues(...fields) {
  return listIssueReasons(declarationTemplateSchema, {
    countryCode: 'KH',
    title: TEXT,
    officialUrl: 'https://example.com',
    sections: [{ key: 'passport', title: TEXT }],
    fields,
  });
}

test('accepts a new form with one section and one field', () => {
  assert.deepEqual(listFieldIssues(FIELD), []);
});

test('refuses a repeated field key', () => {
  assert.deepEqual(listFieldIssues(FIELD, FIELD), ['fields.1.key: duplicateValue']);
});

for (const [changes, expected] of [
  [{ key: 'constructor' }, 'key: keyInvalid'],
  [{ sectionKey: 'visa' }, 'sectionKey: sectionUnknown'],
  [{ inputType: 'choice' }, 'options: tooFewItems'],
  [{ passportKey: 'birthDate' }, 'inputType: autofillTypeMismatch'],
  [{ passportKey: 'surname', inputType: 'date' }, 'inputType: autofillTypeMismatch'],
  [{ passportKey: 'surname', tripKey: 'arrivalFlight' }, 'tripKey: autofillSourceConflict'],
]) {
  test(`refuses a field with ${JSON.stringify(changes)}`, () => {
    assert.deepEqual(listFieldIssues({ ...FIELD, ...changes }), [`fields.0.${expected}`]);
  });
}
