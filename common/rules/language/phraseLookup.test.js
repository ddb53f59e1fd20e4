import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEntries } from './entries.js';
import { LOCAL_LANGUAGES, PHRASE_LANGUAGES, SPEAKERS } from './languages.js';
import {
  findPhraseId,
  resolveLanguagePair,
  suggestPhrases,
  translatePhrase,
} from './phraseLookup.js';
import { listAcceptedWordings, renderWording } from './wordings.js';

const STATION_TRANSLATIONS = { th: 'สถานีอยู่ที่ไหนคะ', lo: 'ສະຖານີຢູ່ໃສ', vi: 'Nhà ga ở đâu?' };

function listSuggestionIds(text, sourceLang) {
  return suggestPhrases({ text, sourceLang, targetLang: 'th' }).map(({ id }) => id);
}

/** Returns the texts from `listTexts(entry)` that a lookup does not resolve to that entry. */
function listUnresolvedTexts(language, listTexts) {
  return getEntries().flatMap((entry) =>
    listTexts(entry).filter((text) => findPhraseId(text, language) !== entry.id),
  );
}

for (const [targetLang, expected] of Object.entries(STATION_TRANSLATIONS)) {
  for (const [sourceLang, text] of [
    ['en', 'Where is the station?'],
    ['ko', '역이 어디예요?'],
  ]) {
    test(`translates "${text}" to ${targetLang}`, () => {
      assert.equal(translatePhrase({ text, sourceLang, targetLang }).translatedText, expected);
    });
  }
}

for (const [text, language, expectedId] of [
  ['I have a tree nut allergy', 'en', 'allergic-to.tree-nut'],
  ['견과류 알레르기가 있어요', 'ko', 'allergic-to.tree-nut'],
  ["I'm allergic to shellfish", 'en', 'allergic-to.shellfish'],
  ['갑각류는 빼 주세요', 'ko', 'without.crustacean'],
]) {
  test(`resolves "${text}" to ${expectedId}`, () => {
    assert.equal(findPhraseId(text, language), expectedId);
  });
}

for (const language of PHRASE_LANGUAGES) {
  test(`resolves every displayed ${language} text back to its phrase`, () => {
    const listTexts = (entry) =>
      SPEAKERS.map((speaker) => renderWording(entry, language, speaker).text);
    assert.deepEqual(listUnresolvedTexts(language, listTexts), []);
  });

  test(`has no ${language} lookup key that two phrases share`, () => {
    const listTexts = (entry) => listAcceptedWordings(entry, language);
    assert.deepEqual(listUnresolvedTexts(language, listTexts), []);
  });

  test(`never translates a ${language} question as the statement with the same words`, () => {
    // The Korean greeting 안녕하세요 is commonly written with a question mark.
    const statements = getEntries().filter(
      ({ id, wordings }) => id !== 'hello' && !wordings.en[0].endsWith('?'),
    );
    for (const entry of statements) {
      const { text } = renderWording(entry, language, 'male');
      assert.notEqual(findPhraseId(`${text}?`, language), entry.id);
    }
  });
}

for (const language of ['en', ...LOCAL_LANGUAGES]) {
  test(`resolves every ${language} question with or without a question mark`, () => {
    const listTexts = (entry) => {
      const text = renderWording(entry, language, 'male').text.replace('?', '');
      return entry.wordings.en[0].endsWith('?') ? [text, `${text}?`] : [];
    };
    assert.deepEqual(listUnresolvedTexts(language, listTexts), []);
  });
}

test('accepts common Korean wordings', () => {
  for (const text of ['역 어디에요', '역이어디입니까', '역은 어디에 있나요', '역 어디야']) {
    assert.equal(findPhraseId(text, 'ko'), 'where-is.station', text);
  }
});

test('does not translate a Korean statement as the question with the same words', () => {
  assert.equal(findPhraseId('우산 있어요', 'ko'), null);
});

test('selects the question or the statement by the question mark', () => {
  assert.equal(findPhraseId('아직 있어요?', 'ko'), 'is-it-available');
  assert.equal(findPhraseId('아직 있어요', 'ko'), 'still-available');
});

test('translates a single word between two local languages', () => {
  const phrase = translatePhrase({ text: 'น้ำแข็ง', sourceLang: 'th', targetLang: 'lo' });
  assert.equal(phrase.translatedText, 'ນ້ຳກ້ອນ');
});

test('returns null for a similar but different sentence', () => {
  assert.equal(findPhraseId("I'm not allergic to peanuts", 'en'), null);
});

test('returns null for text without letters', () => {
  for (const language of PHRASE_LANGUAGES) assert.equal(findPhraseId(' … ', language), null);
});

const SENTENCE_LOOKUPS = [
  ['reads "No," as an answer', 'en', 'No, ice please', 'no_request.ice'],
  ['accepts a wording without its comma', 'en', 'no thank you', 'do-not-want'],
  ['joins known sentences', 'ko', '안녕하세요! 역이 어디예요?', 'hello_where-is.station'],
  ['joins a greeting at a comma', 'en', 'Excuse me, where is the toilet?', 'sorry_where-is.toilet'],
  ['splits Thai sentences at a space', 'th', 'สวัสดีครับ ขอบคุณครับ', 'hello_thank-you'],
  ['does not split a list at its commas', 'en', 'No sugar, ice, please', null],
  ['does not drop an unknown sentence', 'en', 'Hello. My hovercraft is full.', null],
  ['does not join single words', 'en', 'Ice. Station.', null],
  ['does not join more than five sentences', 'en', 'Hello. '.repeat(6), null],
];

for (const [description, language, text, expected] of SENTENCE_LOOKUPS) {
  test(description, () => {
    assert.equal(findPhraseId(text, language), expected);
  });
}

test('translates several sentences in their order', () => {
  const phrase = translatePhrase({ text: 'Hi. Thanks!', sourceLang: 'en', targetLang: 'vi' });
  assert.equal(phrase.translatedText, 'Xin chào. Cảm ơn.');
});

const LANGUAGE_PAIRS = [
  ['takes the source language from another script', '택배가 왔어요', 'ko', 'vi'],
  ['swaps the languages for a phrase in the target language', 'Cảm ơn', 'vi', 'en'],
  ['keeps the languages for a foreign place name', 'How far is Bà Nà?', 'en', 'vi'],
];

for (const [description, text, sourceLang, targetLang] of LANGUAGE_PAIRS) {
  test(description, () => {
    const pair = resolveLanguagePair({ text, sourceLang: 'en', targetLang: 'vi' });
    assert.deepEqual(pair, { sourceLang, targetLang });
  });
}

test('suggests the nearest phrase first', () => {
  assert.equal(listSuggestionIds('where is the nearest station', 'en')[0], 'where-is.station');
});

test('only suggests a phrase for Vietnamese without tone marks', () => {
  assert.equal(findPhraseId('cam on', 'vi'), null);
  assert.equal(listSuggestionIds('cam on', 'vi')[0], 'thank-you');
});

test('limits suggestions to five distinct phrases', () => {
  assert.equal(new Set(listSuggestionIds('where is the', 'en')).size, 5);
});

test('suggests nothing for unrelated text', () => {
  assert.deepEqual(listSuggestionIds('양자역학 논문', 'ko'), []);
});
