import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { renderProductPicture } from './productPictures.js';

const ICON_NAMES = ['cooked-rice', 'pot-of-food', 'dumpling'];
const EXPECTED_SIZES = { square: [900, 900], banner: [1200, 540] };

for (const [shape, expectedSize] of Object.entries(EXPECTED_SIZES)) {
  test(`a ${shape} is ${expectedSize.join('×')} with one to three illustrations`, async () => {
    for (const count of [1, 2, 3]) {
      const picture = await renderProductPicture({
        illustrations: ICON_NAMES.slice(0, count),
        shape,
      });
      const { width, height } = await sharp(picture).metadata();
      assert.deepEqual([width, height], expectedSize);
    }
  });
}

test('an unknown illustration is rejected by name', async () => {
  await assert.rejects(
    renderProductPicture({ illustrations: ['flying-sofa'] }),
    /Unknown illustration "flying-sofa"/,
  );
});

test('a fourth illustration is rejected', async () => {
  await assert.rejects(
    renderProductPicture({ illustrations: [...ICON_NAMES, 'laptop'] }),
    /1 to 3 names, received 4/,
  );
});
