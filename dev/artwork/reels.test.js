import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { before, test } from 'node:test';
import { REEL_SCENE_NAMES, renderReel } from './reels.js';

const FRAME_BYTES = 180 * 390;
let reel;
let streams;
let grayFrames;

function measureFrameDifference(firstIndex, secondIndex) {
  const firstFrame = grayFrames.subarray(firstIndex * FRAME_BYTES, (firstIndex + 1) * FRAME_BYTES);
  return firstFrame.filter(
    (value, offset) => Math.abs(value - grayFrames[secondIndex * FRAME_BYTES + offset]) > 16,
  ).length;
}

before(async () => {
  reel = await renderReel(REEL_SCENE_NAMES[0]);
  const runProgram = (program, options) =>
    execFileSync(program, `-v error -i pipe:0 ${options}`.split(' '), {
      input: reel,
      maxBuffer: 2 ** 24,
    });
  ({ streams } = JSON.parse(runProgram('ffprobe', '-count_packets -show_streams -of json')));
  grayFrames = runProgram('ffmpeg', '-s 180x390 -pix_fmt gray -f rawvideo pipe:1');
});

test('a reel is five seconds of 540×1170 H.264 in yuv420p', () => {
  const [video] = streams;
  assert.deepEqual(
    [video.codec_name, video.pix_fmt, video.width, video.height, Number(video.duration)],
    ['h264', 'yuv420p', 540, 1170, 5],
  );
});

test('a reel has an AAC audio track', () => {
  assert.equal(streams[1].codec_name, 'aac');
});

test('a reel is under 1 MB', () => {
  assert.ok(reel.length < 1_000_000, `size is ${reel.length} bytes`);
});

test('a reel moves away from its first frame and returns to it', () => {
  // Horizontal displacement peaks a quarter of the way through the 120 frames.
  assert.ok(measureFrameDifference(0, 30) > 3 * measureFrameDifference(0, 119));
});

test('a scene without a reel is rejected', async () => {
  await assert.rejects(renderReel('noodle-bowl'), /Unknown sceneName "noodle-bowl"/);
});
