import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSearchSampleCache, querySearchPage, SAMPLE_SIZE } from './searchPlan.js';

/** Returns the plans that a search for "sofa" runs when `matchCount` sampled texts have that word. */
async function listRunPlans({ textCount = SAMPLE_SIZE, matchCount, isScannedPageFull }) {
  const searchSampleCache = createSearchSampleCache();
  searchSampleCache.set('sample', Array(textCount).fill('bed').fill('redsofa', 0, matchCount));
  const plans = [];
  function queryPlanPage(plan) {
    plans.push(plan);
    return { items: [], nextCursor: isScannedPageFull ? 'cursor' : null };
  }
  const search = {
    sampleKey: 'sample',
    minCommonShare: 0.02,
    queryScannedPage: () => queryPlanPage('scan'),
    queryIndexedPage: () => queryPlanPage('index'),
  };
  await querySearchPage({ searchSampleCache }, search, { query: 'Sofa', limit: 20 });
  return plans;
}

test('a common term is scanned', async () => {
  assert.deepEqual(await listRunPlans({ matchCount: 20, isScannedPageFull: true }), ['scan']);
});

test('a rare term is read from the index', async () => {
  assert.deepEqual(await listRunPlans({ matchCount: 19 }), ['index']);
});

test('the index follows a scan that does not fill the page', async () => {
  assert.deepEqual(await listRunPlans({ matchCount: 20 }), ['scan', 'index']);
});

test('a list that is shorter than a sample is only scanned', async () => {
  assert.deepEqual(await listRunPlans({ textCount: 5, matchCount: 0 }), ['scan']);
});
