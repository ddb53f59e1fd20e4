/**
 * Returns whether `record` holds all submitted `values`. A repeated `clientId` returns the first order
 * or reservation, which lacks what the customer changed after a lost response.
 */
export function matchesSubmittedValues(record, values) {
  return Object.entries(values).every(
    ([name, value]) => JSON.stringify(value ?? null) === JSON.stringify(record[name]),
  );
}
