import { josa } from 'es-hangul';
import { PHRASE_CATEGORIES } from '../../content/phrasebook/categories.js';
import { PATTERNS } from '../../content/phrasebook/patterns.js';
import { SENTENCES_BY_CATEGORY } from '../../content/phrasebook/sentences/index.js';
import { WORD_GROUPS } from '../../content/phrasebook/words/index.js';
import { createLazyGetter } from './lazyGetter.js';

const INDEFINITE_ARTICLE = /^(an?) /;

function removeArticle(noun) {
  return noun.replace(INDEFINITE_ARTICLE, '');
}

function fillTemplate(template, word) {
  return template.replace('{word}', word);
}

function fillKoreanTemplate(template, noun) {
  return fillTemplate(template, noun).replace(/\{(.+?)\}/g, (_, pair) => josa.pick(noun, pair));
}

function fillEnglishTemplate(template, noun) {
  const nounWithOptionalArticle = noun.replace(INDEFINITE_ARTICLE, '($1) ');
  return fillTemplate(template, removeArticle(noun)).replace('{a word}', nounWithOptionalArticle);
}

function combineWordings(templates, words, fill = fillTemplate) {
  return templates.flatMap((template) => words.map((word) => fill(template, word)));
}

/** Splits the language fields of a content record into wordings and romanizations. */
function readLanguageFields({ ko, en, th, lo, vi }) {
  const [thaiText, thaiRomanization, ...thaiAlternatives] = th;
  const [laoText, laoRomanization, ...laoAlternatives] = lo;
  return {
    wordings: {
      ko,
      en,
      th: [thaiText, ...thaiAlternatives],
      lo: [laoText, ...laoAlternatives],
      vi,
    },
    romanizations: { th: thaiRomanization, lo: laoRomanization },
  };
}

function createSentenceEntry(sentence, category) {
  const { id, example, explanations } = sentence;
  return { id, kind: 'sentence', category, example, explanations, ...readLanguageFields(sentence) };
}

function createWordEntry(word, { category, patternIds }) {
  const examplePattern = PATTERNS.find(({ id }) => id === patternIds[0]);
  return {
    id: `word.${word.id}`,
    kind: 'word',
    category,
    example: [`${examplePattern.id}.${word.id}`],
    explanations: examplePattern.explanations,
    ...readLanguageFields({ ...word, en: word.en.map(removeArticle) }),
  };
}

function createPatternEntry(pattern, word, exampleWord) {
  const template = readLanguageFields(pattern);
  const { wordings, romanizations } = readLanguageFields(word);
  return {
    id: `${pattern.id}.${word.id}`,
    kind: 'pattern',
    category: pattern.category,
    example: [`${pattern.id}.${exampleWord.id}`],
    explanations: pattern.explanations,
    wordings: {
      ko: combineWordings(template.wordings.ko, wordings.ko, fillKoreanTemplate),
      en: combineWordings(template.wordings.en, wordings.en, fillEnglishTemplate),
      th: combineWordings(template.wordings.th, wordings.th),
      lo: combineWordings(template.wordings.lo, wordings.lo),
      vi: combineWordings(template.wordings.vi, wordings.vi),
    },
    romanizations: {
      th: fillTemplate(template.romanizations.th, romanizations.th),
      lo: fillTemplate(template.romanizations.lo, romanizations.lo),
    },
  };
}

function createPatternEntries(pattern) {
  const groups = WORD_GROUPS.filter(({ patternIds }) => patternIds.includes(pattern.id));
  const words = groups.flatMap((group) => group.words);
  return words.map((word, index) =>
    createPatternEntry(pattern, word, words[(index + 1) % words.length]),
  );
}

/**
 * Returns every sentence, word and pattern-word combination as
 * `{ id, kind, category, wordings, romanizations, example, explanations }`.
 */
export const getEntries = createLazyGetter(() => [
  ...PHRASE_CATEGORIES.flatMap(({ id }) =>
    SENTENCES_BY_CATEGORY[id].map((sentence) => createSentenceEntry(sentence, id)),
  ),
  ...WORD_GROUPS.flatMap((group) => group.words.map((word) => createWordEntry(word, group))),
  ...PATTERNS.flatMap(createPatternEntries),
]);

const getEntriesById = createLazyGetter(
  () => new Map(getEntries().map((entry) => [entry.id, entry])),
);

export function findEntry(id) {
  return getEntriesById().get(id);
}
