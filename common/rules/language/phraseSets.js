import { PATTERNS } from '../../content/phrasebook/patterns.js';
import { listPhrases } from './phrases.js';

/** Turns "Where is (the) {word}?" into "Where is the …?". */
function describePattern(template) {
  return template.replace(/\{(a )?word\}/, '…').replace(/\{.+?\}|[()]/g, '');
}

/**
 * Returns the phrases of `category` as `{ kind, patternText?, phrases }`: its sentences, each of its
 * patterns, and its words. `options.sourceLang` is `ko` or `en`.
 */
export function listPhraseSets(category, options) {
  const createSet = (kind) => ({ kind, phrases: listPhrases({ category, kind, ...options }) });
  const patternPhrases = createSet('pattern').phrases;
  const patternSets = PATTERNS.map((pattern) => ({
    kind: 'pattern',
    patternText: describePattern(pattern[options.sourceLang][0]),
    phrases: patternPhrases.filter(({ id }) => id.startsWith(`${pattern.id}.`)),
  }));
  return [createSet('sentence'), ...patternSets, createSet('word')].filter(
    ({ phrases }) => phrases.length > 0,
  );
}
