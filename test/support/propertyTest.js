import fc from 'fast-check';

const PROPERTY_TEST_SEED = 20270108;

/** Runs a fast-check property with a fixed seed. The last argument is the predicate. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: PROPERTY_TEST_SEED, numRuns: 200 });
}
