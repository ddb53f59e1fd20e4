import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateArbitrary, PASSPORT, TRIP } from '../../test/support/entryPrepFixtures.js';
import { assertProperty } from '../../test/support/propertyTest.js';
import { DECLARATION_TEMPLATES } from '../content/declarations/index.js';
import { THAILAND_DECLARATION } from '../content/declarations/thailand.js';
import { autofillDeclaration } from './declaration.js';
import { applyAutofill, countFilledFields, resolveAnswer } from './declarationAnswers.js';

const AUTOFILLED = { isAutofilled: true, answers: {} };
const HANGUL_ADDRESS = '방콕 실롬로 123';

function resolveAddress(declaration, sourceAddress) {
  const field = THAILAND_DECLARATION.fields.find(({ key }) => key === 'address');
  return resolveAnswer(THAILAND_DECLARATION, field, declaration, { address: sourceAddress });
}

const getAnswersAfterAutofill = (answers, sourceValues) =>
  applyAutofill(THAILAND_DECLARATION, { answers }, sourceValues).answers;

test('a field is blank before Autofill', () => {
  assert.equal(resolveAddress({ isAutofilled: false, answers: {} }, '1 Silom').text, '');
});

test('an autofilled Hangul address is flagged on an English-only form', () => {
  assert.deepEqual(resolveAddress(AUTOFILLED, HANGUL_ADDRESS).issue, { reason: 'englishOnly' });
});

test('a typed answer overrides the source and is marked as different', () => {
  assert.deepEqual(resolveAddress({ ...AUTOFILLED, answers: { address: '2 Sathon' } }, '1 Silom'), {
    text: '2 Sathon',
    issue: null,
    differsFromSource: true,
  });
});

test('Autofill replaces only the typed answers for which it has a value', () => {
  const answers = { address: '2 Sathon', occupation: 'NURSE' };
  assert.deepEqual(getAnswersAfterAutofill(answers, { address: '1 Silom' }), {
    occupation: 'NURSE',
  });
});

test('Autofill keeps a typed answer when the portal would refuse the source value', () => {
  const answers = { address: '2 Sathon' };
  assert.deepEqual(getAnswersAfterAutofill(answers, { address: HANGUL_ADDRESS }), answers);
});

test('validation leaves every autofilled value unchanged, for any date on any form', () => {
  assertProperty(fc.constantFrom(...DECLARATION_TEMPLATES), dateArbitrary, (template, date) => {
    const trip = { ...TRIP, destination: template.countryCode, arrivalDate: date };
    const sourceValues = autofillDeclaration(template, { ...PASSPORT, birthDate: date }, trip);
    for (const field of template.fields) {
      assert.deepEqual(resolveAnswer(template, field, AUTOFILLED, sourceValues), {
        text: sourceValues[field.key] ?? '',
        issue: null,
        differsFromSource: false,
      });
    }
  });
});

test('a blank optional field is not counted', () => {
  const fields = [{ isOptional: true, answer: { text: '' } }];
  assert.deepEqual(countFilledFields(fields), { filledCount: 0, totalCount: 0 });
});

test('an invalid answer does not count as filled', () => {
  const fields = [{ answer: resolveAddress(AUTOFILLED, HANGUL_ADDRESS) }];
  assert.deepEqual(countFilledFields(fields), { filledCount: 0, totalCount: 1 });
});
