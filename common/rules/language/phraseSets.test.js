import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHRASE_CATEGORIES } from '../../content/phrasebook/categories.js';
import { getEntries } from './entries.js';
import { listPhraseSets } from './phraseSets.js';

const OPTIONS = { sourceLang: 'ko', targetLang: 'vi' };

test('the categories list every phrase once', () => {
  const phrases = PHRASE_CATEGORIES.flatMap(({ id }) => listPhraseSets(id, OPTIONS)).flatMap(
    (set) => set.phrases,
  );
  const listIds = (items) => items.map(({ id }) => id).sort();
  assert.deepEqual(listIds(phrases), listIds(getEntries()));
});

test('a pattern is named without its placeholders', () => {
  assert.equal(listPhraseSets('transport', OPTIONS)[1].patternText, '… 어디예요?');
});
