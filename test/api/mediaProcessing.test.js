import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { getVariantKey } from '@majung/backend/services/media/mediaFiles.js';
import sharp from 'sharp';
import { createImage, createPhotoBytes, createVideoBytes } from '../support/mediaFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listStoredFiles, postChunk } from '../support/uploadFixtures.js';

const server = await setUpTestServer();
const user = await server.createUser();

async function processBytes(bytes) {
  const { body } = await postChunk(user, bytes).expect(200);
  await server.runQueuedJobs();
  return (await user.get(`/media/${body.id}`)).body;
}

async function downloadFile(url) {
  return (await user.get(new URL(url).pathname).expect(200)).body;
}

async function probeVideo(media) {
  const videoPath = server.context.adapters.fileStorage.getPath(getVariantKey(media, 'file'));
  const { stdout } = await promisify(execFile)('ffprobe', [
    '-of',
    'json',
    '-show_streams',
    '-show_format',
    videoPath,
  ]);
  return JSON.parse(stdout);
}

/** Sets the first track's display matrix to a quarter turn, as a phone held upright does. */
function setRotationMatrix(mp4Bytes) {
  const matrixOffset = mp4Bytes.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    mp4Bytes.writeInt32BE(value * 0x10000, matrixOffset + 4 * index),
  );
  return mp4Bytes;
}

const truncateBytes = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.9));

test('a served photo and its thumbnail have no EXIF or XMP location', async () => {
  const original = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 44/1 37/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Wat Arun</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  const listMetadata = async (bytes) =>
    Object.keys(await sharp(bytes).metadata()).filter((key) => ['exif', 'xmp'].includes(key));
  const { url, thumbnailUrl } = await processBytes(original);

  assert.deepEqual(await listMetadata(original), ['exif', 'xmp']);
  assert.deepEqual(await listMetadata(await downloadFile(url)), []);
  assert.deepEqual(await listMetadata(await downloadFile(thumbnailUrl)), []);
});

test("a motion photo's appended video is dropped", async () => {
  const { url } = await processBytes(
    Buffer.concat([await createPhotoBytes(), await createVideoBytes()]),
  );
  assert.equal((await downloadFile(url)).includes('ftyp'), false);
});

test('a large sideways photo is turned upright and scaled down', async () => {
  const image = createImage({ width: 4096, height: 1024 }).withMetadata({ orientation: 6 });
  const { url } = await processBytes(await image.jpeg().toBuffer());
  const { width, height } = await sharp(await downloadFile(url)).metadata();
  assert.deepEqual([width, height], [512, 2048]);
});

test('a grayscale PNG becomes a photo with a placeholder', async () => {
  const { placeholder } = await processBytes(
    await createImage().toColourspace('b-w').png().toBuffer(),
  );
  assert.match(placeholder, /^[\w+/]{20,}=*$/);
});

test('a served video has no location', async () => {
  const outputArguments = ['-metadata', 'location=+13.7437+100.4888/'];
  const original = await createVideoBytes({ extension: 'mov', outputArguments });
  assert.ok(original.includes('+13.7437'));
  assert.doesNotMatch(JSON.stringify(await probeVideo(await processBytes(original))), /"location/);
});

test('a WebM video becomes H.264 with AAC', async () => {
  const { streams } = await probeVideo(
    await processBytes(await createVideoBytes({ extension: 'webm' })),
  );
  assert.deepEqual(
    streams.map((stream) => stream.codec_name),
    ['h264', 'aac'],
  );
});

test('a served video has its index before its frames', async () => {
  const bytes = await downloadFile((await processBytes(await createVideoBytes())).url);
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
});

test('a rotated video and its poster are upright', async () => {
  const media = await processBytes(setRotationMatrix(await createVideoBytes()));
  const poster = await sharp(await downloadFile(media.thumbnailUrl)).metadata();
  assert.deepEqual([media.width, media.height, poster.width, poster.height], [160, 96, 160, 96]);
});

test('a 10-bit HDR video becomes 8-bit with standard colors', async () => {
  const outputArguments = [
    ...['-pix_fmt', 'yuv420p10le', '-color_trc', 'arib-std-b67'],
    ...['-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
  ];
  const { streams } = await probeVideo(
    await processBytes(await createVideoBytes({ outputArguments })),
  );
  assert.deepEqual([streams[0].pix_fmt, streams[0].color_transfer], ['yuv420p', 'bt709']);
});

test('a 60-second video is accepted', async () => {
  assert.equal((await processBytes(await createVideoBytes({ seconds: 60 }))).status, 'ready');
});

test('the original is not kept', async () => {
  const media = await processBytes(await createVideoBytes());
  assert.deepEqual(await listStoredFiles(server, media), ['file.mp4', 'thumbnail.jpg']);
});

const REFUSED_FILES = [
  ['a 61-second video', 'VIDEO_TOO_LONG', () => createVideoBytes({ seconds: 61 })],
  [
    'a long video that states no duration',
    'VIDEO_TOO_LONG',
    () =>
      createVideoBytes({ seconds: 70, extension: 'mkv', outputArguments: ['-an', '-live', '1'] }),
  ],
  ['a truncated photo', 'MEDIA_CORRUPT', async () => truncateBytes(await createPhotoBytes())],
  [
    'a video that lost its index',
    'MEDIA_CORRUPT',
    async () => (await createVideoBytes()).subarray(0, 2000),
  ],
  [
    'a video that lost its last frames',
    'MEDIA_CORRUPT',
    async () =>
      truncateBytes(await createVideoBytes({ outputArguments: ['-movflags', '+faststart'] })),
  ],
  ['a text file named .jpg', 'MEDIA_UNSUPPORTED', () => Buffer.from('Packing list')],
  ['a playlist', 'MEDIA_UNSUPPORTED', () => Buffer.from('#EXTM3U\n#EXTINF:1,\nclip.mp4\n')],
  [
    'an MP4 with only sound',
    'MEDIA_UNSUPPORTED',
    () => createVideoBytes({ outputArguments: ['-vn'] }),
  ],
  [
    'an 81-megapixel PNG',
    'MEDIA_TOO_LARGE',
    () => createImage({ width: 9000, height: 9000 }).png({ compressionLevel: 1 }).toBuffer(),
  ],
];

for (const [description, expectedCode, createBytes] of REFUSED_FILES) {
  test(`${description} fails with ${expectedCode} and leaves no file`, async () => {
    const media = await processBytes(await createBytes());
    assert.deepEqual([media.status, media.errorCode], ['failed', expectedCode]);
    assert.deepEqual(await listStoredFiles(server, media), []);
  });
}
