import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeCountryContent } from './countryContent.js';

const createLink = (id, name) => ({ id, name });
const createEdit = (id, name) => ({
  collection: 'appLinks',
  id,
  data: name && createLink(id, name),
});

function createBundle(revision, linkIds = ['grab', 'bolt']) {
  const appLinks = linkIds.map((id) => createLink(id, `${id} ${revision}`));
  return {
    revision,
    countries: [{ code: 'TH' }],
    declarationTemplates: [{ countryCode: 'TH' }],
    appLinks,
  };
}

function listMergedNames(update) {
  const { appLinks } = mergeCountryContent(createBundle(2), { bundle: null, edits: [], ...update });
  return appLinks.map(({ name }) => name);
}

test("a newer server bundle replaces the app's", () => {
  assert.deepEqual(listMergedNames({ bundle: createBundle(3, ['bolt']) }), ['bolt 3']);
});

test("an older cached bundle does not mask the app's", () => {
  assert.deepEqual(listMergedNames({ bundle: createBundle(1) }), ['grab 2', 'bolt 2']);
});

test('a cached edit still applies after an app upgrade', () => {
  const update = { bundle: createBundle(1), edits: [createEdit('grab', 'edited')] };
  assert.deepEqual(listMergedNames(update), ['edited', 'bolt 2']);
});

test('an added record follows the bundled ones', () => {
  assert.deepEqual(listMergedNames({ edits: [createEdit('line', 'added')] }), [
    'grab 2',
    'bolt 2',
    'added',
  ]);
});

test('a deletion removes the record from its own collection only', () => {
  const edits = [{ collection: 'declarationTemplates', id: 'TH', data: null }];
  const { countries, declarationTemplates } = mergeCountryContent(createBundle(1), { edits });
  assert.deepEqual([countries.length, declarationTemplates.length], [1, 0]);
});
