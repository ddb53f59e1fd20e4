import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSubmittedValues } from './repeatedRequests.js';

test('a submitted Date matches its instant in the response', () => {
  const at = '2027-01-09T12:00:00.000Z';
  assert.equal(matchesSubmittedValues({ at }, { at: new Date(at) }), true);
});

test('an omitted value matches null', () => {
  assert.equal(matchesSubmittedValues({ note: null }, { note: undefined }), true);
});

test('an added kitchen request does not match', () => {
  const values = { requestPhraseIds: ['allergic-to.peanut'] };
  assert.equal(matchesSubmittedValues({ requestPhraseIds: [] }, values), false);
});
