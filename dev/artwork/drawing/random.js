import { createHash } from 'node:crypto';

/** Returns a linear congruential generator whose sequence depends only on the `seed` string. */
export function createRandom(seed) {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  function pickNumber(min, max) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }
  return { pickNumber, pickItem: (items) => items[Math.floor(pickNumber(0, items.length))] };
}
