import { normalizeSearchText } from '../searchText.js';
import { getEntries } from './entries.js';
import { PHRASE_LANGUAGES, SPEAKERS } from './languages.js';
import { createLazyGetter } from './lazyGetter.js';
import { getPhrase } from './phrases.js';
import { listAcceptedWordings, renderWording } from './wordings.js';

const MAX_RESULT_COUNT = 40;

const getSearchIndex = createLazyGetter(() =>
  getEntries().map((entry) => {
    const texts = [
      ...PHRASE_LANGUAGES.flatMap((language) => listAcceptedWordings(entry, language)),
      ...SPEAKERS.map((speaker) => renderWording(entry, 'th', speaker).text),
    ];
    return { id: entry.id, searchTexts: texts.map(normalizeSearchText) };
  }),
);

/** Returns the phrases that contain every word of `query` in any language, an exact match first. */
export function searchPhrases(query, options) {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return [];
  const isExactMatch = ({ searchTexts }) => searchTexts.includes(words.join(''));
  return getSearchIndex()
    .filter(({ searchTexts }) =>
      searchTexts.some((text) => words.every((word) => text.includes(word))),
    )
    .sort((first, second) => isExactMatch(second) - isExactMatch(first))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id }) => getPhrase(id, options));
}
