import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEntry, getEntries } from '../../rules/language/entries.js';
import { LOCAL_LANGUAGES, PHRASE_LANGUAGES } from '../../rules/language/languages.js';
import { parseRomanization } from '../../rules/language/romanization.js';
import { transcribeVietnamese } from '../../rules/language/vietnamese.js';
import { listAcceptedWordings, renderWording } from '../../rules/language/wordings.js';
import { PHRASE_CATEGORIES } from './categories.js';
import { PATTERNS } from './patterns.js';
import {
  EMERGENCY_PHRASE_IDS,
  KITCHEN_REQUEST_PHRASE_IDS,
  STORE_ARRIVAL_PHRASE_IDS,
} from './phraseIds.js';
import { WORD_GROUPS } from './words/index.js';

const SCRIPTS = {
  ko: /^[가-힣A-Z\d .,!?]+$/,
  en: /^[a-zé' .,!?-]+$/i,
  th: /^[\p{Script=Thai} ]+$/u,
  lo: /^[\p{Script=Lao} ]+$/u,
  vi: /^[\p{Script=Latin}_ .,!?]+$/u,
};
const FOREIGN_SCRIPTS = {
  th: /\p{Script=Lao}/u,
  lo: /\p{Script=Thai}/u,
  vi: /[\p{Script=Thai}\p{Script=Lao}]/u,
};

const entries = getEntries();

test('has at least 150 sentences', () => {
  assert.ok(entries.filter(({ kind }) => kind === 'sentence').length >= 150);
});

test('uses exactly the listed categories', () => {
  assert.deepEqual(
    new Set(entries.map(({ category }) => category)),
    new Set(PHRASE_CATEGORIES.map(({ id }) => id)),
  );
});

test('has at least 120 words', () => {
  assert.ok(entries.filter(({ kind }) => kind === 'word').length >= 120);
});

test('has 12 patterns', () => {
  assert.equal(PATTERNS.length, 12);
});

test('lists exactly the defined patterns in word groups', () => {
  assert.deepEqual(
    new Set(WORD_GROUPS.flatMap(({ patternIds }) => patternIds)),
    new Set(PATTERNS.map(({ id }) => id)),
  );
});

test('has unique ids', () => {
  assert.equal(new Set(entries.map(({ id }) => id)).size, entries.length);
});

test('builds every example from existing phrases', () => {
  for (const { id, example } of entries)
    assert.ok(example.length > 0 && example.every(findEntry), id);
});

test('exports only existing phrase ids', () => {
  const ids = [
    ...EMERGENCY_PHRASE_IDS,
    ...KITCHEN_REQUEST_PHRASE_IDS,
    ...Object.values(STORE_ARRIVAL_PHRASE_IDS),
  ];
  assert.deepEqual(
    ids.filter((id) => !findEntry(id)),
    [],
  );
});

test('marks a question alike in Korean, English and Vietnamese', () => {
  for (const { id, wordings } of entries) {
    const questionFlags = ['ko', 'en', 'vi'].map((language) => wordings[language][0].endsWith('?'));
    assert.equal(new Set(questionFlags).size, 1, id);
  }
});

for (const language of PHRASE_LANGUAGES) {
  test(`writes every ${language} wording in its own script`, () => {
    const wordings = entries.flatMap((entry) => listAcceptedWordings(entry, language));
    assert.deepEqual(
      wordings.filter((wording) => !SCRIPTS[language].test(wording)),
      [],
    );
  });
}

for (const language of LOCAL_LANGUAGES) {
  test(`explains every ${language} phrase in Korean and English`, () => {
    for (const { explanations } of entries) {
      const [korean, english] = explanations[language];
      assert.match(korean, /[가-힣]/);
      assert.match(english, /^[^가-힣]+$/);
    }
  });

  test(`quotes no other local script in a ${language} explanation`, () => {
    for (const { explanations } of entries) {
      assert.doesNotMatch(explanations[language].join(' '), FOREIGN_SCRIPTS[language]);
    }
  });
}

for (const language of ['th', 'lo']) {
  test(`has a parseable romanization for every ${language} phrase`, () => {
    const romanizations = entries.map(
      (entry) => renderWording(entry, language, 'male').romanization,
    );
    assert.deepEqual(
      romanizations.filter((romanization) => !parseRomanization(romanization)),
      [],
    );
  });

  test(`has as many romanized words as ${language} words`, () => {
    for (const { id, wordings, romanizations } of entries) {
      assert.equal(
        romanizations[language].split(' ').length,
        wordings[language][0].split(' ').length,
        id,
      );
    }
  });
}

test('has a Hangul pronunciation for every Vietnamese syllable', () => {
  for (const entry of entries) {
    assert.match(transcribeVietnamese(renderWording(entry, 'vi').text), /^[가-힣 ]+$/);
  }
});
