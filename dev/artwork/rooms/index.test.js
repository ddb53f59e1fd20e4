import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { renderRoomPicture, ROOM_NAMES } from './index.js';

test('every room is a 1200×900 JPEG', async () => {
  for (const roomName of ROOM_NAMES) {
    const { format, width, height } = await sharp(await renderRoomPicture(roomName)).metadata();
    assert.deepEqual([format, width, height], ['jpeg', 1200, 900]);
  }
});

test('an unknown room is rejected by name', async () => {
  await assert.rejects(renderRoomPicture('attic'), /Unknown roomName "attic"/);
});
