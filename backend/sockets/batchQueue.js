/**
 * Passes items to `processBatch` in order, one batch at a time. Items that arrive during a batch
 * form the next one, so a busy instance runs fewer statements per item and an idle one adds no delay.
 */
export function createBatchQueue({ processBatch, onError }) {
  let nextBatch = [];
  let lastBatchPromise = Promise.resolve();

  function processNextBatch() {
    const batch = nextBatch;
    nextBatch = [];
    return processBatch(batch);
  }

  return {
    addItem(item) {
      nextBatch.push(item);
      if (nextBatch.length > 1) return;
      lastBatchPromise = lastBatchPromise.then(processNextBatch).catch(onError);
    },
    waitUntilProcessed: () => lastBatchPromise,
  };
}
