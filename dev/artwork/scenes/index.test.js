import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import sharp from 'sharp';
import { renderScene, SCENE_NAMES } from './index.js';

const MIN_MEAN_DIFFERENCE = 12;
let pictures;

before(async () => {
  pictures = await Promise.all(SCENE_NAMES.map((sceneName) => renderScene(sceneName)));
});

test('every scene is a 720×1560 JPEG', async () => {
  for (const picture of pictures) {
    const { format, width, height } = await sharp(picture).metadata();
    assert.deepEqual([format, width, height], ['jpeg', 720, 1560]);
  }
});

test('every pair of scenes differs visibly as square thumbnails', async () => {
  const thumbnails = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(16, 16).raw().toBuffer()),
  );
  thumbnails.forEach((thumbnail, index) => {
    thumbnails.slice(0, index).forEach((other, otherIndex) => {
      const difference = thumbnail.reduce(
        (sum, value, offset) => sum + Math.abs(value - other[offset]),
        0,
      );
      assert.ok(
        difference / thumbnail.length > MIN_MEAN_DIFFERENCE,
        `${SCENE_NAMES[index]} resembles ${SCENE_NAMES[otherIndex]}`,
      );
    });
  });
});

test('a scene renders to the same bytes every time', async () => {
  assert.ok(pictures[0].equals(await renderScene(SCENE_NAMES[0])));
});

test('a variant changes the picture', async () => {
  assert.ok(!pictures[0].equals(await renderScene(SCENE_NAMES[0], { variant: 'day' })));
});

test('an unknown variant is rejected with the valid variants', async () => {
  await assert.rejects(
    renderScene('wat-arun', { variant: 'snow' }),
    /Unknown variant "snow".*sunset, day/,
  );
});
