// Every post and chat message is checked against the word list, so each instance caches it.
import { createWordMatcher } from '@majung/common/rules/flaggedWords.js';
import { publishEvent, RECONNECTED_EVENT } from '../database/eventBus.js';
import { listAllWords } from '../models/flaggedWordModel.js';

const WORDS_CHANGED_EVENT = 'flaggedWords.changed';
const cacheByEventBus = new WeakMap();

/** Replaces the cache object, so that a load in progress cannot store an outdated list. */
function resetCache(eventBus) {
  cacheByEventBus.set(eventBus, {});
}

function getCache(eventBus) {
  if (!cacheByEventBus.has(eventBus)) {
    resetCache(eventBus);
    eventBus.subscribe(WORDS_CHANGED_EVENT, () => resetCache(eventBus));
    eventBus.subscribe(RECONNECTED_EVENT, () => resetCache(eventBus));
  }
  return cacheByEventBus.get(eventBus);
}

/** Returns the listed words in `text`. It queries `database` only after the list has changed. */
export async function findFlaggedWords(database, { eventBus }, text) {
  const cache = getCache(eventBus);
  cache.listMatchingWords ??= createWordMatcher(await listAllWords(database));
  return cache.listMatchingWords(text);
}

/** Runs `applyChange(transaction)`, then invalidates the cached list on every instance. */
export async function changeWordList({ database, eventBus }, applyChange) {
  const result = await database.transaction(async (transaction) => {
    await publishEvent(transaction, WORDS_CHANGED_EVENT);
    return applyChange(transaction);
  });
  resetCache(eventBus);
  return result;
}
